import type { Notifier } from '@/lib/device/notifier';

export const notifier: Notifier = {}; // SLOT
