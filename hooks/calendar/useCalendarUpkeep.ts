export function useCalendarUpkeep() {} // SLOT
