export const NotificationsBanner = () => null; // SLOT
