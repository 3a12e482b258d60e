import { createRequire } from 'node:module';

const fontFile = (family: string, weight: string) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/${family.toLowerCase()}/${weight}/${family}_${weight}.ttf`,
  );

async function load() {
  const library = await import('@react-pdf/renderer');
  const weights = { Heebo: ['400Regular', '700Bold'], Sora: ['500Medium'] };
  for (const [family, names] of Object.entries(weights)) {
    const fonts = names.map((name) => ({
      src: fontFile(family, name),
      fontWeight: parseInt(name),
    }));
    library.Font.register({ family, fonts });
  }
  library.Font.registerHyphenationCallback((word) => [word]);
  return library;
}

let loading: ReturnType<typeof load> | undefined;

/** The PDF library, loaded when first needed. Heebo sets Latin and Hebrew; Sora has no Hebrew. */
export const loadPdfLibrary = () => (loading ??= load());
