import { can, ROLES, type Ability, type Role } from '@asara/contract/rules/roles';
import { and, eq } from 'drizzle-orm';
import { opensBySignIn, people, type PersonRow } from '../communities/tables';
import type { Db } from '../db/database';
import { Refusal } from '../refusal';
import { addresses } from './tables';

/** A user's place in one community. */
export interface Seat {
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
  seats: Seat[];
}

/** Whoever runs a command on the server itself, and the server's own jobs. */
export const OPERATOR = 'operator';
export type Actor = Caller | typeof OPERATOR;

export const seatColumns = {
  id: people.id,
  communityId: people.communityId,
  roles: people.roles,
  notify: people.notify,
  countsTowardMinyan: people.countsTowardMinyan,
};
export const rowsOfAddress = and(eq(people.email, addresses.email), opensBySignIn);
export const oldestRowFirst = [people.createdAt, people.id];

export function toSeats(rowsOldestFirst: Pick<PersonRow, keyof typeof seatColumns>[]): Seat[] {
  const seats: Seat[] = [];
  for (const { id, communityId, roles, notify, countsTowardMinyan } of rowsOldestFirst) {
    const seat = seats.find((taken) => taken.communityId === communityId);
    if (seat) {
      seat.personIds.push(id);
      seat.roles = ROLES.filter((role) => seat.roles.includes(role) || roles.includes(role));
    } else {
      seats.push({ communityId, personId: id, personIds: [id], roles, notify, countsTowardMinyan });
    }
  }
  return seats;
}

export async function seatsOfUser(db: Db, userId: string): Promise<Seat[]> {
  return toSeats(
    await db
      .select(seatColumns)
      .from(addresses)
      .innerJoin(people, rowsOfAddress)
      .where(eq(addresses.userId, userId))
      .orderBy(...oldestRowFirst),
  );
}

/** The caller's seat in a community, if it carries the ability. Refuses otherwise. */
export function requireSeat(
  caller: Caller,
  communityId: string,
  ability: Ability = 'takePart',
): Seat {
  const seat = caller.seats.find((candidate) => candidate.communityId === communityId);
  if (!seat) throw new Refusal(403, 'not_a_member', 'You do not belong to this community.');
  if (!can(seat.roles, ability)) {
    throw new Refusal(403, 'forbidden', 'Your role in this community does not allow this.');
  }
  return seat;
}

/** For operations that the operator may run too. The operator has no seat. */
export function authorize(actor: Actor, communityId: string, ability: Ability): Seat | null {
  return actor === OPERATOR ? null : requireSeat(actor, communityId, ability);
}
