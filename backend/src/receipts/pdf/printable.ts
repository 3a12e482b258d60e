/** The letters and signs that the receipt's typeface, Heebo, has. A test holds this to the font. */
const NOT_IN_FONT =
  /[^ -~\u00a0-\u00ac\u00ae-\u0107\u010a-\u0113\u0116-\u011b\u011e-\u0123\u0126\u0127\u012a\u012b\u012e-\u0133\u0136\u0137\u0139-\u013e\u0141-\u0148\u014a-\u014d\u0150-\u015b\u015e-\u0161\u0164\u0165\u016a-\u017f\u0218-\u021b\u05b0-\u05bc\u05be\u05bf\u05c1\u05c2\u05c7\u05d0-\u05ea\u05f0-\u05f4–—‘’‚“”„•…‹›₪€]/gu;

const plainer = (sign: string) =>
  sign
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}\p{So}\p{Sk}]/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[ʻʼʾʿ′]/g, '’')
    .replace(/\s/g, '\u00a0');

/** Swaps what the typeface lacks for its nearest sign: Ḥ for H, a thin space for a space. */
export const replaceUnsupportedGlyphs = (text: string) =>
  text.normalize('NFC').replace(NOT_IN_FONT, plainer);

/** False for other alphabets, such as Cyrillic, which would come out as noise. */
export const canPrint = (text: string) => replaceUnsupportedGlyphs(text).search(NOT_IN_FONT) < 0;
