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

export type MissingDetail = 'street' | 'postalCode' | 'city' | 'alphabet';

/** What stands between a donor and a valid receipt. Abroad, there may be no postal code. */
export function listMissingDetails(
  { name, street, postalCode, city, country }: NameAndAddress,
  form: ReceiptForm,
): MissingDetail[] {
  const needsAddress = form === 'french';
  const missingDetails = [
    needsAddress && !street && 'street',
    needsAddress && !postalCode && /^(fr|france)?$/i.test(country) && 'postalCode',
    needsAddress && !city && 'city',
    ![name, street, postalCode, city, country].every(canPrint) && 'alphabet',
  ] as const;
  return missingDetails.filter((missingDetail) => missingDetail !== false);
}
