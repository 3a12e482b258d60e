import { expect, test } from 'vitest';
import { en } from '../locales/en';
import { fr } from '../locales/fr';

const linesOf = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : linesOf(value, `${path}${key}.`),
  );

/** One language may spell a singular out, so `count` is left aside. */
const blanksIn = (line) => [...new Set(line.match(/{{(?!count}})\w+/g))].sort();
const shapeOf = (language) =>
  Object.fromEntries(linesOf(language).map(([key, line]) => [key, blanksIn(line)]));

test('every string is in both languages, with the same blanks', () => {
  expect(shapeOf(fr)).toEqual(shapeOf(en));
});

test('no string is empty', () => {
  expect([...linesOf(en), ...linesOf(fr)].filter(([, line]) => !line.trim())).toEqual([]);
});

test('French punctuation never starts a line by itself', () => {
  expect(linesOf(fr).filter(([, line]) => / [?!:;»]|« /.test(line))).toEqual([]);
});

test('no error code is worded by two features', () => {
  const codes = Object.values(en).flatMap((feature) => Object.keys(feature.errors ?? {}));
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
