export type Widget = object; // SLOT
