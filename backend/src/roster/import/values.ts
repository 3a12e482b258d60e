import type { Role } from '@asara/contract/rules/roles';
import { isEmail } from '@asara/contract/rules/signIn';
import { fold, vocabulary } from './fold';

const wordMeaning = vocabulary({
  yes: 'yes, y, true, 1, x, oui, o, vrai',
  no: 'no, n, false, 0, non, faux, 0000-00-00, alive, living, vivant, vivante',
});

export function readYesOrNo(cell: string): boolean | undefined {
  const meaning = wordMeaning(cell);
  return meaning && meaning === 'yes';
}

const PLACEHOLDER =
  /^([-–—_./?]+|#?n\/a|n\.?c\.|null|none|n[ée]ant|aucune?|inconnue?|unknown|#(ref|value|valeur)!|pas d.{1,4}mail|(sans|no) (e-?)?mail)$/i;

/** What people write in a cell to say that they have nothing to write in it. */
export const isPlaceholder = (cell: string) => PLACEHOLDER.test(cell);

/** U+FFFD, UTF-8 decoded as Windows-1252, or Mac Roman and DOS accents decoded as Windows-1252. */
const MISDECODED_TEXT = /\uFFFD|Ã[\u00a0-\u00bf‰]|\p{L}[‚ƒ„‡ˆ‰Š‹Ž™]\p{Ll}|(?<!\p{L})ƒ\p{L}/u;

export const isMisdecoded = (text: string) => MISDECODED_TEXT.test(text);

const DECEASED_STATUS = /^(decedee?( e)?|deceased|dcd)( (le|en|on|in))?[ \d]*$/;
/** z"l and a"h follow the name of someone who has died. */
const DECEASED_NAME =
  /(?<!\p{L})(zt?s?(["”“״]|['’]{1,2})l|a["”“]h|זצ?["״]ל|ע["״]ה|d[ée]c[ée]d[ée]e?|deceased)(?!\p{L})|†/iu;

export const isDeceasedStatus = (cell: string) => DECEASED_STATUS.test(fold(cell));
export const hasDeceasedMarker = (name: string) => DECEASED_NAME.test(name);

const KEEPS_CAPITALS = /^(I{2,3}|IV|SA|SAS|SARL|SCI|EURL|ASBL)$/;

const capitalise = (word: string) =>
  word.toLowerCase().replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase());

/** "noam arbel" and "Noam ARBEL" become "Noam Arbel". Mixed-case words are not changed. */
export function normalizeNameCase(name: string): string {
  if (!/^\p{L}[\p{L} .,'’&/()-]*$/u.test(name)) return name;
  if (name === name.toLowerCase()) return capitalise(name);
  return name.replace(/\S+/g, (word) =>
    word === word.toUpperCase() && !KEEPS_CAPITALS.test(word) ? capitalise(word) : word,
  );
}

/** The same for "Noam Arbel" and "ARBEL, Noam". */
export const wordsOfName = (name: string) => fold(name).split(' ').sort().join(' ');

/** The addresses in a cell, such as "Noam <noam@example.org>". None if any part is not one. */
export function readEmails(cell: string): string[] {
  const typed = cell.toLowerCase().replaceAll('mailto:', '');
  const parts =
    typed.match(/(?<=<)[^<>]*(?=>)/g) ?? typed.split(/ (?:\/|:::|ou|or) |[\s,;]+/).filter(Boolean);
  return parts.every(isEmail) ? parts.map((part) => part.trim()) : [];
}

const roleOfWord = vocabulary<Role>({
  donor: 'donor, donors, donateur, donateurs, donatrice',
  member: 'member, members, membre, membres, adhérent, adhérente, fidèle',
  official: 'official, responsable, gabbai, gabay',
  admin: 'admin, administrator, administrateur, administratrice',
});

export function readRoles(cell: string) {
  const words = cell
    .split(/[,;/|+&]| et | and /i)
    .map((word) => word.trim())
    .filter(Boolean);
  const roles: Role[] = [];
  const unknown: string[] = [];
  for (const word of words) {
    // "member admin" is two roles, but "ancien admin" is none.
    const named = word.split(' ').map(roleOfWord);
    if (named.every((role) => role !== undefined)) roles.push(...named);
    else unknown.push(word);
  }
  return { roles, unknown };
}
