import type { Section } from '../frame/section';
import type { Visit } from '../frame/visit';
import {
  BANK_ACCOUNT_PATH,
  listSetupSteps,
  removeBankAccount,
  saveBankAccount,
  showBankAccount,
} from './bank/bankAccountPage';
import { renderOverviewFigures } from './figures';
import {
  showGift,
  submitEdit,
  submitReversal,
  submitTransferDropped,
  submitTransferReceived,
} from './gifts/giftHandlers';
import { sendGiftsCsv } from './gifts/giftsCsv';
import { showGifts, showTransfers } from './gifts/listPages';
import { PayerPage, submitPayer } from './gifts/payerPage';
import { savePayment, showPaymentForm } from './gifts/paymentHandlers';
import { paymentStyles } from './gifts/PaymentPage';
import { pickerStyles, SUGGESTIONS_PATH } from './picker/PersonPicker';
import { findCandidates } from './picker/resolvePerson';
import { pickerScript } from './picker/script';
import { saveBatch, showBatchForm } from './pledges/batchHandlers';
import { batchScript, batchStyles } from './pledges/BatchPage';
import { showPledge, submitCancellation, submitReminder } from './pledges/detailPage';
import { sendPledgesCsv, showPledges } from './pledges/listPage';
import { pledgeTableStyles } from './pledges/PledgeTable';
import { pledgeText } from './pledges/text';
import { listQuery } from './schemas';
import { renderPersonPanel, showStatement } from './statementPage';
import { showSummary } from './summaryPage';
import { moneyText } from './text';

async function sendSuggestions(visit: Visit) {
  const { search } = visit.query(listQuery);
  const candidates = search ? await findCandidates(visit, search) : [];
  return visit.reply.header('cache-control', 'no-store').send(candidates);
}

export const moneySection: Section = {
  navigation: [
    {
      path: '/money',
      needs: 'administer',
      icon: 'heart',
      label: (language) => moneyText[language].title,
    },
    {
      path: '/money/pledges',
      needs: 'administer',
      icon: 'ribbon',
      label: (language) => pledgeText[language].title,
    },
  ],
  stylesheet: pickerStyles + batchStyles + pledgeTableStyles + paymentStyles,
  script: pickerScript + batchScript,
  overviewFigures: renderOverviewFigures,
  setupSteps: listSetupSteps,
  personPanel: renderPersonPanel,

  routes(pages) {
    pages.get('/money', 'administer', showSummary);
    pages.get(SUGGESTIONS_PATH, 'administer', sendSuggestions);

    pages.get('/money/pledges', 'administer', showPledges);
    pages.get('/money/pledges.csv', 'administer', sendPledgesCsv);
    pages.get('/money/pledges/new', 'administer', showBatchForm);
    pages.post('/money/pledges/new', 'administer', saveBatch);
    pages.get('/money/pledges/:pledgeId', 'administer', showPledge);
    pages.post('/money/pledges/:pledgeId/remind', 'administer', submitReminder);
    pages.post('/money/pledges/:pledgeId/cancel', 'administer', submitCancellation);

    pages.get('/money/payment', 'administer', () => <PayerPage />);
    pages.post('/money/payment', 'administer', submitPayer);
    pages.get('/money/people/:personId', 'administer', showStatement);
    pages.get('/money/people/:personId/payment', 'administer', showPaymentForm);
    pages.post('/money/people/:personId/payment', 'administer', savePayment);

    pages.get('/money/gifts', 'administer', showGifts);
    pages.get('/money/gifts.csv', 'administer', sendGiftsCsv);
    pages.get('/money/transfers', 'administer', showTransfers);
    pages.get('/money/gifts/:giftId', 'administer', showGift);
    pages.post('/money/gifts/:giftId/edit', 'administer', submitEdit);
    pages.post('/money/gifts/:giftId/reverse', 'administer', submitReversal);
    pages.post('/money/gifts/:giftId/receive', 'administer', submitTransferReceived);
    pages.post('/money/gifts/:giftId/drop', 'administer', submitTransferDropped);

    pages.get(BANK_ACCOUNT_PATH, 'administer', showBankAccount);
    pages.post(BANK_ACCOUNT_PATH, 'administer', saveBankAccount);
    pages.post(`${BANK_ACCOUNT_PATH}/remove`, 'administer', removeBankAccount);
  },
};
