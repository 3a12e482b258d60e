import type { Feature } from '../http/feature';

export const box: Feature = {};
