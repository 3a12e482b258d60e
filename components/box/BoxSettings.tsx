import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useBoxSetting } from '@/hooks/box/useBox';
import { useBoxActions } from '@/hooks/box/useBoxActions';
import { CoinAmountRow } from './CoinAmountRow';

export const BoxSettings = () => {
  const { t } = useTranslation();
  const { change, keepRestDays } = useBoxActions();
  const restDays = useBoxSetting('restDays') ?? 'off';
  return (
    <RowGroup title={t('box.title')}>
      <CoinAmountRow icon="archive-outline" />
      <SwitchRow
        icon="flame-outline"
        title={t('box.restDays.title')}
        subtitle={t('box.restDays.explanation')}
        isOn={restDays !== 'off'}
        onChange={keepRestDays}
      />
      {restDays !== 'off' && (
        <ChoiceRow
          icon="earth-outline"
          title={t('box.restDays.calendar')}
          choices={['diaspora', 'israel']}
          chosen={restDays}
          labelOf={(choice) => t(`box.restDays.${choice}`)}
          onChoose={(choice) => change({ restDays: choice })}
        />
      )}
    </RowGroup>
  );
};
