export const AdminScreen = () => null; // SLOT
