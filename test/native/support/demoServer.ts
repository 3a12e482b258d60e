import { loadDemo } from '../../../dev/server/demo/loadDemo';
import { createTestClock } from '../../support/clock';
import { startTestServer } from '../../support/server';

// The server cannot load in Jest's React Native environment, so it has a process of its own.
const server = await startTestServer({ clock: createTestClock(new Date(), true) });
await loadDemo(server.context);
const { user, token, refreshToken } = await server.signIn('admin@example.org');
process.once('disconnect', () => server.stop().finally(() => process.exit()));
process.send({ url: server.url, user, tokens: { token, refreshToken } });
