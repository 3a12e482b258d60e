import { readFileSync } from 'node:fs';
import { boxDays } from '@asara/contract/rules/streak';
import { weekdayOf } from '@asara/contract/rules/time';
import { widgetDayOn } from '@asara/contract/rules/widget';
import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { en } from '@/constants/locales/en';
import { fr } from '@/constants/locales/fr';
import { widgetContent } from '../widgetContent';

const FRIDAY = '2027-01-15';

async function contentOf({ language = 'en', isRestDay = () => false } = {}) {
  const resources = { en: { translation: en }, fr: { translation: fr } };
  const t = await createInstance().init({ lng: language, resources });
  return widgetContent(boxDays(['2027-01-14', FRIDAY], isRestDay), FRIDAY, t, language);
}
const streaks = ({ days }) => days.slice(0, 5).map(({ streak }) => streak);
const marks = (day) => day.week.map(({ mark }) => mark).join(' ');

test('the streak stands through the next day, and is 0 after it', async () => {
  expect(streaks(await contentOf())).toEqual([2, 2, 2, 0, 0]);
});

test('a rest day carries the streak into a new, empty week', async () => {
  const content = await contentOf({ isRestDay: (date) => weekdayOf(date) === 6 });
  expect(streaks(content)).toEqual([2, 2, 2, 2, 0]);
  expect(marks(widgetDayOn(content, '2027-01-16'))).toBe(
    'missed missed missed missed coin coin rest',
  );
  expect(marks(widgetDayOn(content, '2027-01-17'))).toBe('open ahead ahead ahead ahead ahead rest');
});

test('it runs from yesterday to four weeks ahead', async () => {
  const { days } = await contentOf();
  expect([days[0].date, days.at(-1).date, days.length]).toEqual(['2027-01-14', '2027-02-12', 30]);
});

test('French has its own letters, and counts zero as singular', async () => {
  const content = await contentOf({ language: 'fr' });
  const today = widgetDayOn(content, FRIDAY);
  expect(today.week.map(({ letter }) => letter).join('')).toBe('DLMMJVS');
  expect(today.caption).toBe('jours de suite');
  expect(content.days.at(-1).caption).toBe('jour de suite');
});

test('it holds exactly the fields that the Swift decodes, so no name and no amount', async () => {
  const swift = readFileSync('targets/widget/WidgetContent.swift', 'utf8');
  const declared = [...swift.matchAll(/^ {2}let (\w+): (\[|\w+)/gm)].map(([, name, type]) => [
    name,
    type,
  ]);
  const SWIFT_TYPES = { string: 'String', number: 'Int', boolean: 'Bool', object: '[' };

  const content = await contentOf();
  const written = [content, content.days[0], content.days[0].week[0]].flatMap(Object.entries);
  expect(written.map(([name, value]) => [name, SWIFT_TYPES[typeof value]])).toEqual(declared);
});
