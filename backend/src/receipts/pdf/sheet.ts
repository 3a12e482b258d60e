import { LOCALES, type Language } from '@asara/contract/rules/language';
import { formatEuros } from '@asara/contract/rules/money';
import type { Issuer } from '@asara/contract/schemas/receipts';
import { addressLines, type NameAndAddress } from '../donorDetails';
import { receiptNumber } from '../numbering';
import type { ReceiptLine, ReceiptRow } from '../tables';
import { eurosInFrenchWords } from './amountInWords';
import { CATEGORY_NAMES, sheetText, taxText } from './text';

interface Contents {
  issuer: Issuer;
  /** A serial of 0 makes a specimen. */
  receipt: NameAndAddress &
    Pick<ReceiptRow, 'year' | 'serial' | 'language' | 'totalCents' | 'replaces' | 'issuedOn'>;
  lines: Omit<ReceiptLine, 'donationId'>[];
}

const dateFormats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

function longDate(date: string, language: Language) {
  dateFormats[language] ??= new Intl.DateTimeFormat(LOCALES[language], {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const written = dateFormats[language].format(new Date(date));
  return language === 'fr' ? written.replace(/^1 /, '1er ') : written;
}

const party = (who: NameAndAddress) => ({ name: who.name, address: addressLines(who) });

function statementWording({ issuer, receipt: { language, year } }: Contents) {
  const text = sheetText[language];
  return {
    title: text.title,
    law: '',
    totalLabel: text.total(year),
    totalInWords: '',
    facts: [
      { label: text.registration, value: issuer.registration },
      { label: text.purpose, value: issuer.purpose },
    ].filter(({ value }) => value),
    declaration: text.thanks,
  };
}

function taxWording({ issuer, receipt, lines }: Contents): ReturnType<typeof statementWording> {
  const [date, ...otherDates] = new Set(lines.map((line) => line.receivedOn));
  const means = [...new Set(lines.map((line) => sheetText.fr.means[line.means]))];
  return {
    title: taxText.title,
    law: taxText.law(issuer.wealthTax),
    totalLabel: taxText.total,
    totalInWords: taxText.inWords(eurosInFrenchWords(receipt.totalCents)),
    facts: [
      { label: taxText.category, value: CATEGORY_NAMES[issuer.category] },
      { label: taxText.registration(issuer.registration), value: issuer.registration },
      { label: sheetText.fr.purpose, value: issuer.purpose },
      {
        label: taxText.date,
        value:
          date && otherDates.length === 0
            ? longDate(date, 'fr')
            : taxText.wholeYear(lines.length, receipt.year),
      },
      { label: taxText.form, value: taxText.byHand },
      { label: taxText.nature, value: taxText.money },
      {
        label: taxText.means,
        value: means.map((name, index) => (index ? name.toLowerCase() : name)).join(', '),
      },
    ],
    declaration: taxText.certifies(issuer.wealthTax),
  };
}

/** Every word of a receipt, ready to be laid out. */
export function writeSheet(contents: Contents) {
  const { issuer, receipt, lines } = contents;
  const { language } = receipt;
  const text = sheetText[language];
  return {
    ...(issuer.form === 'french' ? taxWording : statementWording)(contents),
    language,
    issuedOn: receipt.issuedOn,
    year: text.year(receipt.year),
    number: receipt.serial ? text.number(receiptNumber(receipt)) : text.specimen,
    replaces: receipt.replaces.length > 0 ? text.replaces(receipt.replaces.join(', ')) : '',
    issuer: party(issuer),
    donorLabel: text.donor,
    donor: party(receipt),
    total: formatEuros(receipt.totalCents, language),
    giftsLabel: text.gifts,
    gifts: lines.map((line) => ({
      date: longDate(line.receivedOn, language),
      means: text.means[line.means],
      amount: formatEuros(line.amountCents, language),
    })),
    signed: text.signed(issuer.city, longDate(receipt.issuedOn, language)),
    signer: { name: issuer.signerName, role: issuer.signerRole, signature: issuer.signature },
  };
}
export type Sheet = ReturnType<typeof writeSheet>;
