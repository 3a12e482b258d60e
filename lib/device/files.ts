export type Files = object; // SLOT
