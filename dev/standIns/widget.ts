import type { Widget } from '@/lib/device/widget';

export const widget: Widget = {}; // SLOT
