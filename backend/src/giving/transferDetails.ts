import { randomInt } from 'node:crypto';
import type { BankAccount, Transfer } from '@asara/contract/schemas/giving';
import type { Db } from '../db/database';
import { findBankAccount } from './bankAccounts';
import type { DonationRow } from './tables';

/** "RF00" as ISO 11649 counts it, with A as 10. */
const PREFIX_AS_DIGITS = '271500';

/** An ISO 11649 reference. It is all digits after "RF", which are the easiest to copy by hand. */
export function structuredReference(serial = randomInt(1e11, 1e12)): string {
  const check = 98n - (BigInt(`${serial}${PREFIX_AS_DIGITS}`) % 97n);
  return `RF${String(check).padStart(2, '0')}${serial}`;
}

/** The text of a transfer's QR code: EPC069-12, version 2, in UTF-8. */
export function epcPayload(
  { holder, iban, bic }: BankAccount,
  { amountCents, paymentRef }: Pick<DonationRow, 'amountCents' | 'paymentRef'>,
): string {
  const amount = `EUR${(amountCents / 100).toFixed(2)}`;
  return ['BCD', '002', '1', 'SCT', bic, holder, iban, amount, '', paymentRef].join('\n');
}

export async function getTransferDetails(db: Db, gift: DonationRow): Promise<Transfer | null> {
  if (gift.means !== 'transfer' || gift.status !== 'pending') return null;
  const account = await findBankAccount(db, gift.communityId);
  if (!account) return null;

  const { default: qrcode } = await import('qrcode');
  const qrSvg = await qrcode.toString(
    [{ mode: 'byte', data: Buffer.from(epcPayload(account, gift)) }],
    {
      type: 'svg',
      errorCorrectionLevel: 'M',
    },
  );
  const { holder, iban, bic } = account;
  return { holder, iban, bic, reference: gift.paymentRef, qrSvg };
}
