import { COIN_CENTS } from '@asara/contract/rules/box';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountPicker } from '@/components/ui/AmountPicker';
import { Button } from '@/components/ui/Button';
import { Row, type RowProps } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useBoxSetting } from '@/hooks/box/useBox';
import { useBoxActions } from '@/hooks/box/useBoxActions';
import { useFormat } from '@/hooks/useFormat';

const PRESETS = [10, 20, 50, 100, 180, 200, 500];

interface CoinAmountFormProps {
  current: number;
  onSave(cents: number): void;
}

const CoinAmountForm = ({ current, onSave }: CoinAmountFormProps) => {
  const { t } = useTranslation();
  const [cents, setCents] = useState<number | null>(current);
  return (
    <>
      <AmountPicker
        {...COIN_CENTS}
        presets={PRESETS}
        value={cents}
        onChange={setCents}
        caption={t('box.coin.fromNext')}
      />
      <Button
        label={t('common.save')}
        disabled={cents === null}
        onPress={() => cents !== null && onSave(cents)}
      />
    </>
  );
};

export const CoinAmountRow = ({ icon }: Pick<RowProps, 'icon'>) => {
  const { t } = useTranslation();
  const { euros } = useFormat();
  const { change } = useBoxActions();
  const coinCents = useBoxSetting('coinCents');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('box.coin.title');

  const save = (cents: number) => {
    setIsOpen(false);
    change({ coinCents: cents });
  };
  return (
    <>
      <Row icon={icon} title={title} value={euros(coinCents)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <CoinAmountForm current={coinCents} onSave={save} />
      </Sheet>
    </>
  );
};
