export const button = (scope, name) => scope.getByRole('button', { name });
export const chip = (page, name) => page.getByRole('radiogroup').getByRole('radio', { name });
export const sheet = (page) => page.getByRole('dialog');
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Text on the screen in front. Screens behind it stay mounted, hidden from screen readers. */
export const text = (page, content, options?) =>
  page.getByText(content, options).and(page.locator(':visible:not([aria-hidden="true"] *)'));

/** Moves the server's clock and the phones' together. */
export async function passTime(milliseconds, server, ...pages) {
  server.clock.advance(milliseconds);
  for (const page of pages) await page.clock.fastForward(milliseconds);
}

/** Airplane mode. The app's own files still load, as they do on a phone, so it can be restarted. */
export async function goOffline(page) {
  const appFiles = `${new URL(page.url()).origin}/**`;
  await page.context().route(appFiles, async (route) => {
    const file = await fetch(route.request().url());
    await route.fulfill({
      contentType: file.headers.get('content-type'),
      body: Buffer.from(await file.arrayBuffer()),
    });
  });
  // Chromium takes a page served this way for a public one, which must ask to reach loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

/** Holds the replies to matching requests, which the server has by then answered, until released. */
export async function holdReplies(page, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) =>
    Promise.all([route.fetch(), released])
      .then(([response]) => route.fulfill({ response }))
      // The app may have given up on the request by now.
      .catch(() => {}),
  );
  return release;
}

export async function askForCode(page, email) {
  await page.getByRole('textbox', { name: 'The email your community knows' }).fill(email);
  await button(page, 'Send me a code').click();
}

export const typeCode = (page, code) =>
  page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);

export async function enterByCode(page, server, email) {
  await askForCode(page, email);
  await typeCode(page, (await server.mail.take(email)).code);
}
