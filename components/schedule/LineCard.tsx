import type { ScheduleLine } from '@asara/contract/schemas/schedule';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useServiceLabels } from '@/hooks/minyan/useServiceLabels';
import { useScheduleFormat } from '@/hooks/schedule/useScheduleFormat';
import { useFormat } from '@/hooks/useFormat';
import { StandingAnswerRow } from './StandingAnswerRow';
import { WeekdayStrip } from './WeekdayStrip';

interface LineCardProps {
  line: ScheduleLine;
  /** The formatted date and time of the line's next service. */
  nextStart?: string;
  canEdit: boolean;
}

export const LineCard = ({ line, nextStart, canEdit }: LineCardProps) => {
  const { t } = useTranslation();
  const { skies } = useTheme();
  const format = useFormat();
  const { formatWeekdays, formatTime, formatLeadTime } = useScheduleFormat();
  const name = useServiceLabels().name(line);
  const label = `${name}, ${formatWeekdays(line.weekdays)}`;

  return (
    <Card role="group" aria-label={label}>
      <LinearGradient
        colors={skies[line.type]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.header}
      >
        <View style={styles.titleRow}>
          <Text variant="heading" style={styles.shrinking}>
            {name}
          </Text>
          <Text
            variant={line.time.kind === 'fixed' ? 'heading' : 'figure'}
            style={styles.shrinking}
          >
            {formatTime(line.time)}
          </Text>
        </View>
        <Text variant="small">{format.line(formatWeekdays(line.weekdays), line.location)}</Text>
      </LinearGradient>
      <View style={styles.body}>
        <WeekdayStrip weekdays={line.weekdays} />
        {line.warning && (
          <Banner icon="alert-circle-outline" message={t(`schedule.warnings.${line.warning}`)} />
        )}
        <View style={styles.detailsRow}>
          <View style={styles.details}>
            {!!nextStart && <Text variant="label">{nextStart}</Text>}
            <Text variant="caption" colour="quiet">
              {format.line(
                t(line.includesFestivals ? 'schedule.onFestivals' : 'schedule.notOnFestivals'),
                line.regularCount > 0 && t('schedule.regulars', { count: line.regularCount }),
                line.callOutMinutes !== null &&
                  t('schedule.callOut.summary', { when: formatLeadTime(line.callOutMinutes) }),
              )}
            </Text>
          </View>
          {canEdit && (
            <Button
              compact
              variant="soft"
              label={t('admin.edit')}
              hint={label}
              onPress={() => router.navigate(`/schedule/${line.id}`)}
            />
          )}
        </View>
      </View>
      <Divider />
      <StandingAnswerRow line={line} />
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinking: { flexShrink: 1 },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  detailsRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
