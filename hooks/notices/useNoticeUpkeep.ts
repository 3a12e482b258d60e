export function useNoticeUpkeep() {} // SLOT
