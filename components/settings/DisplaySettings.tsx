import { LANGUAGES } from '@asara/contract/rules/language';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRuntime, useSetting } from '@/contexts/RuntimeContext';

export const DisplaySettings = () => {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  return (
    <RowGroup title={t('settings.display')}>
      <ChoiceRow
        icon="language-outline"
        title={t('settings.language')}
        choices={['system', ...LANGUAGES]}
        chosen={useSetting('language')}
        labelOf={(language) => t(`settings.languages.${language}`)}
        onChoose={(language) => settings.change({ language })}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t('settings.theme')}
        choices={['system', 'light', 'dark']}
        chosen={useSetting('theme')}
        labelOf={(theme) => t(`settings.themes.${theme}`)}
        onChoose={(theme) => settings.change({ theme })}
      />
    </RowGroup>
  );
};
