import { takesAnswers } from '@asara/contract/rules/minyan';
import { can } from '@asara/contract/rules/roles';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CancelServiceRow, ServiceTools } from '@/components/admin/ServiceTools';
import { ServiceStandingAnswer } from '@/components/schedule/StandingAnswerRow';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFollowCommunity } from '@/hooks/communities/useFollowCommunity';
import { useService } from '@/hooks/minyan/useService';
import { AnswerButtons } from './AnswerButtons';
import { AttendeeList } from './AttendeeList';
import { KaddishSwitch } from './KaddishSwitch';
import { ServiceHero } from './ServiceHero';

export const ServiceScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useService(id);
  useFollowCommunity(query.data?.service.communityId);
  const isOpen = query.data && takesAnswers(query.data.service.status);
  const canManage = isOpen && can(query.data.membership.roles, 'runMinyan');

  return (
    <Screen
      leave="back"
      refreshable
      sky={query.data?.service.type ?? 'other'}
      barAction={
        canManage && (
          <Button
            compact
            variant="plain"
            label={t('admin.edit')}
            onPress={() => router.navigate(`/service/${id}/edit`)}
          />
        )
      }
    >
      <Loaded query={query}>
        {({ service, membership, attendees }) => (
          <>
            <Text variant="overline" centred>
              {membership.community.name}
            </Text>
            <ServiceHero service={service} membership={membership} />
            <AnswerButtons service={service} />
            {isOpen && <KaddishSwitch service={service} />}
            {isOpen && !!service.lineId && <ServiceStandingAnswer service={service} />}
            {!!service.note && (
              <Section title={t('minyan.note')}>
                <Card padded>
                  <Text>{service.note}</Text>
                </Card>
              </Section>
            )}
            {canManage && <ServiceTools service={service} community={membership.community} />}
            {attendees && <AttendeeList service={service} attendees={attendees} />}
            {canManage && <CancelServiceRow service={service} community={membership.community} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
};
