import { LOCALES, type Language } from '@asara/contract/rules/language';

const formats: Partial<Record<Language, Intl.NumberFormat>> = {};

export const formatDegrees = (degrees: number, language: Language) =>
  (formats[language] ??= new Intl.NumberFormat(LOCALES[language])).format(degrees);
