import { expect } from 'vitest';
import { PARIS_SETTINGS } from '@/test/support/management';
import { test } from './managementTest';

test.for([
  ['47,21840° N', '1,55360° O', { latitude: 47.2184, longitude: -1.5536 }],
  [`33°52'12.0"S`, `151°12'36"E`, { latitude: -33.87, longitude: 151.21 }],
  ['47.2184°', '−1.5536°', { latitude: 47.2184, longitude: -1.5536 }],
])(
  'coordinates are accepted as %s, %s',
  async ([latitude, longitude, expected], { server, pages }) => {
    await pages.post('/community', { ...PARIS_SETTINGS, latitude, longitude });
    expect(await server.rows('select latitude, longitude from communities')).toEqual([expected]);
  },
);

test('a longitude in the latitude field is rejected', async ({ pages }) => {
  const { status } = await pages.post('/community', { ...PARIS_SETTINGS, latitude: '2,3522° E' });
  expect(status).toBe(400);
});

test("each tefillin option shows today's resulting time", async ({ server, pages }) => {
  server.clock.set('2027-03-26T10:00Z');
  expect((await pages.get('/community')).text).toContain(
    '10.2° Today, 05:44 11° Today, 05:39 11.5° Today, 05:36',
  );
});
