import type { Language } from '@asara/contract/rules/language';
import type { ReceiptForm } from '@asara/contract/schemas/receipts';
import { canPrint } from './pdf/printable';

export interface NameAndAddress {
  name: string;
  street: string;
  postalCode: string;
  city: string;
  country: string;
}

export interface Donor extends NameAndAddress {
  personId: string;
  language: Language;
}

export const addressLines = ({ street, postalCode, city, country }: NameAndAddress) =>
  [...street.split(/[\r\n]+/), `${postalCode} ${city}`.trim(), country].filter(Boolean);

export type Lack = 'street' | 'postalCode' | 'city' | 'alphabet';

/** What stands between a donor and a valid receipt. Abroad, there may be no postal code. */
export function lacksOf(
  { name, street, postalCode, city, country }: NameAndAddress,
  form: ReceiptForm,
): Lack[] {
  const needsAddress = form === 'french';
  const lacks = [
    needsAddress && !street && 'street',
    needsAddress && !postalCode && /^(fr|france)?$/i.test(country) && 'postalCode',
    needsAddress && !city && 'city',
    ![name, street, postalCode, city, country].every(canPrint) && 'alphabet',
  ] as const;
  return lacks.filter((lack) => lack !== false);
}
