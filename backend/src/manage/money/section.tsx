import type { Section } from '../frame/section';

export const moneySection: Section = {}; // SLOT
