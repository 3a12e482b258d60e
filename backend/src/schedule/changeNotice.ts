import type { Language } from '@asara/contract/rules/language';
import { isLocked } from '@asara/contract/rules/minyan';
import { serviceInWords, serviceName } from '@asara/contract/rules/serviceText';
import { eq, inArray, sql } from 'drizzle-orm';
import { communities } from '../communities/tables';
import { wallClockIn } from '../communities/zones';
import type { Db } from '../db/database';
import { selectComingPeople } from '../minyan/congregation';
import { serviceColumns, type SharedService } from '../minyan/serviceView';
import { attendance, hasComingState, services } from '../minyan/tables';
import { minyanText } from '../minyan/text';
import type { NoticeContent, NoticeKind } from '../notices/noticeKind';
import { queueNotice } from '../notices/queueNotice';
import { scheduleText } from './text';

const CHANGE_KINDS = ['moved', 'restored', 'cancelled'] as const;
type ChangeKind = (typeof CHANGE_KINDS)[number];
type ChangedIds = Record<ChangeKind, string[]>;
type ChangedService = SharedService & { change: ChangeKind; attendeeIds: string[] };

/** Earliest first. Omits services that are past, or whose change has been reversed since. */
async function listChangedServices(db: Db, changedIds: ChangedIds, now: Date) {
  const rows = await db
    .select({
      ...serviceColumns,
      attendeeIds: sql<string[]>`array(
        select ${attendance.personId} from ${attendance}
        where ${attendance.serviceId} = ${services.id} and ${hasComingState})`,
    })
    .from(services)
    .innerJoin(communities, eq(communities.id, services.communityId))
    .where(inArray(services.id, Object.values(changedIds).flat()))
    .orderBy(services.startsAt);

  return rows.flatMap((row): ChangedService[] => {
    const change = CHANGE_KINDS.find((kind) => changedIds[kind].includes(row.id));
    const isReversed = (change === 'cancelled') !== (row.status === 'cancelled');
    return change && !isReversed && !isLocked(row, now.getTime()) ? [{ ...row, change }] : [];
  });
}

/** The body names the earliest service of each change kind. The email lists every service. */
function formatNotice(
  changedServices: ChangedService[],
  { communityName, today, language }: { communityName: string; today: string; language: Language },
): NoticeContent {
  const text = scheduleText[language];
  function formatService(service: ChangedService) {
    const nameAndStart = serviceInWords(service, today, language);
    return service.change === 'cancelled' ? nameAndStart : `${nameAndStart}, ${service.location}`;
  }
  const summaries = CHANGE_KINDS.flatMap((kind) => {
    const [earliest, ...later] = changedServices.filter(({ change }) => change === kind);
    if (!earliest) return [];
    const suffix = later.length > 0 ? `, ${text.laterDates(later.length)}` : '';
    return text[kind](formatService(earliest) + suffix);
  });
  const details = changedServices.map((service) => text[service.change](formatService(service)));
  const hasOpenService = changedServices.some(({ change }) => change !== 'cancelled');
  const closing = hasOpenService ? [minyanText[language].answerStands] : [];
  const [name, ...otherNames] = new Set(
    changedServices.map((service) => serviceName(service, language)),
  );

  return {
    title: name && otherNames.length === 0 ? text.prayerTitle(name) : text.title,
    body: [`${communityName}.`, ...summaries, ...closing].join(' '),
    path: `/service/${changedServices[0]?.id}`,
    mail: { paragraphs: [`${communityName}.`, ...details, ...closing] },
  };
}

export const scheduleChangedNotice: NoticeKind<ChangedIds> = {
  name: 'schedule_changed',
  async prepare({ db, clock }, changedIds, community) {
    const now = clock.now();
    const changedServices = await listChangedServices(db, changedIds, now);
    if (changedServices.length === 0) return null;

    const today = wallClockIn(community.timezone, now).date;
    return ({ personId, language }) => {
      const attended = changedServices.filter(({ attendeeIds }) => attendeeIds.includes(personId));
      // `attended` is empty if the recipient withdrew between queueing and delivery.
      const listed = attended.length > 0 ? attended : changedServices;
      return formatNotice(listed, { communityName: community.name, today, language });
    };
  },
};

/** Queues one notice for everyone who is coming to at least one of the changed services. */
export async function notifyScheduleChange(
  tx: Db,
  communityId: string,
  changedIds: ChangedIds,
  now: Date,
) {
  const serviceIds = Object.values(changedIds).flat();
  if (serviceIds.length === 0) return;
  const to = selectComingPeople(tx, serviceIds);
  await queueNotice(tx, scheduleChangedNotice, { communityId, to, payload: changedIds, now });
}
