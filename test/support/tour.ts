import { readdirSync, readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { loadDemo } from '../../dev/server/demo/loadDemo';

const toursDirectory = new URL('../tours/', import.meta.url);

/**
 * A tour walks through one area of the demo and calls `see(page, name)` at each screen. The
 * screenshots and the checks that hold for every screen all follow the same tours.
 */
export const TOUR_NAMES = readdirSync(toursDirectory).map((file) => file.replace('.ts', ''));

function wordsIn(language) {
  const directory = new URL(`../../constants/locales/${language}/`, import.meta.url);
  const files = readdirSync(directory).filter((file) => file.endsWith('.json'));
  const translation = Object.fromEntries(
    files.map((file) => [
      file.replace('.json', ''),
      JSON.parse(readFileSync(new URL(file, directory), 'utf8')),
    ]),
  );
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}

export async function takeTour(name, { server, phone, language, see }) {
  const { runTour } = await import(new URL(`${name}.ts`, toursDirectory).href);
  await loadDemo(server.context);
  await runTour({ server, phone, language, see, t: await wordsIn(language) });
}
