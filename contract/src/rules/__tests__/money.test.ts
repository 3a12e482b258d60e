import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatEuros, parseEuros } from '../money';

test.each([
  ['5.40', 540],
  ['5,40', 540],
  ['5,4 €', 540],
  [' €18 ', 1800],
  ['18 euros', 1800],
  ['52€50', 5250],
  [',5', 50],
  ['1 071,07', 107107],
  ['1,071.07', 107107],
  ['1.071,07', 107107],
])('"%s" is %i cents', (typed, cents) => {
  expect(parseEuros(typed)).toBe(cents);
});

test.each(['', '€', ',', '-5', '1e3', '5.405', '1,234', '5 40', 'ten'])(
  '"%s" is not an amount',
  (typed) => {
    expect(parseEuros(typed)).toBeNull();
  },
);

test('a formatted amount reads back to the cent', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), fc.constantFrom('en', 'fr'), (cents, language) => {
      expect(parseEuros(formatEuros(cents, language))).toBe(cents);
    }),
    { seed: 10 },
  );
});
