export const BiometricPrompt = () => null; // SLOT
