import type { Section } from './frame/section';
import { logSection } from './log/section';
import { moneySection } from './money/section';
import { peopleSection } from './people/section';
import { receiptsSection } from './receipts/section';

/** In the order of the menu. */
export const sections: Section[] = [peopleSection, moneySection, receiptsSection, logSection];
