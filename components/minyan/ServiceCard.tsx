import type { Service } from '@asara/contract/schemas/minyan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Announcement } from '@/components/ui/Announcement';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import { useFormat } from '@/hooks/useFormat';
import { TenBar } from './TenBar';

const STATUS_COLOURS = {
  scheduled: 'quiet',
  secured: 'secured',
  cancelled: 'danger',
  past: 'quiet',
} as const;

interface ServiceCardProps {
  service: Service;
  /** For a list that has no day titles. */
  day?: string;
  footer?: ReactNode;
  /** What can be done about the service, beside its standing. */
  children: ReactNode;
}

export const ServiceCard = ({ service, day, footer, children }: ServiceCardProps) => {
  const { t } = useTranslation();
  const words = useServiceLabels();
  const format = useFormat();
  const isShort = service.status === 'scheduled';
  const label = `${words.name(service)} ${service.localTime}`;
  return (
    <Card role="group" aria-label={label}>
      <Announcement key={service.id} text={`${label}. ${words.spokenCount(service)}`} />
      <Touchable
        role="link"
        onPress={() => router.push(`/service/${service.id}`)}
        style={styles.summary}
      >
        <View>
          <View style={styles.line}>
            <Text variant="strong" style={styles.name}>
              {words.name(service)}
            </Text>
            <Text variant="heading">{service.localTime}</Text>
          </View>
          <Text variant="small" colour="quiet">
            {format.line(day, service.location, service.kaddishCount > 0 && t('minyan.kaddish'))}
          </Text>
        </View>
        <TenBar service={service} />
      </Touchable>
      <View style={[styles.line, styles.foot]}>
        <View collapsable={false} aria-live="polite" style={styles.standing}>
          <Text variant={isShort ? 'small' : 'label'} colour={STATUS_COLOURS[service.status]}>
            {words.standing(service)}
          </Text>
          {isShort && service.onTheWayCount > 0 && (
            <Text variant="small" colour="brassText">
              {words.onTheWay(service)}
            </Text>
          )}
        </View>
        {children}
      </View>
      {footer}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: 14, paddingBottom: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  foot: {
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: size.target,
    marginHorizontal: space.lg,
    marginBottom: space.md,
  },
  // Takes the spare room, so a button grows only once it has wrapped to a line of its own.
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    flexGrow: 1000,
    flexBasis: 110,
  },
});
