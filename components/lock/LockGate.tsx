import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime, useStore } from '@/contexts/RuntimeContext';
import { LockedContext } from '@/hooks/lock/useIsLocked';
import { useLock } from '@/hooks/lock/useLock';
import { LockCover } from './LockCover';
import { LockScreen } from './LockScreen';

export const LockGate = ({ children }: PropsWithChildren) => {
  const { PrivacyOverlay } = useRuntime().device.biometrics;
  const lock = useLock();
  const phase = useStore(lock.phase);
  const isHidden = phase !== 'open';
  return (
    <>
      <PrivacyOverlay isActive={isHidden}>
        <LockedContext value={isHidden}>{phase !== 'sealed' && children}</LockedContext>
      </PrivacyOverlay>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          {phase === 'covered' ? <LockCover title="Asara" /> : <LockScreen lock={lock} />}
        </View>
      )}
    </>
  );
};
