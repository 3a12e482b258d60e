import type { Language } from '@asara/contract/rules/language';
import { isLocked, takesAnswers } from '@asara/contract/rules/minyan';
import {
  callOutMessage,
  serviceInWords,
  serviceName,
  startInWords,
  type LocalStart,
} from '@asara/contract/rules/serviceText';
import { eq } from 'drizzle-orm';
import { communities } from '../communities/tables';
import { wallClockIn } from '../communities/zones';
import { onlyRow, type Db } from '../db/database';
import type { NoticeContent, NoticeKind } from '../notices/noticeKind';
import { queueNotice } from '../notices/queueNotice';
import { isRestTime } from '../zmanim/restTime';
import { selectComingPeople, listRespondentIds, officialsOf } from './congregation';
import { findService, type SharedService } from './serviceView';
import { minyanText } from './text';

interface Facts {
  service: SharedService;
  communityName: string;
  today: string;
}

interface ServiceNotice<Extra> extends Omit<NoticeKind, 'prepare'> {
  isRelevant(facts: Facts & Extra, now: number): boolean;
  /** The ids of the recipients to whom the notice no longer applies. */
  listExcludedIds?(db: Db, service: SharedService): Promise<string[]>;
  write(facts: Facts & Extra, language: Language): Omit<NoticeContent, 'path'>;
}

/** Renders from the service's state at delivery, and is dropped once `isRelevant` is false. */
function createServiceNoticeKind<Extra = object>({
  isRelevant,
  listExcludedIds,
  write,
  ...kind
}: ServiceNotice<Extra>): NoticeKind<{ serviceId: string; isAutomatic?: boolean } & Extra> {
  return {
    ...kind,
    async prepare({ db, clock }, payload, community) {
      const now = clock.now();
      // A delivery retry can run after candle lighting, although the notice was queued before it.
      if (payload.isAutomatic && isRestTime(community, now)) return null;
      const service = await findService(db, payload.serviceId, now);
      if (!service) return null;
      const today = wallClockIn(community.timezone, now).date;
      const facts = { ...payload, service, today, communityName: community.name };
      if (!isRelevant(facts, now.getTime())) return null;
      const excludedIds = new Set(await listExcludedIds?.(db, service));
      const path = `/service/${service.id}`;
      return ({ personId, language }) =>
        excludedIds.has(personId) ? null : { ...write(facts, language), path };
    },
  };
}

const isBelowTen = ({ service }: Facts) => service.status === 'scheduled';
const isRetimed = (a: LocalStart, b: LocalStart) =>
  a.localDate !== b.localDate || a.localTime !== b.localTime;
const bodyOf = ({ communityName, service }: Facts, ...sentences: string[]) =>
  [`${communityName}, ${service.location}.`, ...sentences].join(' ');

export const callOutNotice = createServiceNoticeKind<{ words: string }>({
  name: 'call_out',
  followsNotifySwitch: true,
  collapseKey: 'serviceId',
  isRelevant: isBelowTen,
  listExcludedIds: async (db, { id, lastCallOutAt }) =>
    lastCallOutAt ? listRespondentIds(db, id, new Date(lastCallOutAt)) : [],
  write: (facts, language) => ({
    ...callOutMessage(facts, language),
    answerServiceId: facts.service.id,
  }),
});

const movedNotice = createServiceNoticeKind<{ formerStart?: LocalStart; formerPlace?: string }>({
  name: 'service_moved',
  isRelevant({ service, formerStart = service, formerPlace = service.location }) {
    const isReverted = !isRetimed(formerStart, service) && formerPlace === service.location;
    return takesAnswers(service.status) && !isReverted;
  },
  write(facts, language) {
    const { service, today, formerStart, formerPlace } = facts;
    const text = minyanText[language];
    const former = [formerStart && startInWords(formerStart, today, language), formerPlace];
    return {
      title: formerStart
        ? text.retimed(serviceName(service, language), startInWords(service, today, language))
        : text.relocated(serviceInWords(service, today, language)),
      body: bodyOf(facts, text.before(former.filter(Boolean).join(', ')), text.answerStands),
      answerServiceId: service.id,
    };
  },
});

const cancelledNotice = createServiceNoticeKind({
  name: 'service_cancelled',
  isRelevant: ({ service }, now) => !isLocked(service, now),
  write: (facts, language) => ({
    title: minyanText[language].cancelled(serviceInWords(facts.service, facts.today, language)),
    body: bodyOf(facts, minyanText[language].willNotBeHeld),
  }),
});

const belowTenNotice = createServiceNoticeKind({
  name: 'below_ten',
  collapseKey: 'serviceId',
  isRelevant: isBelowTen,
  write: (facts, language) => ({
    title: minyanText[language].belowTen(serviceInWords(facts.service, facts.today, language)),
    body: bodyOf(facts, minyanText[language].count(facts.service.confirmedCount)),
  }),
});

export const serviceNotices = [callOutNotice, movedNotice, cancelledNotice, belowTenNotice];

/** Tells those who are coming of a new time or place. */
export async function tellIfMoved(tx: Db, before: SharedService, after: SharedService, now: Date) {
  const { id, communityId, localDate, localTime, location } = before;
  const formerStart = isRetimed(before, after) ? { localDate, localTime } : undefined;
  const formerPlace = location === after.location ? undefined : location;
  if (!formerStart && !formerPlace) return;
  const payload = { serviceId: id, formerStart, formerPlace };
  await queueNotice(tx, movedNotice, {
    communityId,
    to: selectComingPeople(tx, [id]),
    payload,
    now,
  });
}

export async function tellCancelled(tx: Db, { id, communityId }: SharedService, now: Date) {
  const to = selectComingPeople(tx, [id]);
  await queueNotice(tx, cancelledNotice, { communityId, to, payload: { serviceId: id }, now });
}

export async function notifyBelowTen(tx: Db, { id, communityId }: SharedService, now: Date) {
  const community = onlyRow(
    await tx.select().from(communities).where(eq(communities.id, communityId)),
  );
  if (isRestTime(community, now)) return;
  const to = officialsOf(tx, communityId);
  const payload = { serviceId: id, isAutomatic: true };
  await queueNotice(tx, belowTenNotice, { communityId, to, payload, now });
}
