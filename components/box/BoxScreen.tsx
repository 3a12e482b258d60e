export const BoxScreen = () => null; // SLOT
