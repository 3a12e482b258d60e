import { can, ROLES, type Ability, type Role } from '@asara/contract/rules/roles';
import { and, eq } from 'drizzle-orm';
import { canSignIn, people, type PersonRow } from '../communities/tables';
import type { Db } from '../db/database';
import { RequestError } from '../requestError';
import { addresses } from './tables';

/** A user's membership of one community. */
export interface CallerMembership {
  communityId: string;
  /** The oldest of the user's roster rows there. The user answers and gives as this one. */
  personId: string;
  /** All of them, oldest first. There are several when two of the user's addresses are listed. */
  personIds: string[];
  roles: Role[];
  notify: boolean;
  countsTowardMinyan: boolean;
}

export interface Caller {
  userId: string;
  sessionId: string;
  memberships: CallerMembership[];
}

export const getPersonIds = (caller: Caller) =>
  caller.memberships.flatMap((membership) => membership.personIds);

/** Whoever runs a command on the server itself, and the server's own jobs. */
export const OPERATOR = 'operator';
export type Actor = Caller | typeof OPERATOR;

export const membershipColumns = {
  id: people.id,
  communityId: people.communityId,
  roles: people.roles,
  notify: people.notify,
  countsTowardMinyan: people.countsTowardMinyan,
};
export const personMatchesAddress = and(eq(people.email, addresses.email), canSignIn);
export const oldestRowFirst = [people.createdAt, people.id];

export function toMemberships(
  rowsOldestFirst: Pick<PersonRow, keyof typeof membershipColumns>[],
): CallerMembership[] {
  const memberships: CallerMembership[] = [];
  for (const { id, communityId, roles, notify, countsTowardMinyan } of rowsOldestFirst) {
    const membership = memberships.find((taken) => taken.communityId === communityId);
    if (membership) {
      membership.personIds.push(id);
      membership.roles = ROLES.filter(
        (role) => membership.roles.includes(role) || roles.includes(role),
      );
    } else {
      memberships.push({
        communityId,
        personId: id,
        personIds: [id],
        roles,
        notify,
        countsTowardMinyan,
      });
    }
  }
  return memberships;
}

export async function listUserMemberships(db: Db, userId: string): Promise<CallerMembership[]> {
  return toMemberships(
    await db
      .select(membershipColumns)
      .from(addresses)
      .innerJoin(people, personMatchesAddress)
      .where(eq(addresses.userId, userId))
      .orderBy(...oldestRowFirst),
  );
}

/** The caller's membership in a community, if it carries the ability. Refuses otherwise. */
export function requireMembership(
  caller: Caller,
  communityId: string,
  ability: Ability = 'takePart',
): CallerMembership {
  const membership = caller.memberships.find((candidate) => candidate.communityId === communityId);
  if (!membership)
    throw new RequestError(403, 'not_a_member', 'You do not belong to this community.');
  if (!can(membership.roles, ability)) {
    throw new RequestError(403, 'forbidden', 'Your role in this community does not allow this.');
  }
  return membership;
}

/** For operations that the operator may run too. The operator has no membership. */
export function authorize(
  actor: Actor,
  communityId: string,
  ability: Ability,
): CallerMembership | null {
  return actor === OPERATOR ? null : requireMembership(actor, communityId, ability);
}
