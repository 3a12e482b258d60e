import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRuntime, useSetting } from '@/contexts/RuntimeContext';
import { useOwnerCheck } from '@/hooks/lock/useOwnerCheck';
import { confirmOwner } from '@/lib/lock/confirmOwner';

export const LockSettings = () => {
  const { t } = useTranslation();
  const { device, settings } = useRuntime();
  const isOn = useSetting('lockEnabled');
  const check = useOwnerCheck();
  // A lock that is on can always be turned off.
  const isUnavailable = !isOn && check !== undefined && check !== 'biometrics';

  async function change(lockEnabled: boolean) {
    const to = lockEnabled ? 'turnOn' : 'turnOff';
    if (check === 'none' || (await confirmOwner(device.biometrics, to)))
      await settings.change({ lockEnabled });
  }

  const about = [
    t('lock.settings.about'),
    Platform.OS === 'android' && t('lock.settings.noScreenshots'),
  ];
  return (
    <RowGroup
      title={t('lock.settings.title')}
      footnote={isUnavailable ? t('lock.settings.unavailable') : about.filter(Boolean).join(' ')}
    >
      <SwitchRow
        icon="finger-print-outline"
        title={t('lock.settings.switch')}
        isOn={isOn}
        onChange={change}
        disabled={isUnavailable}
      />
    </RowGroup>
  );
};
