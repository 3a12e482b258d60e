import { createContext } from 'react';

/** How much of a screen's foot the tab bar covers, above the safe area. */
export const TabBarCoverContext = createContext(0);
