import type { Feature } from '../http/feature';

export const manage: Feature = {};
