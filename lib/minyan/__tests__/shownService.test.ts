import { expect, test } from 'vitest';
import { applyLocalState } from '../displayedService';

test('a queued undo clears the Kaddish mark', () => {
  const service = { id: 's', myState: 'confirmed', myKaddish: true, kaddishCount: 1 };
  const queuedAnswers = [null, 'confirmed'].map((state) => ({ serviceId: 's', state }));
  expect(applyLocalState(service, { countsTowardMinyan: true }, queuedAnswers, 0)).toMatchObject({
    myKaddish: false,
    kaddishCount: 0,
  });
});
