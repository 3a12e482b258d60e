import { addresses, users } from '@asara/backend/accounts/tables';
import { communities, people } from '@asara/backend/communities/tables';
import type { Context } from '@asara/backend/context';
import type { Role } from '@asara/contract/rules/roles';
import { DAY } from '@asara/contract/rules/time';
import { COMMUNITIES, congregationOf, demoId, PLACES, TEST_LOGINS, type Place } from './cast';

const NEIGHBOURHOODS: Record<Place, { street: string; postalCode: string }> = {
  paris: { street: 'rue des Tilleuls', postalCode: '75019' },
  marseille: { street: 'boulevard des Oliviers', postalCode: '13008' },
  antwerp: { street: 'Lindenlei', postalCode: '2018' },
};
const FIRST_ROLES: Role[][] = [
  ['member', 'admin'],
  ['member', 'official'],
];

function rosterOf(place: Place) {
  const logins = TEST_LOGINS.flatMap(({ name, email, roles }) =>
    roles[place] ? [{ id: demoId(place, email), name, email, roles: roles[place] }] : [],
  );
  const others = congregationOf(place).map((person, index) => ({
    ...person,
    roles: FIRST_ROLES[index] ?? (['member'] satisfies Role[]),
  }));
  const { street, postalCode } = NEIGHBOURHOODS[place];
  return [...logins, ...others].map((person, index) => ({
    ...person,
    communityId: COMMUNITIES[place].id,
    signsIn: person.email !== null,
    ...(index % 9 !== 8 && {
      street: `${index * 3 + 2} ${street}`,
      postalCode,
      city: COMMUNITIES[place].city,
    }),
  }));
}

/** Says whether the demo is new to this database. */
export function addRosters({ transaction, clock }: Context): Promise<boolean> {
  const daysAgo = (days: number) => new Date(clock.now().getTime() - days * DAY);
  return transaction(async (tx) => {
    for (const [index, place] of PLACES.entries()) {
      const createdAt = daysAgo(700 - index);
      const added = await tx
        .insert(communities)
        .values({ ...COMMUNITIES[place], createdAt })
        .onConflictDoNothing();
      if (!added.rowCount) return false;
      await tx.insert(people).values(rosterOf(place).map((person) => ({ ...person, createdAt })));
    }
    for (const { name, email } of TEST_LOGINS) {
      await tx
        .insert(users)
        .values({ id: demoId(email), displayName: name, language: 'en', createdAt: daysAgo(400) });
      await tx.insert(addresses).values({ email, userId: demoId(email), verifiedAt: daysAgo(400) });
    }
    return true;
  });
}
