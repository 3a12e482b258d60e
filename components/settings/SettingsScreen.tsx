import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { BoxSettings } from '@/components/box/BoxSettings';
import { LockSettings } from '@/components/lock/LockSettings';
import { NoticeSettings } from '@/components/notices/NoticeSettings';
import { PrivacySettings } from '@/components/privacy/PrivacySettings';
import { Screen } from '@/components/screen/Screen';
import { Deferred } from '@/components/ui/Deferred';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/contexts/RuntimeContext';
import { AccountSettings } from './AccountSettings';
import { DisplaySettings } from './DisplaySettings';
import { SignOutRow } from './SignOutRow';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} subtitle={useSetting('user')?.displayName}>
      <AccountSettings />
      <NoticeSettings />
      <BoxSettings />
      <Deferred>
        <DisplaySettings />
        <LockSettings />
        <PrivacySettings />
        <RowGroup>
          <SignOutRow />
        </RowGroup>
        <Text variant="caption" colour="quiet" centred>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Deferred>
    </Screen>
  );
};
