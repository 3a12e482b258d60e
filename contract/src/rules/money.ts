import { LOCALES, type Language } from './language';

const formats: Partial<Record<Language, Intl.NumberFormat>> = {};

/** "€5.40" in English, "5,40 €" in French. */
export function formatEuros(cents: number, language: Language): string {
  formats[language] ??= new Intl.NumberFormat(LOCALES[language], {
    style: 'currency',
    currency: 'EUR',
  });
  return formats[language].format(cents / 100);
}

const PLAIN = /^(\d{0,9})(?:[.,](\d{0,2}))?$/;
const GROUPED = [
  /^(\d{1,3}(?:\s\d{3}){1,2})(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:,\d{3}){1,2})\.(\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3}){1,2}),(\d{1,2})$/,
];
/** French usage, as in "52€50". */
const EURO_SIGN_AS_SEPARATOR = /^(\d{1,9})\s?€\s?(\d{2})$/;

/** Parses `input` into cents. Returns null if it is invalid, or ambiguous like "1,234". */
export function parseEuros(input: string): number | null {
  const amount = input.replace(/^\s*€|(€|euros?|eur)\s*$/gi, '').trim();
  const match = [PLAIN, ...GROUPED, EURO_SIGN_AS_SEPARATOR]
    .map((pattern) => pattern.exec(amount))
    .find(Boolean);
  if (!match || !/\d/.test(amount)) return null;
  const [, euros = '', cents = ''] = match;
  return Number(euros.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}
