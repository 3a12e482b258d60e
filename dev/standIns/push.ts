import type { Notifier } from '@/lib/device/notifier';
import type { PushService } from '@/lib/device/pushService';

export const createPush = (_notifier: Notifier): PushService => ({}); // SLOT
