import { systemClock } from '@asara/backend/context';
import { startServerProcess } from '../support/serverProcess';
import { test as serverTest } from '../support/serverTest';

/** The test's own server only sets the scene. `startRelease` runs the built one in a process. */
export const test = serverTest.extend({
  serverOptions: { jobs: false, clock: systemClock },
  startRelease: async ({ server }, provide) => {
    const started = [];
    await provide(async (settings = {}) => {
      const release = await startServerProcess({
        DATABASE_URL: server.databaseUrl,
        SMTP_URL: server.mail.url,
        ...settings,
      });
      started.push(release);
      return release;
    });
    await Promise.all(started.map((release) => release.stop('SIGKILL')));
  },
});
