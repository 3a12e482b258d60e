import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { goBack } from '@/components/screen/TopBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';

const TOPICS = ['contact', 'server', 'community', 'phone', 'address', 'choices'] as const;

export const PrivacyScreen = () => {
  const { t } = useTranslation();
  const server = new URL(useRuntime().device.apiUrl).hostname;
  return (
    <Screen
      leave="back"
      title={t('privacy.title')}
      subtitle={t('privacy.lead')}
      offlineMessage={false}
    >
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.statement.${topic}.title`)}>
          <Card padded>
            <Text>{t(`privacy.statement.${topic}.text`, { server })}</Text>
          </Card>
        </Section>
      ))}
      <Button variant="soft" label={t('common.done')} onPress={goBack} />
    </Screen>
  );
};
