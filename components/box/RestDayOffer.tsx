import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useBoxActions } from '@/hooks/box/useBoxActions';

export const RestDayOffer = () => {
  const { t } = useTranslation();
  const { keepRestDays } = useBoxActions();
  return (
    <Card padded>
      <Text variant="strong" role="heading" aria-level={2}>
        {t('box.restDays.offerTitle')}
      </Text>
      <Text variant="small" colour="quiet">
        {t('box.restDays.offer')}
      </Text>
      <View style={styles.answers}>
        {(['no', 'yes'] as const).map((answer) => (
          <Button
            key={answer}
            compact
            variant={answer === 'yes' ? 'soft' : 'plain'}
            label={t(`box.restDays.${answer}`)}
            onPress={() => keepRestDays(answer === 'yes')}
            style={styles.answer}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1 },
});
