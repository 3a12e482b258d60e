import { dayKindOf, eveningOf, festivalsOf, isRestDay } from '@asara/contract/rules/festivals';
import { hebrewDateOf } from '@asara/contract/rules/hebrewDate';
import { PORTIONS } from '@asara/contract/rules/portions';
import { shiftDate } from '@asara/contract/rules/time';
import { DateTime, JewishCalendar } from 'kosher-zmanim';
import { expect, test } from 'vitest';
import { portionsReadOn } from '../kosherZmanim';

const MONTHS_FROM_NISAN =
  'nisan iyar sivan tammuz av elul tishrei cheshvan kislev tevet shevat adar adarII'.split(' ');

const OUR_NAMES = new Map(
  Object.entries({
    ROSH_HASHANA: 'roshHashanah',
    FAST_OF_GEDALYAH: 'fastOfGedaliah',
    YOM_KIPPUR: 'yomKippur',
    SUCCOS: 'sukkot',
    CHOL_HAMOED_SUCCOS: 'cholHamoedSukkot',
    HOSHANA_RABBA: 'hoshanaRabbah',
    SHEMINI_ATZERES: 'sheminiAtzeret',
    SIMCHAS_TORAH: 'simchatTorah',
    CHANUKAH: 'chanukah',
    TENTH_OF_TEVES: 'fastOfTevet',
    TU_BESHVAT: 'tuBishvat',
    PURIM_KATAN: 'purimKatan',
    FAST_OF_ESTHER: 'fastOfEsther',
    PURIM: 'purim',
    SHUSHAN_PURIM: 'shushanPurim',
    PESACH: 'pesach',
    CHOL_HAMOED_PESACH: 'cholHamoedPesach',
    YOM_HASHOAH: 'yomHashoah',
    YOM_HAZIKARON: 'yomHazikaron',
    YOM_HAATZMAUT: 'yomHaatzmaut',
    PESACH_SHENI: 'pesachSheni',
    LAG_BAOMER: 'lagBaomer',
    YOM_YERUSHALAYIM: 'yomYerushalayim',
    SHAVUOS: 'shavuot',
    SEVENTEEN_OF_TAMMUZ: 'fastOfTammuz',
    TISHA_BEAV: 'tishaBeAv',
    TU_BEAV: 'tuBeAv',
  }).map(([theirs, ours]) => [JewishCalendar[theirs], ours]),
);

function byLibrary(date, inIsrael) {
  const day = new JewishCalendar(DateTime.fromMillis(Date.parse(date), { zone: 'utc' }));
  day.setInIsrael(inIsrael);
  day.setUseModernHolidays(true);
  const month = MONTHS_FROM_NISAN[day.getJewishMonth() - 1];
  const festival = OUR_NAMES.get(day.getYomTovIndex());
  return {
    year: day.getJewishYear(),
    month: month === 'adar' && day.isJewishLeapYear() ? 'adarI' : month,
    day: day.getJewishDayOfMonth(),
    festivals: [
      festival,
      inIsrael && festival === 'sheminiAtzeret' && 'simchatTorah',
      day.isRoshChodesh() && 'roshChodesh',
    ].filter(Boolean),
    rests: day.isAssurBemelacha(),
    isCholHamoed: day.isCholHamoed() && !day.isAssurBemelacha(),
    hasCandles: day.hasCandleLighting(),
  };
}

const byArithmetic = (date, inIsrael) => ({
  ...hebrewDateOf(date),
  festivals: festivalsOf(date, inIsrael),
  rests: isRestDay(date, inIsrael),
  isCholHamoed: dayKindOf(date, inIsrael) === 'cholHamoed',
  hasCandles: eveningOf(date, inIsrael).startsWith('candles'),
});

test.each([false, true])(
  'every day of the century agrees with kosher-zmanim (in Israel: %s)',
  (inIsrael) => {
    const differences = [];
    for (let date = '2000-01-01'; date < '2100'; date = shiftDate(date, 1)) {
      const [ours, theirs] = [byArithmetic(date, inIsrael), byLibrary(date, inIsrael)];
      if (JSON.stringify(ours) !== JSON.stringify(theirs)) differences.push({ date, ours, theirs });
    }
    expect(differences.slice(0, 3)).toEqual([]);
  },
);

test.each([false, true])(
  'the portions go round in order for a century (in Israel: %s)',
  (inIsrael) => {
    const read = [];
    for (let shabbat = '2000-10-28'; shabbat < '2100'; shabbat = shiftDate(shabbat, 7)) {
      read.push(...portionsReadOn(shabbat, inIsrael));
    }
    expect(read.length).toBeGreaterThan(99 * PORTIONS.length);
    expect(read).toEqual(read.map((_, index) => PORTIONS[index % PORTIONS.length]));
  },
);
