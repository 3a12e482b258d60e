import { takesAnswers, type AnswerState } from '@asara/contract/rules/minyan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { radius, size, space } from '@/constants/theme';
import { useAnswer } from '@/hooks/minyan/useAnswer';
import { useDoubleTapGuard } from '@/hooks/minyan/useDoubleTapGuard';
import type { DisplayedService } from '@/lib/minyan/displayedService';
import { MyAnswer } from './MyAnswer';

const OTHER_ANSWERS = [
  { state: 'onTheWay', icon: 'walk-outline' },
  { state: 'declined', icon: undefined },
] as const;

interface AnswerButtonsProps {
  service: DisplayedService;
  /** Leaves out "On my way" and "Can't come". */
  brief?: boolean;
}

export const AnswerButtons = ({ service, brief }: AnswerButtonsProps) => {
  const { t } = useTranslation();
  const answer = useAnswer();
  const { myState, status } = service;
  // An answer rearranges the buttons, so the second tap of a double tap would hit a different one.
  const { isGuarding, startGuard } = useDoubleTapGuard();

  function submitAnswer(state: AnswerState | null) {
    startGuard();
    return answer(service, state);
  }

  if (!takesAnswers(status)) {
    return (
      <Banner
        icon="lock-closed-outline"
        message={t(
          status === 'cancelled'
            ? 'minyan.errors.service_cancelled'
            : 'minyan.errors.attendance_locked',
        )}
      />
    );
  }
  return (
    <View collapsable={false} style={[styles.stack, isGuarding && styles.guarded]}>
      {myState && (
        <Card style={styles.given}>
          <MyAnswer state={myState} isWaiting={service.answerWaiting} />
          <Button
            compact
            variant="plain"
            label={t('minyan.undo')}
            onPress={() => submitAnswer(null)}
          />
        </Card>
      )}
      {myState !== 'confirmed' && (
        <Button
          icon="checkmark"
          label={t('minyan.answers.confirmed')}
          onPress={() => submitAnswer('confirmed')}
        />
      )}
      {!brief && (
        <View style={styles.others}>
          {OTHER_ANSWERS.filter(({ state }) => state !== myState).map(({ state, icon }) => (
            <Button
              key={state}
              variant="soft"
              icon={icon}
              label={t(`minyan.answers.${state}`)}
              onPress={() => submitAnswer(state)}
              style={styles.other}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: 10 },
  guarded: { pointerEvents: 'box-only' },
  given: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.button,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderRadius: radius.control,
  },
  others: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  other: { flexGrow: 1, minWidth: '45%' },
});
