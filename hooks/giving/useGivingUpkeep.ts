export function useGivingUpkeep() {} // SLOT
