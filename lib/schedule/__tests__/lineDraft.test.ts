import { expect, test } from 'vitest';
import { buildLineDraft, getLineChanges, parseLineTime, toLineFields } from '../lineDraft';

const SAVED_LINE = {
  type: 'mincha',
  name: '',
  weekdays: [1, 4],
  // In the key order that PostgreSQL's jsonb returns.
  time: { kind: 'sun', event: 'sunset', rounding: 'down5', offsetMinutes: -18 },
  location: 'Main hall',
  note: '',
  includesFestivals: false,
  callOutMinutes: 60,
  startsOn: null,
};

function getChangesAfter(edits) {
  const draft = buildLineDraft(edits, '', SAVED_LINE);
  return getLineChanges(SAVED_LINE, toLineFields(draft, parseLineTime(draft)));
}

test('an unedited draft has no changes', () => {
  expect(getChangesAfter({})).toBeNull();
});

test('changes hold only the edited fields', () => {
  expect(getChangesAfter({ direction: 'after', callOutMinutes: null })).toEqual({
    time: { ...SAVED_LINE.time, offsetMinutes: 18 },
    callOutMinutes: null,
  });
});

test.for(['', '-5', '1.5', '1e2', '241'])('minutesText "%s" is invalid', (minutesText) => {
  expect(parseLineTime(buildLineDraft({ timeKind: 'sun', minutesText }, ''))).toBeNull();
});

test('a new Shabbat-only line includes festivals', () => {
  expect(buildLineDraft({ weekdays: [6] }, '').includesFestivals).toBe(true);
});
