import { defineText, LOCALES, type Language } from '@asara/contract/rules/language';
import { formatEuros } from '@asara/contract/rules/money';
import type { Actor } from '../accounts/caller';
import { audit } from '../audit/audit';
import type { Db } from '../db/database';

const formatDate = (date: string, language: Language) =>
  new Date(date).toLocaleDateString(LOCALES[language], { dateStyle: 'medium', timeZone: 'UTC' });

const text = defineText({
  en: {
    pledgeRecorded: (amount: string) => `Recorded a pledge of ${amount}`,
    pledgeCancelled: (amount: string) => `Cancelled a pledge of ${amount}`,
    pledgeReminded: (amount: string) => `Sent a reminder for a pledge of ${amount}`,
    transferReceived: (amount: string) => `Marked a transfer of ${amount} as received`,
    transferDropped: (amount: string) => `Marked a transfer of ${amount} as never received`,
    paymentRecorded: {
      cash: (amount: string) => `Recorded ${amount} in cash`,
      cheque: (amount: string) => `Recorded a cheque of ${amount}`,
      transfer: (amount: string) => `Recorded a transfer of ${amount}`,
    },
    giftReversed: (amount: string, reason: string) => `Reversed a donation of ${amount}: ${reason}`,
    dateChanged: (amount: string, from: string, to: string) =>
      `Changed the date of a donation of ${amount} from ${formatDate(from, 'en')} to ${formatDate(to, 'en')}`,
    madeEligible: (amount: string) => `Marked a donation of ${amount} as earning a receipt`,
    madeIneligible: (amount: string) => `Marked a donation of ${amount} as earning no receipt`,
    noteChanged: (amount: string) => `Changed the note on a donation of ${amount}`,
    accountSet: (ending: string) => `Set the bank account ending in ${ending}`,
    accountRemoved: 'Removed the bank account',
  },
  fr: {
    pledgeRecorded: (amount) => `Promesse de don de ${amount} enregistrée`,
    pledgeCancelled: (amount) => `Promesse de don de ${amount} annulée`,
    pledgeReminded: (amount) => `Rappel envoyé pour une promesse de don de ${amount}`,
    transferReceived: (amount) => `Virement de ${amount} marqué comme reçu`,
    transferDropped: (amount) => `Virement de ${amount} marqué comme jamais reçu`,
    paymentRecorded: {
      cash: (amount) => `Règlement de ${amount} en espèces enregistré`,
      cheque: (amount) => `Chèque de ${amount} enregistré`,
      transfer: (amount) => `Virement de ${amount} enregistré`,
    },
    giftReversed: (amount, reason) => `Don de ${amount} annulé\u00a0: ${reason}`,
    dateChanged: (amount, from, to) =>
      `Date d’un don de ${amount} déplacée du ${formatDate(from, 'fr')} au ${formatDate(to, 'fr')}`,
    madeEligible: (amount) => `Don de ${amount} marqué comme donnant droit à un reçu`,
    madeIneligible: (amount) => `Don de ${amount} marqué comme ne donnant pas droit à un reçu`,
    noteChanged: (amount) => `Note d’un don de ${amount} modifiée`,
    accountSet: (ending) => `Compte bancaire se terminant par ${ending} enregistré`,
    accountRemoved: 'Compte bancaire retiré',
  },
});

interface Subject {
  communityId: string;
  personId?: string;
  amountCents?: number;
}

export const auditMoney = (
  tx: Db,
  actor: Actor,
  { communityId, personId, amountCents = 0 }: Subject,
  at: Date,
  sentence: (words: typeof text.en, amount: string) => string,
) =>
  audit(tx, actor, {
    communityId,
    personId,
    at,
    topic: 'money',
    describe: (language) => sentence(text[language], formatEuros(amountCents, language)),
  });
