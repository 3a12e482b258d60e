import { hebrewDateOf } from '@asara/contract/rules/hebrewDate';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { firstDayOf, lastDayOf } from '@/lib/calendar/months';
import { capitalize } from '@/lib/dates';

/** The width at which the longest month, the word "Today" and the arrows fit in one line. */
const ROOMY = 384;

interface MonthHeaderProps {
  month: string;
  onTurn(months: number): void;
  /** Left out while today is the day shown. */
  onToday?(): void;
}

export const MonthHeader = ({ month, onTurn, onToday }: MonthHeaderProps) => {
  const { t } = useTranslation();
  const title = capitalize(useFormat().date(firstDayOf(month), 'monthYear'));
  useAnnouncement(title);
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= ROOMY;

  const first = hebrewDateOf(firstDayOf(month));
  const last = hebrewDateOf(lastDayOf(month));
  const from =
    t(`calendar.months.${first.month}`) + (first.year === last.year ? '' : ` ${first.year}`);
  const to = `${t(`calendar.months.${last.month}`)} ${last.year}`;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="heading" role="heading" aria-live="polite">
          {title}
        </Text>
        <Text variant="small" colour="quiet">
          {first.month === last.month ? to : `${from} – ${to}`}
        </Text>
      </View>
      {onToday && (
        <Touchable aria-label={t('common.today')} onPress={onToday} style={styles.button}>
          {hasRoom ? (
            <Badge label={t('common.today')} colour="blue" />
          ) : (
            <Icon name="today-outline" size={24} />
          )}
        </Touchable>
      )}
      <Arrow icon="chevron-back" label={t('calendar.previousMonth')} onPress={() => onTurn(-1)} />
      <Arrow icon="chevron-forward" label={t('calendar.nextMonth')} onPress={() => onTurn(1)} />
    </View>
  );
};

interface ArrowProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

const Arrow = ({ icon, label, onPress }: ArrowProps) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.button}>
    <Icon name={icon} size={24} />
  </Touchable>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.md },
  titles: { flex: 1 },
  button: {
    minWidth: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
