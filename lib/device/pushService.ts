export type PushService = object; // SLOT
