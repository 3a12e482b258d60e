import { defineText } from '@asara/contract/rules/language';

export const auditText = defineText({
  en: {
    issuerSet: 'Changed the legal identity or the signer of receipts',
    issued: (first: string, last: string) =>
      first === last ? `Issued receipt ${first}` : `Issued receipts ${first} to ${last}`,
    cancelled: (number: string, reason: string) => `Cancelled receipt ${number}: ${reason}`,
    resent: (number: string) => `Sent receipt ${number} again`,
  },
  fr: {
    issuerSet: 'Identité légale ou signataire des reçus modifiés',
    issued: (first, last) =>
      first === last ? `Reçu ${first} émis` : `Reçus ${first} à ${last} émis`,
    cancelled: (number, reason) => `Reçu ${number} annulé\u00a0: ${reason}`,
    resent: (number) => `Reçu ${number} renvoyé`,
  },
});
