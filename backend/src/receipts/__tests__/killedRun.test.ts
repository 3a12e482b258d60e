import { expect, onTestFinished } from 'vitest';
import { createTestClock } from '@/test/support/clock';
import { startServerProcess } from '@/test/support/serverProcess';
import { test as base } from './receiptsTest';

const test = base.extend({ serverOptions: { jobs: false, clock: createTestClock(new Date()) } });
const DONORS = 45;
const patiently = { timeout: 90_000, interval: 20 };

test(
  'two built servers finish the run of one that was killed',
  { timeout: 180_000 },
  async ({ server, books }) => {
    async function start() {
      const started = await startServerProcess({
        DATABASE_URL: server.databaseUrl,
        SMTP_URL: server.mail.url,
      });
      onTestFinished(() => started.stop('SIGKILL'));
      return started;
    }
    const files = () => server.rows('select receipt_id, md5(pdf) from receipt_files');
    await books.addDonors(DONORS);
    await books.issue();

    const first = await start();
    await expect.poll(files, patiently).not.toEqual([]);
    await first.stop('SIGKILL');
    const madeBefore = await files();
    expect(madeBefore.length).toBeLessThan(DONORS);

    const others = [await start(), await start()];
    await expect
      .poll(() => new Set(server.mail.messages.map(({ to }) => to)).size, patiently)
      .toBe(DONORS);
    expect(await files()).toEqual(expect.arrayContaining(madeBefore));
    expect(await server.rows('select from notices')).toHaveLength(DONORS);
    expect(await Promise.all(others.map((other) => other.stop()))).toEqual([0, 0]);
  },
);
