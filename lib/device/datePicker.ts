import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, as the community's clocks show it. No zone comes into it. */
  value: string;
  earliestDate?: string;
  locale: string;
  scheme: 'light' | 'dark';
  onChange(value: string): void;
}

/** iOS draws its picker inside a sheet of ours. Android opens a dialog of its own. */
export type DatePicker =
  { Inline: ComponentType<DatePickerProps> } | { openDialog(props: DatePickerProps): void };
