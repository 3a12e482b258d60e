import { communitySection } from './community/section';
import type { Section } from './frame/section';
import { importSection } from './import/section';
import { logSection } from './log/section';
import { moneySection } from './money/section';
import { overviewSection } from './overview/section';
import { peopleSection } from './people/section';
import { receiptsSection } from './receipts/section';
import { weekSection } from './week/section';

/** In the order of the menu. */
export const sections: Section[] = [
  overviewSection,
  peopleSection,
  importSection,
  weekSection,
  moneySection,
  receiptsSection,
  communitySection,
  logSection,
];
