import { vocabulary } from './fold';
import { TOP_ROWS, type Cell, type SheetRow } from './sheet';
import type { ImportMessage } from './text';

const TITLES = {
  name: `name, full name, member name, contact name, display name, first and last name, nom, noms,
    nom complet, nom prénom, nom et prénom, noms et prénoms, prénom nom, prénom et nom, naam, שם, שם מלא`,
  firstName: `first name, first, given name, forename, prénom, prénoms, prénom adhérent,
    prénom de l'adhérent, prénom participant, prénom du membre, voornaam, שם פרטי`,
  lastName: `last name, last, surname, family name, nom de famille, nom adhérent, nom de l'adhérent,
    nom participant, nom du membre, achternaam, שם משפחה`,
  email: `email, emails, email address, email 1, email 1 value, primary email, mail, mél, courriel,
    adresse email, adresse mail, adresse courriel, adresse électronique, adresse de messagerie,
    email adhérent, email perso, email personnel, email principal, home email, personal email,
    אימייל, דוא"ל`,
  spareEmail:
    'work email, other email, email 2, email 2 value, email professionnel, email secondaire',
  phone: `phone, phone number, phone 1, phone 1 value, cell, cell phone, home phone, mobile,
    mobile phone, mobile number, téléphone, tél, numéro de téléphone, n° de téléphone, portable,
    tél portable, téléphone portable, téléphone mobile, tél fixe, téléphone fixe, gsm, telefoon, טלפון,
    phone 2, phone 2 value, work phone, n° tél, n° de tél, tél 1, tél 2, téléphone 1, téléphone 2, fixe,
    tél domicile, téléphone domicile, tél mobile, n° de portable, numéro de portable`,
  street: `address, address 1, address 2, address line 1, address line 2, address 1 street, street,
    street address, postal address, adresse, adresse 1, adresse 2, adresse postale,
    address 1 extended address, adresse complète, complément d'adresse, rue, adres, straat, כתובת`,
  postalCode:
    'postal code, postcode, zip, zip code, address 1 postal code, code postal, cp, npa, מיקוד',
  city: 'city, town, address 1 city, ville, commune, localité, gemeente, עיר',
  country: 'country, address 1 country, pays',
  roles: 'roles, role',
  countsTowardMinyan: 'counts toward the minyan, compte pour le minyan, minyan, minian',
  deceased: 'deceased, date of death, décédé, décédée, décès, date de décès',
  status: 'status, member status, statut, situation',
  payerFirstName: 'payer first name, prénom payeur',
  payerLastName: 'payer last name, nom payeur',
  payerEmail: 'payer email, email payeur',
  id: 'asara id, identifiant asara',
};

export type ColumnKind = keyof typeof TITLES;
export const COLUMN_KINDS = Object.keys(TITLES) as ColumnKind[];

/** The first phone or spare email that is filled in is taken, and the lines of a street are joined. */
const REPEATABLE: ColumnKind[] = ['phone', 'spareEmail', 'street', 'deceased', 'status'];
const NAMING: ColumnKind[] = ['name', 'firstName', 'lastName'];

export interface Layout {
  /** The number of the row that holds the titles, or 0 if none does. */
  titleRow: number;
  /** For each column. */
  kinds: (ColumnKind | undefined)[];
}

const kindOfTitle = vocabulary(TITLES);
const kindOf = (title: Cell) =>
  kindOfTitle(
    String(title)
      .slice(0, 100)
      .replace(/\(.*\)$/, ''),
  );

const countKinds = (cells: Cell[]) => new Set(cells.map(kindOf).filter(Boolean)).size;

/** The first of the best. */
export const findHighestScore = <Option>(options: Option[], score: (option: Option) => number) =>
  options.map((option) => ({ option, score: score(option) })).sort((a, b) => b.score - a.score)[0];

/** How much some rows look like the top of a list of people. */
export const titleScore = (rows: Cell[][]) =>
  findHighestScore(rows.slice(0, TOP_ROWS), countKinds)?.score ?? 0;

function findTitleRow(rows: SheetRow[]): number {
  const top = rows.slice(0, TOP_ROWS);
  const known = findHighestScore(top, ({ cells }) => countKinds(cells));
  if (known?.score) return known.option.number;
  const widest = findHighestScore(
    top,
    ({ cells }) => cells.filter((cell) => cell !== '').length,
  )?.option;
  return !widest || widest.cells.join().includes('@') ? 0 : widest.number;
}

export const titlesOf = (rows: SheetRow[], titleRow: number) =>
  rows.find(({ number }) => number === titleRow)?.cells.map(String) ?? [];

export const recogniseLayout = (rows: SheetRow[], titleRow = findTitleRow(rows)): Layout => ({
  titleRow,
  kinds: titlesOf(rows, titleRow).map(kindOf),
});

export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

export const columnsOf = ({ kinds }: Layout, kind: ColumnKind) =>
  [...kinds.keys()].filter((index) => kinds[index] === kind);

export function faultOfLayout(layout: Layout): ImportMessage | undefined {
  if (!NAMING.some((kind) => layout.kinds.includes(kind))) return (text) => text.noNameColumn;
  const twice = COLUMN_KINDS.find(
    (kind) => !REPEATABLE.includes(kind) && columnsOf(layout, kind).length > 1,
  );
  return (
    twice &&
    ((text) =>
      text.twoColumns(columnsOf(layout, twice).map(columnLetter).join(', '), text.kinds[twice]))
  );
}
