import type { DayTimes } from '@asara/contract/schemas/zmanim';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { formatDegrees } from '@/lib/calendar/degrees';
import { tefillinNoteOf } from '@/lib/calendar/tefillinNote';

/** In the far north, dawn can come before the clocks reach midnight. */
const EVENING = '18:00';

interface TefillinRowProps {
  date: string;
  times: DayTimes;
  inIsrael: boolean;
  zoneNote?: string;
  isCached: boolean;
}

export const TefillinRow = ({ date, times, inIsrael, zoneNote, isCached }: TefillinRowProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { tefillinTime, sunrise, sunset } = times;
  const degrees = formatDegrees(times.tefillinDegrees, format.language);
  const note = tefillinNoteOf(date, inIsrael);
  const sun = format.line(
    sunrise && t('calendar.sunriseAt', { time: sunrise }),
    sunset && t('calendar.sunsetAt', { time: sunset }),
  );
  const basis = tefillinTime
    ? format.line(
        tefillinTime > EVENING && t('calendar.eveningBefore'),
        t('calendar.tefillin.basis', { degrees }),
        zoneNote,
      )
    : t('calendar.tefillin.noneReason', { degrees });

  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Tile icon="sunny-outline" />
        <View style={styles.words}>
          <View style={styles.line}>
            <Text variant="strong" style={styles.words}>
              {t(`calendar.tefillin.${tefillinTime ? 'from' : 'none'}`)}
            </Text>
            {!!tefillinTime && <Text variant="heading">{tefillinTime}</Text>}
          </View>
          {!!sun && (
            <Text variant="caption" colour="quiet">
              {sun}
            </Text>
          )}
        </View>
      </View>
      {note && (
        <Text variant="label" colour="brassText">
          {t(`calendar.tefillin.notes.${note}`)}
        </Text>
      )}
      <View style={styles.basisRow}>
        <Text variant="caption" colour="quiet" style={styles.basis}>
          {basis}
        </Text>
        {isCached && <Badge label={t('calendar.cached')} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  block: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  basisRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  basis: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
