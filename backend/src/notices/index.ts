import type { Feature } from '../http/feature';

export const notices: Feature = {};
