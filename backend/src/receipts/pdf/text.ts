import { defineText } from '@asara/contract/rules/language';
import type { Category } from '@asara/contract/schemas/receipts';

export const sheetText = defineText({
  en: {
    title: 'Statement of donations',
    year: (year: number) => `Year ${year}`,
    number: (number: string) => `No. ${number}`,
    specimen: 'Specimen, of no value',
    replaces: (numbers: string) => `Cancels and replaces: ${numbers}`,
    donor: 'Donor',
    total: (year: number) => `Donations received in ${year}`,
    registration: 'Registration number',
    purpose: 'Purpose',
    thanks: 'We confirm that we received these donations, and thank you for them.',
    gifts: 'Donations in detail',
    means: { card: 'Bank card', transfer: 'Bank transfer', cheque: 'Cheque', cash: 'Cash' },
    signed: (city: string, date: string) => `Issued on ${date} in ${city}`,
  },
  fr: {
    title: 'Relevé des dons',
    year: (year) => `Année ${year}`,
    number: (number) => `N°\u00a0${number}`,
    specimen: 'Spécimen sans valeur',
    replaces: (numbers) => `Annule et remplace\u00a0: ${numbers}`,
    donor: 'Donateur',
    total: (year) => `Dons reçus en ${year}`,
    registration: 'Numéro d’enregistrement',
    purpose: 'Objet',
    thanks: 'Nous confirmons avoir reçu ces dons et vous en remercions.',
    gifts: 'Détail des dons',
    means: { card: 'Carte bancaire', transfer: 'Virement', cheque: 'Chèque', cash: 'Espèces' },
    signed: (city, date) => `Fait à ${city}, le ${date}`,
  },
});

export const CATEGORY_NAMES: Record<Category, string> = {
  worship: 'Association cultuelle ou de bienfaisance',
  alsaceMoselle: 'Établissement public des cultes reconnus d’Alsace-Moselle',
  generalInterest: 'Œuvre ou organisme d’intérêt général',
  publicUtility: 'Association ou fondation reconnue d’utilité publique',
};

/** The tax receipt is in French whatever its donor reads. */
export const taxText = {
  title: 'Reçu au titre des dons',
  law: (wealthTax: boolean) =>
    `${wealthTax ? 'Articles 200 et 978' : 'Article 200'} du code général des impôts`,
  total:
    'Le bénéficiaire reconnaît avoir reçu, au titre des dons ouvrant droit à réduction d’impôt, la somme de',
  inWords: (words: string) => `En toutes lettres\u00a0: ${words}`,
  registration: (number: string) => (number.startsWith('W') ? 'Numéro RNA' : 'Numéro SIREN'),
  category: 'Qualité du bénéficiaire',
  date: 'Date du don',
  wholeYear: (count: number, year: number) => `Cumul de ${count} dons de l’année ${year}`,
  form: 'Forme du don',
  byHand: 'Don manuel',
  nature: 'Nature du don',
  money: 'Numéraire',
  means: 'Mode de versement',
  certifies: (wealthTax: boolean) =>
    `Le bénéficiaire certifie sur l’honneur que les dons qu’il reçoit ouvrent droit à la réduction d’impôt prévue ${wealthTax ? 'aux articles 200 et 978' : 'à l’article 200'} du code général des impôts.`,
};
