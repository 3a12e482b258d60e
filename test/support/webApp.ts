import serveStatic from '@fastify/static';
import Fastify from 'fastify';
import { WEB_EXPORT } from './exportWeb';

export async function serveWebApp() {
  const http = Fastify({ forceCloseConnections: true });
  await http.register(serveStatic, { root: WEB_EXPORT, maxAge: '1h' });
  http.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await http.listen({ host: '127.0.0.1', port: 0 }), stop: () => http.close() };
}

/**
 * A browser context is one person's phone. `as` signs it in without the mail. Its clock starts at
 * the server's, or at `time`, and runs on; `time: null` leaves it the real one.
 */
export async function openPhone(
  { browser, webApp, server },
  { as, path = '/', time = server.clock.now(), before, ...options } = {},
) {
  const signIn = as && (await server.signIn(as.email ?? as));
  const stored = signIn
    ? {
        settings: { user: signIn.user },
        'secure.tokens': { token: signIn.token, refreshToken: signIn.refreshToken },
      }
    : {};
  const localStorage = Object.entries(stored).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));

  const context = await browser.newContext({
    baseURL: webApp.url,
    storageState: { cookies: [], origins: [{ origin: webApp.url, localStorage }] },
    ...options,
  });
  await context.addInitScript((addresses) => (globalThis.asaraAddresses = addresses), {
    api: server.url,
    panel: server.panelUrl,
  });
  if (time) await context.clock.install({ time });
  const page = await context.newPage();
  await before?.(page);
  await page.goto(path);
  return page;
}
