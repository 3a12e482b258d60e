import type { DatePicker } from '@/lib/device/datePicker';

export const PhoneDatePicker: DatePicker = {}; // SLOT
