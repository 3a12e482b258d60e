export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The locale that formats numbers and dates for each language. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

/** The first of the language tags, in order of preference, that Asara speaks. */
export function findSupportedLanguage(tags: readonly string[]): Language | undefined {
  return tags
    .map((tag) => LANGUAGES.find((language) => language === tag.trim().slice(0, 2).toLowerCase()))
    .find(Boolean);
}

/** Wording in both languages. A line that French lacks is a type error. */
export function defineText<Text>(text: { en: Text; fr: NoInfer<Text> }): Record<Language, Text> {
  return text;
}
