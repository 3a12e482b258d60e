export const BoxSettings = () => null; // SLOT
