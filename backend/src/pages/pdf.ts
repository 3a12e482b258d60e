import { createRequire } from 'node:module';

const LONGEST_WORD = 30;

const fontFile = (family: string, weight: string) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/${family.toLowerCase()}/${weight}/${family}_${weight}.ttf`,
  );

async function load() {
  const library = await import('@react-pdf/renderer');
  const weights = {
    Heebo: ['400Regular', '500Medium', '700Bold'],
    Sora: ['300Light', '500Medium'],
  };
  for (const [family, names] of Object.entries(weights)) {
    const fonts = names.map((name) => ({
      src: fontFile(family, name),
      fontWeight: parseInt(name),
    }));
    library.Font.register({ family, fonts });
  }
  // Names are never hyphenated, unless one word would run off its column.
  library.Font.registerHyphenationCallback(
    (word) => (word.length > LONGEST_WORD && word.match(/[^-]{1,12}-*|-+/g)) || [word],
  );
  return library;
}

let loading: ReturnType<typeof load> | undefined;

/** The PDF library, loaded when first needed. Heebo sets Latin and Hebrew; Sora has no Hebrew. */
export const loadPdfLibrary = () => (loading ??= load());
