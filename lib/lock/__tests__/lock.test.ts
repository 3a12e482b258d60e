import { MINUTE } from '@asara/contract/rules/time';
import { expect, test } from 'vitest';
import { createLock } from '../lock';

function setUp({ isEnabled = true, launchedIn = 'active' } = {}) {
  const phone = { uptime: 0, prompts: [], phaseAtSignOut: null };
  const lock = createLock({
    isEnabled: () => isEnabled,
    uptime: () => phone.uptime,
    confirmOwner: () => new Promise((answer) => phone.prompts.push(answer)),
    signOut: async () => void (phone.phaseAtSignOut = lock.phase.get()),
  });
  lock.follow(launchedIn);
  return {
    lock,
    phone,
    async answer(isOwner) {
      phone.prompts.at(-1)(isOwner);
      await new Promise(setImmediate);
    },
    spend(milliseconds, ...states) {
      states.forEach(lock.follow);
      phone.uptime += milliseconds;
      lock.follow('inactive');
      lock.follow('active');
    },
  };
}

test('a lock that is off never covers or asks', () => {
  const { lock, phone, spend } = setUp({ isEnabled: false });
  lock.follow('background');
  expect(lock.phase.get()).toBe('open');
  spend(60 * MINUTE);
  expect([lock.phase.get(), phone.prompts]).toEqual(['open', []]);
});

test('a launch in the background asks once the app is in front', () => {
  const { lock, phone } = setUp({ launchedIn: 'background' });
  expect([lock.phase.get(), phone.prompts]).toEqual(['sealed', []]);
  lock.follow('active');
  expect(phone.prompts).toHaveLength(1);
});

test.for([
  [5 * MINUTE - 1, 'background', 'open'],
  [5 * MINUTE, 'background', 'locked'],
  [60 * MINUTE, 'inactive', 'open'],
])('%i ms spent %s leaves it %s', async ([time, state, phase]) => {
  const { lock, answer, spend } = setUp();
  await answer(true);
  lock.follow(state);
  expect(lock.phase.get()).toBe('covered');
  spend(time);
  expect(lock.phase.get()).toBe(phase);
});

test('short absences do not add up, and one does not undo a lock', async () => {
  const { lock, phone, answer, spend } = setUp();
  await answer(true);
  spend(4 * MINUTE, 'background');
  spend(4 * MINUTE, 'background');
  expect(lock.phase.get()).toBe('open');

  spend(6 * MINUTE, 'background');
  await answer(false);
  spend(1, 'background');
  expect(lock.phase.get()).toBe('locked');
  expect(phone.prompts).toHaveLength(3);
});

test.for(['inactive', 'background'])(
  'a cancelled prompt that made the app %s is not shown again',
  async (state) => {
    const { lock, phone, answer } = setUp();
    lock.follow(state);
    await answer(false);
    lock.follow('active');
    expect(phone.prompts).toHaveLength(1);
    expect(lock.phase.get()).toBe('sealed');
  },
);

test('prompts never overlap', () => {
  const { lock, phone } = setUp();
  void lock.unlock();
  expect(phone.prompts).toHaveLength(1);
});

test('a prompt passed as the app leaves starts the five minutes', async () => {
  const { lock, answer, spend } = setUp();
  lock.follow('background');
  await answer(true);
  expect(lock.phase.get()).toBe('covered');
  spend(6 * MINUTE);
  expect(lock.phase.get()).toBe('locked');
});

test('signing out from the lock drops the screens first', async () => {
  const { lock, phone, answer, spend } = setUp();
  await answer(true);
  spend(6 * MINUTE, 'background');
  await answer(false);
  await lock.signOut();
  expect([phone.phaseAtSignOut, lock.phase.get()]).toEqual(['sealed', 'open']);
});
