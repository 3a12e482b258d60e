import type { Feature } from '../http/feature';

export const receipts: Feature = {};
