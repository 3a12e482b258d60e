import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** `isGuarding` is true for the double-tap interval that follows a call to `startGuard`. */
export function useDoubleTapGuard() {
  const [isGuarding, setIsGuarding] = useState(false);
  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isGuarding]);
  return { isGuarding, startGuard: () => setIsGuarding(true) };
}
