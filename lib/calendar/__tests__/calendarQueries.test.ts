import { shiftDate } from '@asara/contract/rules/time';
import { QueryClient } from '@tanstack/react-query';
import { expect } from 'vitest';
import { test } from '@/test/support/serverTest';
import { forgetBrowsedMonths, monthDaysQuery, monthServicesQuery } from '../calendarQueries';
import { datesOf, getCachedMonths, shiftMonth } from '../months';
import { servicesByDate } from '../servicesByDate';

const apiOf = (user) => ({
  get: async (path, query) => (await user.get(`${path}?${new URLSearchParams(query)}`)).body,
});

test('the months kept hold today and the next 60 days', () => {
  for (let today = '2027-01-01'; today < '2029'; today = shiftDate(today, 1)) {
    const dates = getCachedMonths(today).flatMap(datesOf);
    expect(dates[dates.indexOf(today) + 60]).toBe(shiftDate(today, 60));
  }
});

test('long browsing does not stay on the phone, and the kept months do', async ({
  server,
  community,
}) => {
  const api = apiOf(await server.addUser(community));
  const queries = new QueryClient();
  const months = Array.from({ length: 24 }, (_, index) => shiftMonth('2027-01', index));
  for (const month of months) await queries.fetchQuery(monthDaysQuery(api, community, month));

  forgetBrowsedMonths(queries, community, getCachedMonths('2027-01-12'));
  const left = months.filter((month) =>
    queries.getQueryData(monthDaysQuery(api, community, month).queryKey),
  );
  expect(left.slice(0, 3)).toEqual(['2027-01', '2027-02', '2027-03']);
  expect(left).toHaveLength(9);
});

test('a month of more services than a page holds is read whole, in a zone far from UTC', async ({
  server,
}) => {
  const community = await server.addCommunity({ timezone: 'Pacific/Kiritimati' });
  await server.rows(
    `insert into services (community_id, type, location, starts_at, created_at)
     select $1, 'mincha', 'Hall', hour, hour
     from generate_series('2027-01-25Z'::timestamptz, '2027-03-05Z', '1 hour') hour`,
    [community.id],
  );
  const api = apiOf(await server.addUser(community));
  const byDate = servicesByDate(
    await new QueryClient().fetchQuery(monthServicesQuery(api, community, '2027-02')),
  );
  expect(datesOf('2027-02').map((date) => byDate[date].length)).toEqual(Array(28).fill(24));
});

test('a service that was moved shows on its new day only', () => {
  const before = {
    id: 'a',
    revision: 1,
    localDate: '2027-01-13',
    startsAt: '2027-01-13T07:00:00Z',
  };
  const after = { id: 'a', revision: 2, localDate: '2027-01-14', startsAt: '2027-01-14T07:00:00Z' };
  expect(servicesByDate([before, after])).toEqual({ '2027-01-14': [after] });
  expect(servicesByDate([after, before])).toEqual({ '2027-01-14': [after] });
});
