import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { refetchInBackground } from '../../backgroundRefetch';
import { detailKey, listKey, servicesQuery } from '../../minyan/serviceQueries';
import { createServiceQueryFilter, applyCounts } from '../liveChanges';

const at = (revision) => ({ id: 's', communityId: 'c', revision, confirmedCount: revision });

/** A list on screen at revision 3, whose reads are answered by hand. */
function watchList() {
  const queries = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  const reads = [];
  const api = { get: () => new Promise((reply) => reads.push(reply)) };
  queries.setQueryData(listKey('c'), [at(3)]);
  new QueryObserver(queries, servicesQuery(api, 'c')).subscribe(() => {});
  return {
    queries,
    reads,
    shown: () => queries.getQueryData(listKey('c'))[0].confirmedCount,
    hear: (revision) =>
      applyCounts(queries, {
        communityId: 'c',
        serviceId: 's',
        revision,
        change: { confirmedCount: revision },
      }),
  };
}

test('the next count is taken in, an old one is ignored, and a gap is read again', async () => {
  const { reads, shown, hear } = watchList();
  hear(4);
  hear(2);
  expect([shown(), reads.length]).toEqual([4, 0]);

  hear(6);
  expect([shown(), reads.length]).toEqual([4, 1]);
  reads[0]([at(6)]);
  await expect.poll(shown).toBe(6);
});

test('changes during a read bring one more read, however many they are', async () => {
  const { queries, reads, shown } = watchList();
  const changes = Array.from({ length: 10 }, () =>
    refetchInBackground(queries, createServiceQueryFilter('c')),
  );
  reads[0]([at(4)]);
  await expect.poll(() => reads.length).toBe(2);
  reads[1]([at(13)]);
  await Promise.all(changes);
  expect([shown(), reads.length]).toEqual([13, 2]);
});

test("a count updates a member's service detail without invalidating it", () => {
  const { queries, hear } = watchList();
  queries.setQueryData(detailKey('s'), at(3));
  hear(4);
  expect(queries.getQueryState(detailKey('s'))).toMatchObject({
    data: at(4),
    isInvalidated: false,
  });
});

test("a count invalidates an official's attendee list", () => {
  const { queries, hear } = watchList();
  queries.setQueryData(detailKey('s'), { ...at(3), attendees: [] });
  hear(4);
  expect(queries.getQueryState(detailKey('s')).isInvalidated).toBe(true);
});
