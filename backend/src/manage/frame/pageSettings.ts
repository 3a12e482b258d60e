import type { Language } from '@asara/contract/rules/language';
import type { Theme } from '@asara/contract/schemas/communities';
import { createContext, use } from 'react';

/** What every page knows, the sign-in pages included. */
interface PageSettings {
  language: Language;
  theme?: Theme | null;
  isInApp?: boolean;
  /** The page's own address, if it can be loaded again. */
  address?: string;
}

export const PageSettingsContext = createContext<PageSettings>({ language: 'en' });

export const usePageSettings = () => use(PageSettingsContext);

export const useText = <Text>(text: Record<Language, Text>) => text[usePageSettings().language];
