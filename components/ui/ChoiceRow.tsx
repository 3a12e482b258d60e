import { useState } from 'react';
import { haptics } from '@/lib/haptics';
import { Row, type RowProps } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface ChoiceRowProps<Choice> extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  choices: readonly Choice[];
  chosen: Choice;
  labelOf(choice: Choice): string;
  onChoose(choice: Choice): void;
}

/** A row that shows the current choice, and opens a sheet with the others. */
export const ChoiceRow = <Choice extends string | number | null>({
  choices,
  chosen,
  labelOf,
  onChoose,
  ...row
}: ChoiceRowProps<Choice>) => {
  const [isOpen, setIsOpen] = useState(false);
  const choose = (choice: Choice) => {
    haptics.choose();
    setIsOpen(false);
    onChoose(choice);
  };
  return (
    <>
      <Row {...row} value={labelOf(chosen)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={row.title}>
        <RowGroup>
          {choices.map((choice) => (
            <Row
              key={String(choice)}
              title={labelOf(choice)}
              chosen={choice === chosen}
              onPress={() => choose(choice)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
};
