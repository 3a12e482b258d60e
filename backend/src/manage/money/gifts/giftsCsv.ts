import { id } from '@asara/contract/schemas/fields';
import { receiptYear } from '@asara/contract/schemas/receipts';
import { queryGifts, type LedgerGift } from '../../../giving/ledger/gifts';
import { csvEuros, writeCsv } from '../../../pages/csv';
import { receiptNumber } from '../../../receipts/numbering';
import type { Visit } from '../../frame/visit';
import { listQuery } from '../schemas';
import { moneyText } from '../text';
import { describeReversal, getMeansLabel, getPurposeLabel, getStatusLabel } from './labels';
import { giftText } from './text';

const exportQuery = listQuery.extend({ year: receiptYear.optional(), personId: id.optional() });

/** A reversed gift is followed by a negative row, so the amount column sums to the paid total. */
function toCsvRows(gift: LedgerGift, visit: Visit): string[][] {
  const { language } = visit;
  const text = giftText[language];
  const { yes, no } = moneyText[language];
  // Excel would parse a bare cheque number as a number and drop its leading zeros.
  const reference = gift.paymentRef.replace(/^\d+$/, (digits) => text.numbered(digits));
  const createRow = (amountCents: number, status: string, note: string) => [
    gift.receivedOn ?? '',
    gift.name,
    csvEuros(amountCents),
    getMeansLabel(gift.means, language),
    reference,
    getPurposeLabel(gift, language),
    gift.eligible ? yes : no,
    gift.receipt ? text.numbered(receiptNumber(gift.receipt)) : '',
    status,
    note,
    gift.paymentId ?? gift.id,
  ];
  const rows = [createRow(gift.amountCents, getStatusLabel(gift, language), gift.note)];
  const reversal = describeReversal(gift, visit);
  if (reversal) rows.push(createRow(-gift.amountCents, text.detail.reversal, reversal));
  return rows;
}

export async function sendGiftsCsv(visit: Visit) {
  const { context, caller, community, language } = visit;
  const text = giftText[language];
  const common = moneyText[language];
  const query = visit.query(exportQuery);
  const gifts = await queryGifts(context, caller, { ...query, communityId: community.id });
  const header = [
    text.receivedOn,
    common.person,
    common.amount,
    text.means,
    text.reference,
    text.purpose,
    common.earnsReceipt,
    text.receipt,
    common.status,
    text.note,
    text.paymentId,
  ];
  const rows = gifts.reverse().flatMap((gift) => toCsvRows(gift, visit));
  const fileName = `${text.fileName}-${query.year ?? visit.today}.csv`;
  return visit.sendFile(fileName, writeCsv([header, ...rows]));
}
