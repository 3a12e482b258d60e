import { useSyncExternalStore } from 'react';
import { currentLanguage, i18n } from '@/lib/i18n';

function subscribeToLanguage(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** For hooks that every list row calls: `useTranslation` copies the i18n instance on each mount. */
export const useLanguage = () => useSyncExternalStore(subscribeToLanguage, currentLanguage);
