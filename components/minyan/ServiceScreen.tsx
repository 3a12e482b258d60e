import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFollowCommunity } from '@/hooks/communities/useFollowCommunity';
import { useService } from '@/hooks/minyan/useService';
import { AnswerButtons } from './AnswerButtons';
import { AttendeeList } from './AttendeeList';
import { ServiceHero } from './ServiceHero';

export const ServiceScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useService(id);
  useFollowCommunity(query.data?.service.communityId);

  return (
    <Screen leave="back" refreshable sky={query.data?.service.type ?? 'other'}>
      <Loaded query={query}>
        {({ service, membership, attendees }) => (
          <>
            <Text variant="overline" centred>
              {membership.community.name}
            </Text>
            <ServiceHero service={service} membership={membership} />
            <AnswerButtons service={service} />
            {!!service.note && (
              <Section title={t('minyan.note')}>
                <Card padded>
                  <Text>{service.note}</Text>
                </Card>
              </Section>
            )}
            {attendees && <AttendeeList attendees={attendees} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
};
