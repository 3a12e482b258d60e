import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useRuntime, useSetting } from '@/contexts/RuntimeContext';
import { applyLanguage } from '@/lib/i18n';

/** Applies the theme setting to native views, and a changed system locale to the app. */
export function useSystemSettingsSync() {
  const { device } = useRuntime();
  const theme = useSetting('theme');
  useEffect(() => device.setNativeTheme(theme), [device, theme]);

  // Android changes the locale without restarting the app.
  const locales = useLocales();
  const language = useSetting('language');
  useEffect(() => applyLanguage(language), [language, locales]);
}
