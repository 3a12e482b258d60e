import { palettes } from '@asara/contract/palette';
import { fonts, radius, space } from '@/constants/theme';
import type { DatePicker, DatePickerProps } from '@/lib/device/datePicker';

const Inline = ({ mode, label, value, earliestDate, scheme, onChange }: DatePickerProps) => (
  <input
    required
    type={mode}
    aria-label={label}
    defaultValue={value}
    min={earliestDate}
    max={earliestDate && '2099-12-31'}
    onChange={({ target }) => target.validity.valid && onChange(target.value)}
    style={{
      padding: space.lg,
      font: `28px ${fonts.light}`,
      colorScheme: scheme,
      color: palettes[scheme].text,
      background: palettes[scheme].card,
      border: `1.5px solid ${palettes[scheme].line}`,
      borderRadius: radius.control,
    }}
  />
);

export const BrowserDatePicker: DatePicker = { Inline };
