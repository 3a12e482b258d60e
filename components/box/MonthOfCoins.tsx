import { shiftDate, weekdayOf } from '@asara/contract/rules/time';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import type { BoxMonth } from '@/lib/box/history';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** A small calendar, with a coin on each day that had one. */
export const MonthOfCoins = ({ firstDay, coins }: Pick<BoxMonth, 'firstDay' | 'coins'>) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const lead = weekdayOf(firstDay);
  const length = getDaysInMonth(parseISO(firstDay));
  const coinDays = coins.map(({ date }) => Number(date.slice(8))).sort((a, b) => a - b);
  const weeks = Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    WEEKDAYS.map((weekday) => week * 7 + weekday + 1 - lead),
  );
  const coin = { backgroundColor: colors.brassWash, borderColor: colors.brass };

  return (
    <View
      accessible
      role="img"
      aria-label={t('box.history.days', { days: coinDays.join(', ') })}
      style={styles.month}
    >
      <View style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="badge"
            colour="quiet"
            centred
            maxFontSizeMultiplier={1.3}
            style={styles.letter}
          >
            {format.date(shiftDate(firstDay, weekday - lead), 'weekdayLetter')}
          </Text>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} style={styles.week}>
          {days.map((day) => (
            <View key={day} style={[styles.day, coinDays.includes(day) && coin]}>
              {day >= 1 && day <= length && (
                <Text
                  variant="caption"
                  colour={coinDays.includes(day) ? 'brassText' : 'quiet'}
                  maxFontSizeMultiplier={1.3}
                >
                  {day}
                </Text>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  month: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.md },
  week: { flexDirection: 'row', justifyContent: 'space-around' },
  letter: { width: 32 },
  day: {
    width: 32,
    height: 32,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
