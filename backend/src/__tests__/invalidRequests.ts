const JSON_TYPE = 'application/json';

const BAD_TEXT = [
  '',
  'a\0b',
  '\ud800',
  'x'.repeat(3000),
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2099-12-31',
  '2027-02-30T25:61:00Z',
  '9'.repeat(30),
  '2147483648',
  '-1',
  '1.5',
  'constructor',
  '00000000-0000-4000-8000-000000000000',
];
const BAD_VALUES = [...BAD_TEXT, null, true, 1e308, 2 ** 31, -1, 0.5, [], [[]], {}];
/** The parameters that management pages parse with `visit.query`, outside their route schema. */
const PAGE_QUERY_NAMES = [
  'date',
  'forPost',
  'page',
  'part',
  'personId',
  'pledgeId',
  'search',
  'sheet',
  'show',
  'titleRow',
  'topic',
  'view',
  'year',
];

const BROKEN_BODIES = {
  'cut JSON': '{"a":',
  'deep nesting': '['.repeat(40_000) + ']'.repeat(40_000),
  'an oversized body': JSON.stringify({ a: 'x'.repeat(120_000) }),
};

const show = (value) => JSON.stringify(value).slice(0, 40);

/** Copies of a JSON value with one place in it mutated. */
function* mutateJson(value, moreNames = []) {
  for (const bad of BAD_VALUES) yield [` = ${show(bad)}`, bad];
  if (typeof value !== 'object' || value === null) return;
  for (const name of new Set([...Object.keys(value), ...moreNames])) {
    for (const [how, bad] of mutateJson(value[name]))
      yield [`.${name}${how}`, Object.assign(structuredClone(value), { [name]: bad })];
  }
}

/** Copies of a form or a query with one field mutated, or sent twice. */
function* mutateFields(Kind, entries, moreNames = []) {
  for (const name of new Set([...entries.map(([field]) => field), ...moreNames])) {
    for (const values of [[], ['1', '2'], ...BAD_TEXT.map((bad) => [bad])]) {
      const fields = new Kind();
      for (const [field, value] of entries) if (field !== name) fields.append(field, value);
      for (const value of values) fields.append(name, value);
      yield [`${name} = ${show(values)}`, fields];
    }
  }
}

/** Every mutation of one part of a valid request. */
export function* generateInvalidRequests(pattern, { path, body, form }, schema) {
  const validRequest = body
    ? { body: JSON.stringify(body), type: JSON_TYPE }
    : { body: form && (form instanceof FormData ? form : new URLSearchParams(form)) };
  const { pathname, searchParams, search } = new URL(path, 'http://localhost');

  for (const [place, segment] of pattern.split('/').entries()) {
    if (!segment.startsWith(':')) continue;
    for (const bad of [
      '%ff',
      ...BAD_TEXT.filter(Boolean).map((text) => encodeURIComponent(text.toWellFormed())),
    ]) {
      yield {
        ...validRequest,
        how: `${segment} = ${show(bad)}`,
        path: pathname.split('/').with(place, bad).join('/') + search,
      };
    }
  }

  const declared = Object.keys(schema?.querystring?.shape ?? {});
  const queryNames =
    pattern.startsWith('/manage') && !form ? [...declared, ...PAGE_QUERY_NAMES] : declared;
  for (const [how, query] of mutateFields(URLSearchParams, [...searchParams], queryNames))
    yield { ...validRequest, how: `?${how}`, path: `${pathname}?${query}` };

  if (validRequest.body instanceof URLSearchParams) {
    const oversizedForm = new URLSearchParams([...validRequest.body, ['a', 'x'.repeat(120_000)]]);
    yield { how: 'an oversized form', path, body: oversizedForm, mustBeRefused: true };
  }
  if (form) {
    for (const [how, fields] of mutateFields(validRequest.body.constructor, [...validRequest.body]))
      yield { how, path, body: fields };
  }
  if (body) {
    for (const [how, broken] of Object.entries(BROKEN_BODIES))
      yield { ...validRequest, how, path, body: broken, mustBeRefused: true };
    for (const [how, bad] of mutateJson(body, Object.keys(schema?.body?.shape ?? {})))
      yield { ...validRequest, how: `body${how}`, path, body: JSON.stringify(bad) };
  }
}
