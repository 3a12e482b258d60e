import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts `children` in a second, interruptible render. For work that the first frame does not need. */
export const Deferred = ({ children }: PropsWithChildren) =>
  useDeferredValue(true, false) && children;
