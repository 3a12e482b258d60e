import { takesAnswers } from '@asara/contract/rules/minyan';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useAnswer } from '@/hooks/minyan/useAnswer';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import type { DisplayedService } from '@/lib/minyan/displayedService';
import { MyAnswer } from './MyAnswer';
import { ServiceCard } from './ServiceCard';

interface MinyanEntryProps {
  service: DisplayedService;
  /** Given for the first service of each day. */
  dayTitle?: string;
}

export const MinyanEntry = ({ service, dayTitle }: MinyanEntryProps) => {
  const { t } = useTranslation();
  const answer = useAnswer();
  const words = useServiceLabels();
  return (
    <Section title={dayTitle}>
      <ServiceCard service={service}>
        {takesAnswers(service.status) &&
          (service.myState ? (
            <MyAnswer state={service.myState} isWaiting={service.answerWaiting} />
          ) : (
            <Button
              compact
              label={t('minyan.answers.confirmed')}
              hint={`${words.name(service)} ${service.localTime}`}
              onPress={() => answer(service, 'confirmed')}
            />
          ))}
      </ServiceCard>
    </Section>
  );
};
