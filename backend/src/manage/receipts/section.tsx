import type { Section } from '../frame/section';

export const receiptsSection: Section = {}; // SLOT
