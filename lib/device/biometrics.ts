export type Biometrics = object; // SLOT
