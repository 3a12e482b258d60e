import type { Language } from '@asara/contract/rules/language';
import type { Issuer } from '@asara/contract/schemas/receipts';
import { desc, eq } from 'drizzle-orm';
import { authorize, type Actor } from '../accounts/caller';
import { audit } from '../audit/audit';
import type { Store } from '../context';
import { onlyRow, type Db } from '../db/database';
import { invalidField, RequestError } from '../requestError';
import { auditText } from './auditText';
import { lockReceiptBook } from './numbering';
import { sharedPdfWorker } from './pdf/pdfWorker';
import { canPrint } from './pdf/printable';
import { writeSheet } from './pdf/sheet';
import { issuers, type IssuerRow } from './tables';

export async function findIssuer(db: Db, communityId: string): Promise<IssuerRow | undefined> {
  const [latest] = await db
    .select()
    .from(issuers)
    .where(eq(issuers.communityId, communityId))
    .orderBy(desc(issuers.id))
    .limit(1);
  return latest;
}

export async function requireIssuer(db: Db, communityId: string) {
  const issuer = await findIssuer(db, communityId);
  if (!issuer)
    throw new RequestError(409, 'no_issuer', 'Enter the legal identity and signer first.');
  return issuer;
}

/** A made-up receipt that shows how the community's will look. */
export async function drawSpecimen(issuer: Issuer, today: string, language: Language) {
  const receipt = {
    name: 'Sarah Exemple',
    street: '1 rue de l’Exemple',
    postalCode: issuer.postalCode,
    city: issuer.city,
    country: '',
    year: parseInt(today),
    serial: 0,
    language: issuer.form === 'french' ? 'fr' : language,
    totalCents: 180_00,
    replaces: [],
    issuedOn: today,
  };
  const lines = [{ amountCents: receipt.totalCents, receivedOn: today, means: 'cheque' as const }];
  return onlyRow(await sharedPdfWorker.run('draw', [writeSheet({ issuer, receipt, lines })]));
}

const passesLuhn = (digits: string) =>
  [...digits]
    .map((digit, index) => Number(digit) * (1 + (index % 2)))
    .reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) %
    10 ===
  0;

/** An RNA or SIREN number as it is printed. A SIRET gives the SIREN that it starts with. */
function frenchRegistration(typed: string) {
  const compact = typed.replace(/[\s.-]/g, '').toUpperCase();
  if (/^W\d[\dA-Z]\d{7}$/.test(compact)) return compact;
  const siren = /^(\d{9})(\d{5})?$/.exec(compact)?.[1];
  if (siren && passesLuhn(siren)) return siren.replace(/\d{3}(?=\d)/g, '$& ');
  throw invalidField('registration', 'Not a SIREN or RNA number', 'invalid_registration');
}

/** A picture that the PDF library skips or fails on must never reach a numbered receipt. */
async function requireDrawnSignature(issuer: Issuer) {
  const specimen = await drawSpecimen(issuer, '2000-01-01', 'fr').catch(() => null);
  if (!specimen?.includes('/DCTDecode'))
    throw invalidField('signature', 'This picture cannot be printed', 'invalid_signature');
}

/** Receipts that are already issued keep the identity that they were issued under. */
export async function setIssuer(store: Store, actor: Actor, communityId: string, typed: Issuer) {
  authorize(actor, communityId, 'administer');
  const issuer =
    typed.form === 'french'
      ? { ...typed, registration: frenchRegistration(typed.registration) }
      : typed;
  const fields = Object.keys(issuer) as (keyof Issuer)[];
  const unprintable = fields.find((field) => !canPrint(String(issuer[field])));
  if (unprintable) throw invalidField(unprintable, 'Use Latin or Hebrew letters', 'alphabet');
  const known = await findIssuer(store.db, communityId);
  if (issuer.signature && issuer.signature !== known?.signature)
    await requireDrawnSignature(issuer);

  await store.transaction(async (tx) => {
    await lockReceiptBook(tx, communityId);
    const current = await findIssuer(tx, communityId);
    if (fields.every((field) => current?.[field] === issuer[field])) return;
    const at = store.clock.now();
    await tx.insert(issuers).values({ ...issuer, communityId, createdAt: at });
    await audit(tx, actor, {
      communityId,
      at,
      topic: 'community',
      describe: (language) => auditText[language].issuerSet,
    });
  });
}
