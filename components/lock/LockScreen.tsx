import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useOwnerCheck } from '@/hooks/lock/useOwnerCheck';
import { useBackButton } from '@/hooks/useBackButton';
import type { Lock } from '@/lib/lock/lock';
import { LockCover } from './LockCover';

interface LockScreenProps {
  lock: Lock;
}

export const LockScreen = ({ lock }: LockScreenProps) => {
  const { t } = useTranslation();
  const check = useOwnerCheck() ?? 'biometrics';

  // The keyboard and Android's back button would act on the screens behind the lock.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(BackHandler.exitApp);

  const unlockButton =
    check === 'none' ? (
      <Button icon="mail-outline" label={t('lock.byEmail')} onPress={lock.signOut} />
    ) : (
      <Button icon="lock-open-outline" label={t('lock.unlock')} onPress={lock.unlock} />
    );
  return (
    <LockCover title={t('lock.title')} message={t(`lock.about.${check}`)} footer={unlockButton} />
  );
};
