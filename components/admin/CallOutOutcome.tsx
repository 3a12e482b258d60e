import type { Service } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useCallOutReport } from '@/hooks/minyan/useCallOut';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

interface CallOutOutcomeProps {
  service: Service;
  style?: StyleProp<ViewStyle>;
}

/** What came of a service's latest call-out. */
export const CallOutOutcome = ({ service, style }: CallOutOutcomeProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const now = useNow();
  const report = useCallOutReport(service);
  if (!report) return null;

  const { reachedCount, recipientsCount, waitingCount, answeredCount, comingCount } = report;
  return (
    <View style={[styles.outcome, { backgroundColor: colors.brassWash }, style]}>
      <Icon name="megaphone-outline" colour="brassText" />
      <View style={styles.words}>
        <Text variant="label" aria-live="polite">
          {answeredCount === 0
            ? t('admin.callOut.noAnswers')
            : format.line(
                t('admin.callOut.answered', { count: answeredCount }),
                t('admin.callOut.coming', { count: comingCount }),
              )}
        </Text>
        <Text variant="caption" colour="quiet">
          {format.line(
            t('admin.callOut.reached', { reached: reachedCount, total: recipientsCount }),
            waitingCount > 0 ? t('admin.callOut.sending') : format.ago(report.sentAt, now),
          )}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 12,
  },
  words: { flex: 1 },
});
