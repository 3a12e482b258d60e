export type DatePicker = object; // SLOT
