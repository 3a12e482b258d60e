import type { Feature } from '../http/feature';

export const giving: Feature = {};
