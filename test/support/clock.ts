/** An ordinary Tuesday, 16:03 in Paris. */
export const TEST_START = '2027-01-12T15:03:00.000Z';

/** Stands still unless it is `ticking`, which browser tests need to keep pace with the page. */
export function createTestClock(start = TEST_START, ticking = false) {
  const elapsed = () => (ticking ? Math.round(performance.now()) : 0);
  let origin = new Date(start).getTime() - elapsed();
  return {
    now: () => new Date(origin + elapsed()),
    set(instant) {
      origin = new Date(instant).getTime() - elapsed();
    },
    advance(milliseconds) {
      origin += milliseconds;
    },
  };
}
