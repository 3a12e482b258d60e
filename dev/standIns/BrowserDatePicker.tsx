import type { DatePicker } from '@/lib/device/datePicker';

export const BrowserDatePicker: DatePicker = {}; // SLOT
