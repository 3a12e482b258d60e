export const LockSettings = () => null; // SLOT
