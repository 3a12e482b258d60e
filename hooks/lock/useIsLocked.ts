import { createContext, use } from 'react';

export const LockedContext = createContext(false);

/** For what LockGate wraps: whether it is out of sight behind the lock. */
export const useIsLocked = () => use(LockedContext);
