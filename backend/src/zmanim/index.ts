import type { Feature } from '../http/feature';

export const zmanim: Feature = {};
