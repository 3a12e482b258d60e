import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { OwnerCheck } from '@/lib/device/biometrics';

/** What the phone has set up, read again after each visit to its settings. */
export function useOwnerCheck(): OwnerCheck | undefined {
  const { biometrics } = useRuntime().device;
  const [check, setCheck] = useState<OwnerCheck>();
  useEffect(() => {
    const read = () => void biometrics.enrolled().then(setCheck);
    read();
    const changes = AppState.addEventListener('change', read);
    return () => changes.remove();
  }, [biometrics]);
  return check;
}
