import { MINUTE } from '@asara/contract/rules/time';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@/contexts/RuntimeContext';

/** The time by `clock`, rounded down to `step`. The component is drawn again at each step. */
export function useClock(clock: { now(): number }, step: number): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = () => {
        clearTimeout(timer);
        timer = setTimeout(tick, step - (clock.now() % step));
        onChange();
      };
      tick();
      // Timers stand still in the background.
      const foreground = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timer);
        foreground.remove();
      };
    },
    [clock, step],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / step) * step);
}

/** The server's time, as well as this phone knows it. */
export const useNow = (step = MINUTE) => useClock(useRuntime().transport.clock, step);
