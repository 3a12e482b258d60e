export const LatestPledge = () => null; // SLOT
