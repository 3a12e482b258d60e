import { LOCALES } from '@asara/contract/rules/language';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import type { DatePickerProps } from '@/lib/device/datePicker';

const ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

interface PickerRowProps extends Omit<DatePickerProps, 'locale' | 'scheme'> {
  valueInWords?: string;
  /** Shown above the picker. */
  hint?: string;
}

/** A row that shows a date or a time, and opens the phone's picker. */
export const PickerRow = ({ valueInWords, hint, ...props }: PickerRowProps) => {
  const { t } = useTranslation();
  const { DatePicker } = useRuntime().device;
  const [isOpen, setIsOpen] = useState(false);
  const picker = { ...props, locale: LOCALES[useFormat().language], scheme: useTheme().scheme };

  const close = () => setIsOpen(false);
  const open = () => {
    Keyboard.dismiss();
    if ('openDialog' in DatePicker) DatePicker.openDialog(picker);
    else setIsOpen(true);
  };
  return (
    <>
      <Row
        icon={ICONS[props.mode]}
        title={props.label}
        value={valueInWords ?? props.value}
        onPress={open}
      />
      {'Inline' in DatePicker && (
        <Sheet isOpen={isOpen} onClose={close} title={props.label} message={hint}>
          <View style={styles.picker}>
            <DatePicker.Inline {...picker} />
          </View>
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
