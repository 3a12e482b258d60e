import { useTranslation } from 'react-i18next';
import { AmountPicker } from '@/components/ui/AmountPicker';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { GiftChoices } from '@/hooks/giving/useGiftDraft';
import { useFormat } from '@/hooks/useFormat';
import { amountChoices, restCents, type GiftDraft } from '@/lib/giving/giftDraft';

interface GiftAmountProps {
  draft: GiftDraft;
  onChoose(changes: GiftChoices): void;
}

/** The amount, and what it leaves in the box or of the pledge. */
export const GiftAmount = ({ draft, onChoose }: GiftAmountProps) => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const { purpose, amountCents, keepsRest } = draft;
  const rest = { amount: euros(restCents(draft)) };
  const hasRest = restCents(draft) > 0;

  function caption() {
    if (purpose.kind === 'plain') return undefined;
    const share = amountCents === purpose.wholeCents ? 'whole' : 'part';
    return t(`giving.give.caption.${purpose.kind}.${share}`, { amount: euros(purpose.wholeCents) });
  }
  function footnote() {
    if (purpose.kind === 'box')
      return hasRest && keepsRest ? t('giving.give.boxKeeps', rest) : t('giving.give.boxEmpties');
    return hasRest ? t('giving.give.pledgeKeeps', rest) : t('giving.give.boxUntouched');
  }

  return (
    <Section footnote={footnote()}>
      <AmountPicker
        {...amountChoices(purpose)}
        value={amountCents}
        caption={caption()}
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
