export const BoxTile = () => null; // SLOT
