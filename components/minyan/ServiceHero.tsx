import { stillNeeded, takesAnswers } from '@asara/contract/rules/minyan';
import { MINUTE } from '@asara/contract/rules/time';
import type { Membership } from '@asara/contract/schemas/communities';
import type { Service } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import { useFormat } from '@/hooks/useFormat';
import { TenRing } from './TenRing';

const COUNT_DOWN_FROM_MINUTES = 90;

interface ServiceHeroProps {
  service: Service;
  membership: Membership;
}

export const ServiceHero = ({ service, membership }: ServiceHeroProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useServiceLabels();
  const { now, today, zoneNote } = useCommunityTime(membership.community);

  const minutes = Math.ceil((Date.parse(service.startsAt) - now) / MINUTE);
  const isNear = takesAnswers(service.status) && minutes <= COUNT_DOWN_FROM_MINUTES;
  const nearness = minutes > 0 ? t('common.inMinutes', { minutes }) : t('minyan.started');
  const couldBeTheTenth =
    service.status === 'scheduled' &&
    stillNeeded(service.confirmedCount) === 1 &&
    service.myState !== 'confirmed' &&
    membership.countsTowardMinyan;
  const aside = format.line(
    words.onTheWay(service),
    service.uncountedCount > 0 && t('minyan.alsoComing', { count: service.uncountedCount }),
    takesAnswers(service.status) && service.kaddishCount > 0 && t('minyan.kaddishSaid'),
  );

  return (
    <View style={styles.hero}>
      <View>
        <Text variant="hero" role="heading" centred>
          {words.name(service)}
        </Text>
        <Text variant="small" centred>
          {format.line(
            `${format.day(service.localDate, today)} ${service.localTime}`,
            zoneNote,
            isNear && nearness,
            service.location,
          )}
        </Text>
      </View>
      <TenRing
        service={service}
        caption={couldBeTheTenth ? t('minyan.beTheTenth') : words.standing(service)}
      />
      {!!aside && (
        <Text variant="small" centred>
          {aside}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ hero: { gap: space.md } });
