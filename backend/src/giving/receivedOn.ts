import { wallClockIn } from '../communities/zones';
import { invalidField } from '../requestError';

/** Throws if `receivedOn` is after the current date in `timezone`. */
export function validateReceivedOn(receivedOn: string, timezone: string, now: Date) {
  const today = wallClockIn(timezone, now).date;
  if (receivedOn > today)
    throw invalidField('receivedOn', `Must not be after ${today}`, 'date_in_future');
}
