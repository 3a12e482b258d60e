export const TefillinTile = () => null; // SLOT
