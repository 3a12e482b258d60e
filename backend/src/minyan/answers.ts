import type { AnswerState } from '@asara/contract/rules/minyan';
import type { Service } from '@asara/contract/schemas/minyan';
import { sql } from 'drizzle-orm';
import { requireSeat, type Caller } from '../accounts/caller';
import type { Store } from '../context';
import { onlyRow, prepared, type Db } from '../db/database';
import { Refusal } from '../refusal';
import { lockService, recount } from './count';
import type { SharedService } from './serviceView';
import { attendance } from './tables';

interface Tap {
  /** Null is "Undo". */
  state: AnswerState | null;
  tappedAt?: string;
}

const keepLatestTap = prepared((db) =>
  db
    .insert(attendance)
    .values({
      serviceId: sql.placeholder('serviceId'),
      personId: sql.placeholder('personId'),
      state: sql.placeholder('state'),
      tappedAt: sql.placeholder('tappedAt'),
    })
    .onConflictDoUpdate({
      target: [attendance.serviceId, attendance.personId],
      set: {
        state: sql`case when excluded.tapped_at >= ${attendance.tappedAt} then excluded.state else ${attendance.state} end`,
        tappedAt: sql`greatest(excluded.tapped_at, ${attendance.tappedAt})`,
      },
    })
    .returning({ myState: attendance.state })
    .prepare('keep_latest_tap'),
);

export function requireOpen({ status }: SharedService) {
  if (status === 'cancelled')
    throw new Refusal(409, 'service_cancelled', 'This service was cancelled.');
  if (status === 'past')
    throw new Refusal(409, 'attendance_locked', 'Answers closed 30 minutes after the start.');
}

/** Records a person's tap on a locked service, unless a later tap of theirs is already there. */
export async function recordTap(
  tx: Db,
  service: SharedService,
  personId: string,
  tap: Tap,
  now: Date,
): Promise<Service> {
  requireOpen(service);
  const tappedAt = new Date(
    Math.min(now.getTime(), tap.tappedAt ? Date.parse(tap.tappedAt) : Infinity),
  );
  const { myState } = onlyRow(
    await keepLatestTap(tx).execute({
      serviceId: service.id,
      personId,
      state: tap.state,
      tappedAt,
    }),
  );
  return { ...(await recount(tx, service, now)), myState };
}

export function answerService(
  store: Store,
  caller: Caller,
  serviceId: string,
  tap: Tap,
): Promise<Service> {
  const now = store.clock.now();
  return store.transaction(async (tx) => {
    const service = await lockService(tx, serviceId, now);
    const { personId } = requireSeat(caller, service.communityId);
    return recordTap(tx, service, personId, tap, now);
  });
}
