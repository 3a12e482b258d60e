import { defineText } from '@asara/contract/rules/language';
import { formatEuros } from '@asara/contract/rules/money';
import type { Actor } from '../accounts/caller';
import { audit } from '../audit/audit';
import type { Db } from '../db/database';

const text = defineText({
  en: {
    pledgeRecorded: (amount: string) => `Recorded a pledge of ${amount}`,
    pledgeCancelled: (amount: string) => `Cancelled a pledge of ${amount}`,
    pledgeReminded: (amount: string) => `Sent a reminder for a pledge of ${amount}`,
    transferReceived: (amount: string) => `Marked a transfer of ${amount} as received`,
    transferDropped: (amount: string) => `Marked a transfer of ${amount} as never received`,
    accountSet: (ending: string) => `Set the bank account ending in ${ending}`,
    accountRemoved: 'Removed the bank account',
  },
  fr: {
    pledgeRecorded: (amount) => `Promesse de don de ${amount} enregistrée`,
    pledgeCancelled: (amount) => `Promesse de don de ${amount} annulée`,
    pledgeReminded: (amount) => `Rappel envoyé pour une promesse de don de ${amount}`,
    transferReceived: (amount) => `Virement de ${amount} marqué comme reçu`,
    transferDropped: (amount) => `Virement de ${amount} marqué comme jamais reçu`,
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
