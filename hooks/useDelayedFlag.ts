import { useEffect, useState } from 'react';

const NOTICEABLE = 700;

/** True once a condition has held long enough to be worth showing, so quick waits do not flicker. */
export function useDelayedFlag(condition: boolean): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), NOTICEABLE);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition]);
  return condition && hasLasted;
}
