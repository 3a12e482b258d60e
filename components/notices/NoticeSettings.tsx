export const NoticeSettings = () => null; // SLOT
