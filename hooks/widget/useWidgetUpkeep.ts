export function useWidgetUpkeep() {} // SLOT
