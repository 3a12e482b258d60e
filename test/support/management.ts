import { authenticate } from '@asara/backend/accounts/sessions';
import { managementPasses } from '@asara/backend/manage/tables';
import { plainHash, randomSecret } from '@asara/backend/secrets';

/** A valid body for POST /community. */
export const PARIS_SETTINGS = {
  name: 'Beth Shalom',
  city: 'Paris',
  language: 'en',
  timezone: 'Europe/Paris',
  latitude: '48.8566',
  longitude: '2.3522',
  tefillinDegrees: '11',
  candleLightingMinutes: '18',
};

/** The secret of a browser's pass for a signed-in user of any role, without the mail. */
async function passFor({ context }, user, language) {
  const { sessionId } = await authenticate(context, `Bearer ${user.token}`);
  const secret = randomSecret();
  await context.db.insert(managementPasses).values({
    secretHash: plainHash(secret),
    sessionId,
    language,
    kind: 'browser',
    expiresAt: new Date('2099-01-01'),
  });
  return secret;
}

const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#x27': "'" };

/** The words of a page's main part, with single plain spaces. */
const wordsOf = (html) =>
  (/<main.*<\/main>/s.exec(html)?.[0] ?? '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(\w+|#x27);/g, (_entity, name) => ENTITIES[name])
    .replace(/\s+/g, ' ');

/** A list stands for several fields of one name. */
const encodeForm = (form) =>
  form instanceof FormData
    ? form
    : new URLSearchParams(
        Object.entries(form).flatMap(([name, value]) => [value].flat().map((one) => [name, one])),
      );

/**
 * Calls a community's pages as a user's browser would, following redirects. A path that does not
 * start with /manage goes after /manage/:communityId. Gives `{ status, path, headers, bytes, html, text }`.
 */
export async function manageAs(server, community, user, language = 'en') {
  const cookies = { asara_pass: user ? await passFor(server, user, language) : '' };

  async function call(method, path, form?, headers?) {
    const address = path.startsWith('/manage') ? path : `/manage/${community.id}${path}`;
    const response = await fetch(server.url + address, {
      method,
      redirect: 'manual',
      body: form && encodeForm(form),
      headers: {
        cookie: Object.entries(cookies)
          .map((pair) => pair.join('='))
          .join('; '),
        ...(form && { origin: server.url }),
        ...headers,
      },
    });
    for (const line of response.headers.getSetCookie()) {
      const [name, value] = line.split(';')[0].split('=');
      cookies[name] = value;
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.status === 303) return call('GET', response.headers.get('location'));
    const html = bytes.toString();
    const { status } = response;
    return { status, path: address, headers: response.headers, bytes, html, text: wordsOf(html) };
  }
  return {
    get: (path, headers?) => call('GET', path, undefined, headers),
    post: (path, form = {}, headers?) => call('POST', path, form, headers),
  };
}

/**
 * A row of the role table for a page: `...pageRow('POST /people/:personId', ADMINS, request)`.
 * `request(scene)` may give `{ path, form }`. Both paths go after /manage/:communityId.
 */
export function pageRow(route, audience, request?) {
  const [method, pattern = ''] = route.split(' ');
  return {
    [`${method} /manage/:communityId${pattern}`]: {
      for: audience,
      async request(fixture) {
        const { path = pattern, form = {} } = (await request?.(fixture)) ?? {};
        return {
          path: `/manage/${fixture.community.id}${path}`,
          form: method === 'POST' ? encodeForm(form) : undefined,
          headers: await browserHeaders(fixture),
        };
      },
    },
  };
}

export const browserHeaders = async ({ server, caller }) => ({
  origin: server.url,
  ...(caller.token && { cookie: `asara_pass=${await passFor(server, caller, 'en')}` }),
});

/** Takes a Playwright page to a path such as `/manage/ID/people`, signed in by that address. */
export async function browseAs(page, server, email, path, language = 'en') {
  const value = await passFor(server, await server.signIn(email), language);
  const domain = new URL(server.url).hostname;
  await page.context().addCookies([{ name: 'asara_pass', value, domain, path: '/manage' }]);
  await page.goto(server.url + path);
  return page;
}

export function fileForm(content, name = 'people.csv') {
  const form = new FormData();
  form.set('file', new Blob([content]), name);
  return form;
}

/** What the "Confirm" button of an import's preview sends. */
export function confirmationOf({ html }) {
  const [, action, fingerprint] =
    /action="([^"]*)"[^>]*><input[^>]*"fingerprint" value="(\w+)"/.exec(html);
  return { path: action.replaceAll('&amp;', '&'), form: { fingerprint } };
}
