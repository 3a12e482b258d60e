import { expect, test } from 'vitest';
import { isOutage } from '../internalErrors';

const createQueryError = (code) =>
  new Error('Failed query', { cause: Object.assign(new Error(), { code }) });

test.each(['ECONNREFUSED', 'EHOSTUNREACH', 'ENETUNREACH', '57P01'])(
  'a query error caused by %s is an outage',
  (code) => expect(isOutage(createQueryError(code))).toBe(true),
);

test('a unique violation is not an outage', () => {
  expect(isOutage(createQueryError('23505'))).toBe(false);
});
