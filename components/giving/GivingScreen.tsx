export const GivingScreen = () => null; // SLOT
