import { MAX_GUESTS } from '@asara/contract/rules/minyan';
import type { Service } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useGuests } from '@/hooks/minyan/useServiceChange';

interface GuestsRowProps {
  service: Service;
}

export const GuestsRow = ({ service }: GuestsRowProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { count, addGuests } = useGuests(service);

  const stepButton = (step: 'add' | 'remove', by: number) => {
    const disabled = count + by < 0 || count + by > MAX_GUESTS;
    return (
      <Touchable
        aria-label={t(`admin.guests.${step}`)}
        disabled={disabled}
        onPress={() => addGuests(by)}
        style={styles.step}
      >
        <Icon name={step} size={22} colour={disabled ? 'openSeat' : 'blue'} />
      </Touchable>
    );
  };
  return (
    <Row
      title={t('admin.guests.title')}
      subtitle={t('admin.guests.hint')}
      trailing={
        <View style={[styles.stepper, { backgroundColor: colors.blueWash }]}>
          {stepButton('remove', -1)}
          <Text variant="figure" centred aria-live="polite" style={styles.count}>
            {count}
          </Text>
          {stepButton('add', 1)}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: 12 },
  step: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  count: { minWidth: 20 },
});
