import { loadPdfLibrary } from '@asara/backend/pages/pdf';
import { eurosInFrenchWords } from '@asara/backend/receipts/pdf/amountInWords';
import { sharedPdfWorker } from '@asara/backend/receipts/pdf/pdfWorker';
import { canPrint, replaceUnsupportedGlyphs } from '@asara/backend/receipts/pdf/printable';
import { writeSheet } from '@asara/backend/receipts/pdf/sheet';
import { expect, test } from 'vitest';
import { PARIS_ISSUER } from '@/dev/server/demo/receipts';
import { ADDRESS, pagesOf } from '@/test/support/receipts';

const GIFT = { amountCents: 1071_07, receivedOn: '2026-03-01', means: 'cheque' };

async function draw({ issuer = {}, receipt = {}, lines = [GIFT] } = {}) {
  const sheet = writeSheet({
    issuer: { ...PARIS_ISSUER, ...issuer },
    receipt: {
      name: 'Élie Lévy-Cœur',
      ...ADDRESS,
      year: 2026,
      serial: 42,
      language: 'fr',
      totalCents: 1071_07,
      replaces: [],
      issuedOn: '2027-01-12',
      ...receipt,
    },
    lines,
  });
  return pagesOf((await sharedPdfWorker.run('draw', [sheet]))[0]);
}

test.for([
  [180_00, 'cent quatre-vingts euros'],
  [200_00, 'deux cents euros'],
  [1071_07, 'mille soixante et onze euros et sept centimes'],
  [1_10, 'un euro et dix centimes'],
  [1_000_000_00, 'un million d’euros'],
])('%i cents are "%s"', ([cents, words]) => {
  expect(eurosInFrenchWords(cents)).toBe(words);
});

test('a French receipt carries all that it must, on one page', async () => {
  const pages = await draw({ issuer: { wealthTax: true } });
  expect(pages).toHaveLength(1);
  for (const mention of [
    'N° 2026-0042',
    'Association Beth Shalom 18 rue des Tilleuls, 75019 Paris',
    'Numéro RNA W000000018',
    PARIS_ISSUER.purpose,
    'Association cultuelle',
    'Élie Lévy-Cœur 4 rue des Rosiers 75004 Paris',
    '1 071,07 €',
    'mille soixante et onze euros et sept centimes',
    'Date du don 1er mars 2026',
    'Don manuel',
    'Numéraire',
    'Mode de versement Chèque',
    'prévue aux articles 200 et 978 du code général des impôts',
    'Fait à Paris, le 12 janvier 2027 Raphaël Benichou Trésorier',
  ])
    expect(pages[0]).toContain(mention);
});

test('a statement cites no law, and lists every gift of a daily giver', async () => {
  const lines = Array(365).fill({ ...GIFT, amountCents: 1_00 });
  const text = (
    await draw({ issuer: { form: 'statement' }, receipt: { language: 'en' }, lines })
  ).join();
  expect(text).toContain('Donations received in 2026 €1,071.07');
  expect(text).not.toMatch(/article|impôt|tax/i);
  expect(text.match(/€1\.00/g)).toHaveLength(365);
});

test('a Hebrew name and a long address leave the signature on the first page', async () => {
  const street =
    'Résidence Les Jardins de l’Étoile, bâtiment C, escalier 4, appartement 1207, 1285 avenue du Maréchal de Lattre de Tassigny';
  const [page] = await draw({ receipt: { name: 'חיים בן אברהם', street, country: 'France' } });
  for (const mention of ['חיים בן אברהם', street, 'Trésorier']) expect(page).toContain(mention);
});

test('an accented letter on one receipt does not cost a later one its plain letter', async () => {
  await draw({ receipt: { name: 'Żywy Ŵyn Ķivi Ÿu' } });
  expect((await draw({ receipt: { name: 'Zoe Weill Klein Yadin' } }))[0]).toContain(
    'Zoe Weill Klein Yadin',
  );
});

test('the press starts again after its process has died', async () => {
  await expect(sharedPdfWorker.run('draw', [{}])).rejects.toThrow('The PDF process ended');
  expect(await draw()).toHaveLength(1);
});

test('whatever is called printable is in the typeface', async () => {
  const font = (await loadPdfLibrary()).Font.getFont({ fontFamily: 'Heebo', fontWeight: 400 });
  await font.load();
  const signs = Array.from({ length: 0xffff }, (_, code) => String.fromCharCode(code));
  const printed = [...signs.filter(canPrint).map(replaceUnsupportedGlyphs).join('')];

  expect(printed.filter((sign) => !font.data.hasGlyphForCodePoint(sign.codePointAt(0)))).toEqual(
    [],
  );
  expect(replaceUnsupportedGlyphs('Ḥai\u0308m Ben\u2011Ami\u200f')).toBe('Haïm Ben-Ami');
  expect(canPrint('Хаим')).toBe(false);
});
