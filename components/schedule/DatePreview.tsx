import { calendarNames } from '@asara/contract/rules/calendarNames';
import type { Community } from '@asara/contract/schemas/communities';
import type { Recurrence } from '@asara/contract/schemas/schedule';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { usePreviewDates } from '@/hooks/schedule/useSchedule';
import { useFormat } from '@/hooks/useFormat';
import { errorCode } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/i18n';

const MIN_CELL_WIDTH = 100;

interface DatePreviewProps {
  community: Community;
  recurrence: Recurrence;
}

export const DatePreview = ({ community, recurrence }: DatePreviewProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const format = useFormat();
  const { today } = useCommunityTime(community);
  const { data: dates, error, isPlaceholderData } = usePreviewDates(community.id, recurrence);
  const title = t('schedule.preview.title');

  if (!dates) {
    const isLocationMissing = errorCode(error) === 'location_not_set';
    return (
      <Section title={title}>
        {error ? (
          <Banner
            icon="alert-circle-outline"
            message={isLocationMissing ? t('schedule.warnings.noLocation') : getErrorMessage(error)}
          />
        ) : (
          <View style={styles.loading}>
            <Spinner size={24} />
          </View>
        )}
      </Section>
    );
  }

  const lacksSunEvent = dates.some(
    ({ localTime, skippedFestival }) => !localTime && !skippedFestival,
  );
  return (
    <Section
      title={title}
      footnote={t(lacksSunEvent ? 'schedule.warnings.noSunEvent' : 'schedule.preview.footnote')}
    >
      <View
        role="list"
        aria-label={title}
        aria-busy={isPlaceholderData}
        style={[styles.grid, isPlaceholderData && styles.stale]}
      >
        {dates.map(({ localDate, localTime, skippedFestival }) => (
          <View
            key={`${localDate} ${localTime}`}
            accessible
            role="listitem"
            style={[
              styles.cell,
              {
                minWidth: MIN_CELL_WIDTH * fontScale,
                backgroundColor: localTime ? colors.blueWash : colors.brassWash,
              },
            ]}
          >
            <Text variant="caption">{format.day(localDate, today, 'brief')}</Text>
            {localTime ? (
              <Text variant="heading" colour="blue">
                {localTime}
              </Text>
            ) : (
              <Text variant="label" colour="brassText">
                {t('schedule.preview.skipped')}
              </Text>
            )}
            {skippedFestival && (
              <Text variant="caption" colour="brassText">
                {calendarNames[format.language].festivals[skippedFestival]}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  // Two rows of cells, so that the form does not shift when the dates arrive.
  loading: { height: 130, alignItems: 'center', justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stale: { opacity: 0.5 },
  cell: {
    flexGrow: 1,
    flexBasis: '31%',
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: 12,
  },
});
