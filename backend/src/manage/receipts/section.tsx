import { receiptYear } from '@asara/contract/schemas/receipts';
import { z } from 'zod';
import { findIssuer } from '../../receipts/issuer';
import { printReceipts } from '../../receipts/printReceipts';
import { readYear } from '../../receipts/readReceipts';
import type { Section } from '../frame/section';
import { formFields } from '../frame/formFields';
import type { Visit } from '../frame/visit';
import {
  IDENTITY_PATH,
  identityPage,
  identityStyles,
  saveIdentity,
  sendSpecimen,
} from './identityPage';
import { issue, issuePage } from './issuePage';
import { personPanel } from './personPanel';
import { progressOf, progressScript, progressStyles } from './Progress';
import { cancel, receiptPage, resend, sendReceiptFile } from './receiptPage';
import { signatureScript, signatureStyles } from './SignaturePad';
import { receiptsText } from './text';
import { yearPage } from './yearPage';

const yearQuery = z.object({ year: receiptYear });
const printQuery = yearQuery.extend({ part: formFields.pageNumber, forPost: formFields.checkbox });

async function sendProgress({ context, caller, community, language, query, reply }: Visit) {
  const figures = await readYear(context, caller, community.id, query(yearQuery).year);
  return reply.header('cache-control', 'no-store').send(progressOf(figures, language));
}

async function sendPrint({ context, caller, community, language, query, sendFile }: Visit) {
  const print = query(printQuery);
  const name = `${receiptsText[language].printFile}-${print.year}-${print.part}.pdf`;
  return sendFile(name, await printReceipts(context, caller, community.id, print));
}

export const receiptsSection: Section = {
  navigation: [
    {
      path: '/receipts',
      needs: 'administer',
      icon: 'receipt',
      label: (language) => receiptsText[language].title,
    },
  ],
  stylesheet: identityStyles + signatureStyles + progressStyles,
  script: signatureScript + progressScript,
  personPanel,

  routes(pages) {
    pages.get('/receipts', 'administer', yearPage);
    pages.get('/receipts/progress', 'administer', sendProgress);
    pages.get('/receipts/print.pdf', 'administer', sendPrint);
    pages.get('/receipts/issue', 'administer', issuePage);
    pages.post('/receipts/issue', 'administer', issue);
    pages.get(IDENTITY_PATH, 'administer', identityPage);
    pages.post(IDENTITY_PATH, 'administer', saveIdentity);
    pages.get('/receipts/specimen.pdf', 'administer', sendSpecimen);
    pages.get('/receipts/:receiptId', 'administer', receiptPage);
    pages.get('/receipts/:receiptId/receipt.pdf', 'administer', sendReceiptFile);
    pages.post('/receipts/:receiptId/send', 'administer', resend);
    pages.post('/receipts/:receiptId/cancel', 'administer', cancel);
  },

  async setupSteps({ context, community, language }) {
    const { setUp, setUpWhy } = receiptsText[language];
    const isDone = Boolean(await findIssuer(context.db, community.id));
    return [{ title: setUp, why: setUpWhy, path: IDENTITY_PATH, isDone }];
  },
};
