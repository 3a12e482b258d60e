import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { ServiceCard } from '@/components/minyan/ServiceCard';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { useCancelService } from '@/hooks/minyan/useServiceChange';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import { useFormat } from '@/hooks/useFormat';
import { CallOutButton } from './CallOutButton';
import { CallOutOutcome } from './CallOutOutcome';
import type { ServiceProps } from './serviceProps';

export const PanelCard = ({ service, community }: ServiceProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useCommunityTime(community);
  const hint = useServiceLabels().nameAndStart(service, today);
  const { cancelService, isPending } = useCancelService(service, today);

  const footer = (
    <>
      {!!service.lastCallOutAt && <CallOutOutcome service={service} style={styles.outcome} />}
      <Divider />
      <View style={styles.actions}>
        <Button
          compact
          variant="plain"
          label={t('admin.edit')}
          hint={hint}
          onPress={() => router.navigate(`/service/${service.id}/edit`)}
        />
        <Button
          compact
          variant="plain"
          label={t('admin.cancel.action')}
          hint={hint}
          busy={isPending}
          onPress={cancelService}
        />
      </View>
    </>
  );
  return (
    <ServiceCard
      service={service}
      day={format.day(service.localDate, today, 'brief')}
      footer={footer}
    >
      <CallOutButton service={service} community={community} />
    </ServiceCard>
  );
};

const styles = StyleSheet.create({
  outcome: { marginHorizontal: space.lg, marginBottom: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
  },
});
