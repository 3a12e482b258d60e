import type { PaymentMeans } from '@asara/contract/rules/giving';
import type { Language } from '@asara/contract/rules/language';
import type { LedgerGift } from '../../../giving/ledger/gifts';
import { sheetText } from '../../../receipts/pdf/text';
import type { Visit } from '../../frame/visit';
import { pledgeText } from '../pledges/text';
import { giftText } from './text';

export const getMeansLabel = (means: PaymentMeans, language: Language) =>
  sheetText[language].means[means];

export const getStatusLabel = ({ status, failure }: LedgerGift, language: Language) =>
  giftText[language].statuses[failure ?? status];

/** The pledge or the charity box that a gift comes from. Empty for a plain gift. */
export function getPurposeLabel({ pledgeId, occasion, method }: LedgerGift, language: Language) {
  if (pledgeId) return occasion || pledgeText[language].pledge;
  return method === 'box' ? giftText[language].charityBox : '';
}

/** Undefined unless the gift is reversed. */
export function describeReversal(gift: LedgerGift, { language, format }: Visit) {
  if (gift.failure !== 'reversed' || !gift.settledAt) return undefined;
  const date = format.dateOf(gift.settledAt);
  return giftText[language].detail.reversedOn(date, gift.reversalReason ?? '');
}
