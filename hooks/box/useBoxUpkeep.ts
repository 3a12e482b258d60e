export function useBoxUpkeep() {} // SLOT
