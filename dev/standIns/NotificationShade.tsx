export const NotificationShade = () => null; // SLOT
