import { isComing } from '@asara/contract/rules/minyan';
import type { Service } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAnswer } from '@/hooks/minyan/useAnswer';

interface KaddishSwitchProps {
  service: Service;
}

/** Whoever says Kaddish will be there, so turning it on also confirms. */
export const KaddishSwitch = ({ service }: KaddishSwitchProps) => {
  const { t } = useTranslation();
  const answer = useAnswer();
  const amComing = isComing(service.myState);
  return (
    <RowGroup>
      <SwitchRow
        icon="flame-outline"
        title={t('minyan.sayingKaddish')}
        subtitle={t('minyan.kaddishHint')}
        isOn={amComing && service.myKaddish}
        onChange={(kaddish) => answer(service, amComing ? service.myState : 'confirmed', kaddish)}
      />
    </RowGroup>
  );
};
