import { toCurrency } from 'n2words/fr-FR';

export const eurosInFrenchWords = (cents: number) =>
  toCurrency((cents / 100).toFixed(2)).replace(/(millions?|milliards?) euros/, '$1 d’euros');
