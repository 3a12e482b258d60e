import type { OwnData } from '@asara/contract/schemas/privacy';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { getPersonIds, type Caller } from '../accounts/caller';
import { sessions } from '../accounts/tables';
import { readUser } from '../accounts/users';
import { readBox } from '../box/readBox';
import { communities, people } from '../communities/tables';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { listDonations } from '../giving/ownDonations';
import { listPledges } from '../giving/ownPledges';
import { attendance, services } from '../minyan/tables';
import { deliveries, devices, notices } from '../notices/tables';
import { listOwnReceipts } from '../receipts/ownReceipts';
import { listStandingAnswers } from '../schedule/standingAnswers';

const EVERYTHING = { limit: Number.MAX_SAFE_INTEGER };

function readRosterEntries(db: Db, personIds: string[]) {
  return db
    .select({
      communityId: people.communityId,
      community: communities.name,
      name: people.name,
      email: people.email,
      phone: people.phone,
      street: people.street,
      postalCode: people.postalCode,
      city: people.city,
      country: people.country,
      roles: people.roles,
      notify: people.notify,
      countsTowardMinyan: people.countsTowardMinyan,
    })
    .from(people)
    .innerJoin(communities, eq(communities.id, people.communityId))
    .where(inArray(people.id, personIds));
}

async function readAnswers(db: Db, personIds: string[]) {
  const { communityId, type, startsAt } = services;
  const { state, kaddish, tappedAt } = attendance;
  const rows = await db
    .select({ communityId, type, startsAt, state, kaddish, tappedAt })
    .from(attendance)
    .innerJoin(services, eq(services.id, attendance.serviceId))
    .where(and(inArray(attendance.personId, personIds), isNotNull(state)))
    .orderBy(startsAt);
  return rows.map((row) => ({
    ...row,
    startsAt: row.startsAt.toISOString(),
    tappedAt: row.tappedAt.toISOString(),
  }));
}

async function readSignIns(db: Db, userId: string) {
  const rows = await db
    .select({ since: sessions.createdAt, pushPlatform: devices.platform })
    .from(sessions)
    .leftJoin(devices, eq(devices.sessionId, sessions.id))
    .where(eq(sessions.userId, userId));
  return rows.map((row) => ({ ...row, since: row.since.toISOString() }));
}

/** Omits `payload`, which can identify other recipients. */
async function readNotices(db: Db, personIds: string[]) {
  const { communityId, kind, createdAt } = notices;
  const rows = await db
    .select({ communityId, kind, createdAt, state: deliveries.state })
    .from(deliveries)
    .innerJoin(notices, eq(notices.id, deliveries.noticeId))
    .where(inArray(deliveries.personId, personIds))
    .orderBy(createdAt);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** "Download my data". */
export async function readOwnData(context: Context, caller: Caller): Promise<OwnData> {
  const { db } = context;
  return {
    account: await readUser(db, caller.userId),
    signIns: await readSignIns(db, caller.userId),
    rosterEntries: await readRosterEntries(db, getPersonIds(caller)),
    answers: await readAnswers(db, getPersonIds(caller)),
    standingAnswers: await listStandingAnswers(db, getPersonIds(caller)),
    box: await readBox(db, caller.userId),
    donations: await listDonations(context, caller, EVERYTHING),
    pledges: await listPledges(context, caller, EVERYTHING),
    receipts: await listOwnReceipts(context, caller, EVERYTHING),
    notices: await readNotices(db, getPersonIds(caller)),
  };
}
