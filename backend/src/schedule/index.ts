import type { Feature } from '../http/feature';

export const schedule: Feature = {};
