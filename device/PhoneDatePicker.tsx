import { palettes } from '@asara/contract/palette';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import type { DatePicker, DatePickerProps } from '@/lib/device/datePicker';

/** The picker runs in UTC, so it shows and gives the same figures whatever zone the phone is in. */
function nativeProps({ mode, value, earliestDate, onChange }: DatePickerProps) {
  const isDate = mode === 'date';
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    minimumDate: earliestDate ? new Date(`${earliestDate}T00:00:00Z`) : undefined,
    onValueChange(_event: unknown, picked: Date) {
      const text = picked.toISOString();
      onChange(isDate ? text.slice(0, 10) : text.slice(11, 16));
    },
  };
}

const Inline = (props: DatePickerProps) => (
  <DateTimePicker
    {...nativeProps(props)}
    display={props.mode === 'date' ? 'inline' : 'spinner'}
    locale={props.locale}
    themeVariant={props.scheme}
    accentColor={palettes[props.scheme].blue}
  />
);

export const PhoneDatePicker: DatePicker =
  Platform.OS === 'android'
    ? {
        openDialog: (props) =>
          DateTimePickerAndroid.open({ ...nativeProps(props), is24Hour: true }),
      }
    : { Inline };
