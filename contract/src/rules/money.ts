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

/** Cents from what a person typed, or null. "1,234" could mean two amounts, so it is null too. */
export function parseEuros(typed: string): number | null {
  const figure = typed.replace(/^\s*€|(€|euros?|eur)\s*$/gi, '').trim();
  const match = [PLAIN, ...GROUPED].map((form) => form.exec(figure)).find(Boolean);
  if (!match || !/\d/.test(figure)) return null;
  const [, euros = '', cents = ''] = match;
  return Number(euros.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}
