import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/SwitchRow';

interface FestivalsRowProps {
  isOn: boolean;
  onChange(includesFestivals: boolean): void;
}

export const FestivalsRow = (props: FestivalsRowProps) => {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon="sparkles-outline"
      title={t('schedule.onFestivals')}
      subtitle={t('schedule.form.festivalsHint')}
      {...props}
    />
  );
};
