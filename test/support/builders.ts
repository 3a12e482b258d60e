import { openSession } from '@asara/backend/accounts/sessions';
import { userForVerifiedAddress } from '@asara/backend/accounts/signIn';
import { readUser } from '@asara/backend/accounts/users';
import { communities, people } from '@asara/backend/communities/tables';
import { lockService, recount } from '@asara/backend/minyan/count';
import { attendance, services } from '@asara/backend/minyan/tables';
import { MINUTE } from '@asara/contract/rules/time';
import { createClient } from './client';

const PARIS = {
  name: 'Beth Shalom',
  city: 'Paris',
  timezone: 'Europe/Paris',
  latitude: 48.8566,
  longitude: 2.3522,
  language: 'en',
};

/** Sets the scene for a test, straight in the database. */
export function createBuilders({ db, transaction, clock }, url) {
  let serial = 0;
  // Rows are ordered by age, and the clock may stand still.
  const createdAt = () => new Date(Date.UTC(2026, 0) + ++serial);
  const insert = async (table, values) =>
    (
      await db
        .insert(table)
        .values({ createdAt: createdAt(), ...values })
        .returning()
    )[0];

  const addCommunity = (fields = {}) => insert(communities, { ...PARIS, ...fields });

  function addPerson(community, fields = {}) {
    const person = {
      name: `Person ${serial}`,
      email: `person${serial}@example.org`,
      roles: ['member'],
      ...fields,
    };
    return insert(people, { communityId: community.id, signsIn: person.email !== null, ...person });
  }

  /** A new sign-in that skips the mail: an API client, with its `token`, `refreshToken` and `user`. */
  const signIn = (email) =>
    transaction(async (tx) => {
      const userId = await userForVerifiedAddress(tx, email, 'en', clock.now());
      const tokens = await openSession(tx, userId, clock.now());
      return {
        ...createClient(url, tokens.token),
        ...tokens,
        email,
        user: await readUser(tx, userId),
      };
    });

  /** A person who is on the roster and signed in. */
  async function addUser(community, fields = {}) {
    const person = await addPerson(community, fields);
    return { ...(await signIn(person.email)), person };
  }

  /** Mincha in 42 minutes, unless told otherwise. Those who have `confirmed` are new people. */
  async function addService(community, { confirmed = 0, inMinutes = 42, ...fields } = {}) {
    const now = clock.now();
    const startsAt = new Date((Math.floor(now.getTime() / MINUTE) + inMinutes) * MINUTE);
    const { id } = await insert(services, {
      communityId: community.id,
      type: 'mincha',
      location: 'Main hall',
      startsAt,
      ...fields,
    });
    for (let count = 0; count < confirmed; count++) {
      const person = await addPerson(community);
      await db
        .insert(attendance)
        .values({ serviceId: id, personId: person.id, state: 'confirmed', tappedAt: now });
    }
    return transaction(async (tx) => recount(tx, await lockService(tx, id, now), now));
  }

  return { addCommunity, addPerson, addUser, addService, signIn };
}
