import { HOUR } from '@asara/contract/rules/time';
import { and, eq, gt, gte, ne, sql } from 'drizzle-orm';
import { people } from '../communities/tables';
import type { Context } from '../context';
import { selectAddressees } from '../notices/addressees';
import { draftNotice, toPushNotice, selectNotices, type Draft } from '../notices/draft';
import type { FindKind } from '../notices/noticeKind';
import { deliveries, devices, notices } from '../notices/tables';
import type { Stream } from './streams';

const CAUGHT_UP_FOR = HOUR;

async function withoutPush({ db, push }: Context, streams: Stream[]) {
  if (!push || streams.length === 0) return streams;
  const sessionIds = sql.param(streams.map(({ caller }) => caller.sessionId));
  const rows = await db
    .select({ sessionId: devices.sessionId })
    .from(devices)
    .where(sql`${devices.sessionId} = any(${sessionIds})`);
  const pushed = new Set(rows.map((row) => row.sessionId));
  return streams.filter(({ caller }) => !pushed.has(caller.sessionId));
}

const isFor = (streams: Stream[]) => {
  const personIds = streams.flatMap(({ caller }) =>
    caller.memberships.flatMap((membership) => membership.personIds),
  );
  return and(
    sql`${deliveries.personId} = any(${sql.param(personIds)})`,
    ne(deliveries.state, 'dropped'),
  );
};

async function sendDraft({ db }: Context, draft: Draft, streams: Stream[]) {
  const addressees = await selectAddressees(db)
    .innerJoin(deliveries, eq(deliveries.personId, people.id))
    .where(and(eq(deliveries.noticeId, draft.id), isFor(streams)));
  const byUser = new Map(addressees.map((addressee) => [addressee.userId, addressee]));

  for (const { caller, send } of streams) {
    const addressee = byUser.get(caller.userId);
    if (!addressee || (draft.kind.followsNotifySwitch && !addressee.notify)) continue;
    const content = draft.write(addressee);
    if (content) send({ type: 'notice', notice: toPushNotice(draft, content, caller.userId) });
  }
}

/** Brings one new notice, or all since a moment, to those of the open apps that push cannot reach. */
export async function streamNotices(
  context: Context,
  findKind: FindKind,
  openApps: Stream[],
  which: { noticeId: string } | { since: Date },
) {
  const { db, clock } = context;
  const streams = await withoutPush(context, openApps);
  if (streams.length === 0) return;

  const found = await selectNotices(db)
    .where(
      and(
        'since' in which ? gte(notices.spreadAt, which.since) : eq(notices.id, which.noticeId),
        gt(notices.createdAt, new Date(clock.now().getTime() - CAUGHT_UP_FOR)),
        sql`exists (select from ${deliveries} where ${deliveries.noticeId} = ${notices.id} and ${isFor(streams)})`,
      ),
    )
    .orderBy(notices.createdAt);
  for (const notice of found) {
    const kind = findKind(notice.kind);
    const draft = kind && (await draftNotice(context, kind, notice));
    if (draft) await sendDraft(context, draft, streams);
  }
}
