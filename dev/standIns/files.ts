import type { Files } from '@/lib/device/files';

export const files: Files = {}; // SLOT
