import { ANSWER_STATES, isComing } from '@asara/contract/rules/minyan';
import type { AnswerOnBehalf, Attendee, Congregant } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';

interface PersonSheetProps {
  person: Congregant & Partial<Attendee>;
  isOpen: boolean;
  onClose(): void;
  onAnswer(answer: AnswerOnBehalf): void;
}

/** Sets or corrects one person's answer. */
export const PersonSheet = ({ person, onAnswer, ...sheet }: PersonSheetProps) => {
  const { t } = useTranslation();
  const { state: current = null, kaddish = false } = person;
  const answer = (given: AnswerOnBehalf) => {
    sheet.onClose();
    onAnswer(given);
  };
  return (
    <Sheet {...sheet} title={person.name}>
      <RowGroup>
        {[...ANSWER_STATES, null].map((state) => (
          <Row
            key={String(state)}
            title={state ? t(`minyan.states.${state}`) : t('admin.onBehalf.noAnswer')}
            chosen={state === current}
            onPress={() => answer({ state })}
          />
        ))}
      </RowGroup>
      {isComing(current) && (
        <RowGroup>
          <SwitchRow
            icon="flame-outline"
            title={t('admin.onBehalf.kaddish')}
            isOn={kaddish}
            onChange={(isOn) => answer({ state: current, kaddish: isOn })}
          />
        </RowGroup>
      )}
    </Sheet>
  );
};
