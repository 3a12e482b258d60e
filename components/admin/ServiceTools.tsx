import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Spinner } from '@/components/ui/Spinner';
import { space } from '@/constants/theme';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { useCallOut } from '@/hooks/minyan/useCallOut';
import { useCancelService } from '@/hooks/minyan/useServiceChange';
import { CallOutButton } from './CallOutButton';
import { CallOutOutcome } from './CallOutOutcome';
import { GuestsRow } from './GuestsRow';
import type { ServiceProps } from './serviceProps';

/** What an official can do, on a service's own screen, to reach ten and keep the count true. */
export const ServiceTools = ({ service, community }: ServiceProps) => {
  const { t } = useTranslation();
  const { share } = useCallOut(service, community);
  const isShort = service.status === 'scheduled';
  return (
    <RowGroup title={t('admin.forOfficials')}>
      {isShort && (
        <View style={styles.callOut}>
          <CallOutButton service={service} community={community} />
          {!!service.lastCallOutAt && <CallOutOutcome service={service} />}
        </View>
      )}
      <GuestsRow service={service} />
      <Row
        title={t('admin.onBehalf.title')}
        subtitle={t('admin.onBehalf.hint')}
        onPress={() => router.navigate(`/service/${service.id}/people`)}
      />
      {isShort && (
        <Row
          title={t('admin.callOut.shareMessage')}
          subtitle={t('admin.callOut.shareHint')}
          onPress={share}
        />
      )}
    </RowGroup>
  );
};

export const CancelServiceRow = ({ service, community }: ServiceProps) => {
  const { t } = useTranslation();
  const { cancelService, isPending } = useCancelService(service, useCommunityTime(community).today);
  return (
    <RowGroup>
      <Row
        icon="close-circle-outline"
        colour="danger"
        title={t('admin.cancel.action')}
        trailing={isPending ? <Spinner /> : undefined}
        onPress={cancelService}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({ callOut: { gap: space.md, padding: space.lg } });
