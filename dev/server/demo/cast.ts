import { hash } from 'node:crypto';
import type { Role } from '@asara/contract/rules/roles';

/** The same id at every start, so the demo finds its own rows and leaves the others alone. */
export function demoId(...name: (string | number)[]): string {
  return hash('md5', name.join(' ')).replace(
    /(.{8})(.{4}).(.{3}).(.{3})(.{12})/,
    '$1-$2-4$3-8$4-$5',
  );
}

export const COMMUNITIES = {
  paris: {
    id: demoId('paris'),
    name: 'Beth Shalom',
    city: 'Paris',
    timezone: 'Europe/Paris',
    latitude: 48.8566,
    longitude: 2.3522,
  },
  marseille: {
    id: demoId('marseille'),
    name: 'Ohel Sarah',
    city: 'Marseille',
    timezone: 'Europe/Paris',
    latitude: 43.2965,
    longitude: 5.3698,
  },
  antwerp: {
    id: demoId('antwerp'),
    name: 'Etz Haim',
    city: 'Antwerp',
    timezone: 'Europe/Brussels',
    latitude: null,
    longitude: null,
  },
};
export type Place = keyof typeof COMMUNITIES;
export const PLACES = Object.keys(COMMUNITIES) as Place[];

interface TestLogin {
  name: string;
  email: string;
  about: string;
  roles: Partial<Record<Place, Role[]>>;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    name: 'David Lévy',
    email: 'member@example.org',
    about: 'Member in Paris and Antwerp, donor in Marseille',
    roles: { paris: ['donor', 'member'], marseille: ['donor'], antwerp: ['member'] },
  },
  {
    name: 'Samuel Attias',
    email: 'official@example.org',
    about: 'Official in Paris, member in Marseille',
    roles: { paris: ['member', 'official'], marseille: ['member'] },
  },
  {
    name: 'Raphaël Benichou',
    email: 'admin@example.org',
    about: 'Admin in Paris and Antwerp, donor in Marseille',
    roles: { paris: ['member', 'admin'], marseille: ['donor'], antwerp: ['member', 'admin'] },
  },
  {
    name: 'Esther Malka',
    email: 'donor@example.org',
    about: 'Donor in Paris only',
    roles: { paris: ['donor'] },
  },
];

const FIRST_NAMES =
  'Aaron Élie Michaël Joseph Daniel Gabriel Simon Isaac Nathan Albert Maurice Benjamin Ariel Jacob Lucien Meyer Ruben'.split(
    ' ',
  );
const LAST_NAMES =
  'Benhamou Cohen Touati Amar Sebbag Weill Dahan Azoulay Klein Zerbib Marciano Bloch Ohayon Guedj Perez Elbaz Fitoussi Halimi Lévi'.split(
    ' ',
  );
const ROSTER_SIZES: Record<Place, number> = { paris: 42, marseille: 26, antwerp: 18 };

/** A community's people other than the test logins. Every seventh has no email. */
export function congregationOf(place: Place) {
  return Array.from({ length: ROSTER_SIZES[place] }, (_, index) => {
    const serial = PLACES.indexOf(place) * 50 + index;
    const name = `${FIRST_NAMES[serial % FIRST_NAMES.length]} ${LAST_NAMES[serial % LAST_NAMES.length]}`;
    const mailbox = name
      .normalize('NFD')
      .toLowerCase()
      .replace(' ', '.')
      .replace(/[^a-z.]/g, '');
    return {
      id: demoId(place, index),
      name,
      email: index % 7 === 6 ? null : `${mailbox}@example.org`,
    };
  });
}
