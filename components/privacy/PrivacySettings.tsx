export const PrivacySettings = () => null; // SLOT
