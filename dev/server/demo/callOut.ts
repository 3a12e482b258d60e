import { randomUUID } from 'node:crypto';
import type { Db } from '@asara/backend/db/database';
import { callOutNotice } from '@asara/backend/minyan/serviceNotices';
import { callOuts, services } from '@asara/backend/minyan/tables';
import { deliveries, notices } from '@asara/backend/notices/tables';
import { eq } from 'drizzle-orm';

/** A call-out that has been delivered already, so that starting the demo sends nothing. */
export async function recordPastCallOut(
  tx: Db,
  { id: serviceId, communityId }: { id: string; communityId: string },
  recipients: { id: string; email: string | null }[],
  sentAt: Date,
) {
  const noticeId = randomUUID();
  const payload = { serviceId, words: '' };
  await tx.insert(notices).values({
    id: noticeId,
    kind: callOutNotice.name,
    communityId,
    payload,
    personIds: recipients.map(({ id }) => id),
    createdAt: sentAt,
    spreadAt: sentAt,
  });
  await tx.insert(deliveries).values(
    recipients.map(({ id, email }) => ({
      noticeId,
      personId: id,
      dueAt: sentAt,
      state: email ? ('sent' as const) : ('failed' as const),
    })),
  );
  await tx
    .insert(callOuts)
    .values({ ...payload, noticeId, sentAt, recipientsCount: recipients.length });
  await tx.update(services).set({ lastCallOutAt: sentAt }).where(eq(services.id, serviceId));
}
