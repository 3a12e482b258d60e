import { GIFT_CENTS } from '@asara/contract/rules/giving';
import { useTranslation } from 'react-i18next';
import { AmountPicker } from '@/components/ui/AmountPicker';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { GiftChoices } from '@/hooks/giving/useGiftDraft';
import { useFormat } from '@/hooks/useFormat';
import { amountChoices, getRemainderCents, type GiftDraft } from '@/lib/giving/giftDraft';

interface GiftAmountProps {
  draft: GiftDraft;
  onChoose(changes: GiftChoices): void;
}

/** The amount, and what it leaves in the box or of the pledge. */
export const GiftAmount = ({ draft, onChoose }: GiftAmountProps) => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const { purpose, amountCents, keepsRest = false } = draft;
  const rest = { amount: euros(getRemainderCents(draft)) };
  const hasRest = getRemainderCents(draft) > 0;

  function getCaption() {
    if (purpose.kind === 'plain') return undefined;
    const amount = euros(purpose.wholeCents);
    if (purpose.kind === 'box' && purpose.wholeCents < GIFT_CENTS.min)
      return t('giving.give.caption.box.belowMinimum', { amount });
    const share = amountCents === purpose.wholeCents ? 'whole' : 'part';
    return t(`giving.give.caption.${purpose.kind}.${share}`, { amount });
  }
  function getFootnote() {
    if (purpose.kind === 'box')
      return hasRest && keepsRest ? t('giving.give.boxKeeps', rest) : t('giving.give.boxEmpties');
    return hasRest ? t('giving.give.pledgeKeeps', rest) : t('giving.give.boxUntouched');
  }

  return (
    <Section footnote={getFootnote()}>
      <AmountPicker
        {...amountChoices(purpose)}
        value={amountCents}
        caption={getCaption()}
        onChange={(cents) => onChoose({ amountCents: cents })}
      />
      {purpose.kind === 'box' && hasRest && (
        <Card>
          <SwitchRow
            title={t('giving.give.keepRest', rest)}
            isOn={keepsRest}
            onChange={(isOn) => onChoose({ keepsRest: isOn })}
          />
        </Card>
      )}
    </Section>
  );
};
