import type { Feature } from '../http/feature';

export const privacy: Feature = {};
