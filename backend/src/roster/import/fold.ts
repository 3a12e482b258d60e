/** For comparing what people type: lower-case words, with no accents or punctuation. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** Looks a word up, however it is written, in lists such as `{ yes: 'yes, oui' }`. */
export function vocabulary<Meaning extends string>(lists: Record<Meaning, string>) {
  const keyOf = (word: string) => fold(word).replaceAll(' ', '');
  const meanings = new Map(
    (Object.keys(lists) as Meaning[]).flatMap((meaning) =>
      lists[meaning].split(',').map((word) => [keyOf(word), meaning] as const),
    ),
  );
  return (word: string) => meanings.get(keyOf(word));
}
