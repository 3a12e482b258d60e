import type { BoxDay, DayMark } from '@asara/contract/rules/streak';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { space, springs } from '@/constants/theme';
import { FALL_TIME } from '@/hooks/box/useCoinMotion';
import { useFormat } from '@/hooks/useFormat';
import { DayDisc } from './DayDisc';

/** Fills as the coin lands. */
const TodayDisc = ({ mark }: { mark: DayMark }) => {
  const hasCoin = mark === 'coin';
  const fill = useSharedValue(Number(hasCoin));
  useEffect(() => {
    fill.set(hasCoin ? withDelay(FALL_TIME, withSpring(1, springs.pop)) : 0);
  }, [hasCoin, fill]);
  const filling = useAnimatedStyle(() => ({
    opacity: Math.min(1, fill.get() * 3),
    transform: [{ scale: 0.1 + fill.get() * 0.9 }],
  }));
  return (
    <View>
      <DayDisc mark={hasCoin ? 'open' : mark} isRinged />
      <Animated.View style={[StyleSheet.absoluteFill, filling]}>
        <DayDisc mark="coin" />
      </Animated.View>
    </View>
  );
};

const Day = ({ date, mark, isToday }: BoxDay['week'][number]) => {
  const { t } = useTranslation();
  const format = useFormat();
  const spoken = t(`box.marks.${mark}`, { day: format.date(date, 'weekday') });
  return (
    <View accessible role="img" aria-label={spoken} style={styles.day}>
      {isToday ? <TodayDisc mark={mark} /> : <DayDisc mark={mark} />}
      <Text variant="caption" colour={isToday ? 'text' : 'quiet'} style={isToday && styles.today}>
        {format.date(date, 'weekdayLetter')}
      </Text>
    </View>
  );
};

interface WeekStripProps {
  day: BoxDay;
}

export const WeekStrip = ({ day }: WeekStripProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.strip}>
      <View style={styles.heading}>
        <Text variant="strong" style={styles.streak}>
          {t('box.streak', { count: day.streak })}
        </Text>
        <Text variant="caption" colour="quiet">
          {t('box.thisWeek')}
        </Text>
      </View>
      <View style={styles.days}>
        {day.week.map((weekday) => (
          <Day key={weekday.date} {...weekday} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { gap: 10, paddingVertical: space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
  streak: { maxWidth: '100%' },
  days: { flexDirection: 'row', paddingHorizontal: space.sm },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  today: { fontWeight: '700' },
});
