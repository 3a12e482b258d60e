// Hermes has no plural rules, and French counts zero as singular.
import 'intl-pluralrules';
import { findSupportedLanguage, type Language } from '@asara/contract/rules/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { en } from '@/constants/locales/en';
import { fr } from '@/constants/locales/fr';
import { ApiError } from './api/apiError';
import type { Settings } from './settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, fr: { translation: fr } },
  // React Native draws text as text.
  interpolation: { escapeValue: false },
});

export const currentLanguage = () => i18n.language as Language;

export function applyLanguage(choice: Settings['language']) {
  const language =
    choice === 'system'
      ? (findSupportedLanguage(getLocales().map((locale) => locale.languageTag)) ?? 'en')
      : choice;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** An error in the user's words, from the line that `errors` has for its code. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unexpected');
  const { retryAfterSeconds = 0, triesLeft } = error.reply;
  return i18n.t(`errors.${error.code}`, {
    defaultValue: i18n.t('errors.unexpected'),
    minutes: Math.ceil(retryAfterSeconds / 60),
    count: Number(triesLeft ?? 0),
  });
}
