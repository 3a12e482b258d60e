import { useState } from 'react';
import { useRuntime, useStore } from '@/contexts/RuntimeContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Draws what `prompts.ask` asks. */
export const QuestionSheet = () => {
  const asked = useStore(useRuntime().prompts.question);
  // The last question stays on the sheet while it slides away.
  const [shown, setShown] = useState(asked);
  if (asked && asked !== shown) setShown(asked);
  if (!shown) return null;

  const answer = (yes: boolean) => asked?.answer(yes);
  return (
    <Sheet
      isOpen={asked !== null}
      onClose={() => answer(false)}
      title={shown.title}
      message={shown.message}
    >
      <Button
        label={shown.yes}
        variant={shown.destructive ? 'danger' : 'main'}
        onPress={() => answer(true)}
      />
      <Button label={shown.no} variant="plain" onPress={() => answer(false)} />
    </Sheet>
  );
};
