import { hash, randomUUID } from 'node:crypto';
import { can } from '@asara/contract/rules/roles';
import { eq, sql } from 'drizzle-orm';
import { authorize, type Actor } from '../../accounts/caller';
import { readCommunity } from '../../communities/readCommunity';
import { people } from '../../communities/tables';
import type { Store } from '../../context';
import type { Db } from '../../db/database';
import { announceRefetch } from '../../live/announce';
import { RequestError } from '../../requestError';
import {
  createPersonAddedEntry,
  openRoster,
  ownersOf,
  record,
  applyEditSideEffects,
  type RosterChange,
} from '../rosterChange';
import { faultOfLayout, type Layout } from './columns';
import { countOutcomes, planImport, type PlannedRow } from './plan';
import { readRows } from './readRows';
import { FileProblem, type Sheet } from './sheet';
import { importText } from './text';

export interface RosterFile {
  communityId: string;
  fileName: string;
  sheet: Sheet;
  layout: Layout;
}

export async function previewImport(
  db: Db,
  actor: Actor,
  { communityId, sheet, layout }: RosterFile,
): Promise<PlannedRow[]> {
  authorize(actor, communityId, 'administer');
  const fault = faultOfLayout(layout);
  if (fault) throw new FileProblem(fault);
  const community = await readCommunity(db, communityId);
  const roster = await db.select().from(people).where(eq(people.communityId, communityId));
  return planImport(readRows(sheet.rows, layout, community), roster);
}

const writesOf = (planned: PlannedRow[]) =>
  planned.filter(({ outcome }) => outcome === 'added' || outcome === 'changed');

export const fingerprintOf = (planned: PlannedRow[]) =>
  hash(
    'sha256',
    JSON.stringify(
      writesOf(planned).map(({ before, after, signsIn }) => [before?.id, after, signsIn]),
    ),
  );

type Written = PlannedRow['after'] & { id: string; signsIn: boolean };

/** One statement with one parameter, since building thousands of placeholders is most of the cost. */
const writePeople = ({ tx, communityId, now }: RosterChange, written: Written[]) =>
  tx.execute(sql`
    insert into ${people} (community_id, created_at, id, name, email, signs_in, phone, street,
      postal_code, city, country, roles, counts_toward_minyan)
    select ${communityId}, ${now}, * from json_to_recordset(${JSON.stringify(written)}) as written (
      id uuid, name text, email text, "signsIn" boolean, phone text, street text,
      "postalCode" text, city text, country text, roles text[], "countsTowardMinyan" boolean)
    on conflict (id) do update set name = excluded.name, email = excluded.email,
      signs_in = excluded.signs_in, phone = excluded.phone, street = excluded.street,
      postal_code = excluded.postal_code, city = excluded.city, country = excluded.country,
      roles = excluded.roles, counts_toward_minyan = excluded.counts_toward_minyan`);

/** With the fingerprint of a preview, it does exactly what that preview showed, or nothing. */
export function importRoster(store: Store, actor: Actor, file: RosterFile, fingerprint?: string) {
  return store.transaction(async (tx) => {
    const change = await openRoster(tx, actor, file.communityId, store.clock.now());
    const planned = await previewImport(tx, actor, file);
    const writes = writesOf(planned);
    if (writes.length === 0) return planned;
    if (fingerprint !== undefined && fingerprint !== fingerprintOf(planned)) {
      throw new RequestError(409, 'roster_changed', 'The roster has changed since the preview.');
    }

    const edits = writes.flatMap(({ before, after }) => (before ? [{ before, after }] : []));
    // Two people may trade addresses, and each row's claim is checked as soon as it is written.
    const movingIds = edits
      .filter(({ before, after }) => before.email !== after.email)
      .map(({ before }) => before.id);
    await tx
      .update(people)
      .set({ signsIn: false })
      .where(sql`${people.id} = any(${sql.param(movingIds)})`);
    const written = writes.map(({ before, after, signsIn }) => ({
      ...after,
      signsIn,
      id: before?.id ?? randomUUID(),
    }));
    await writePeople(change, written);
    await applyEditSideEffects(change, edits);

    const newOfficials = written.filter(
      ({ roles }, index) => !writes[index]?.before && can(roles, 'runMinyan'),
    );
    const counts = countOutcomes(planned);
    await record(change, [
      ...newOfficials.map(createPersonAddedEntry),
      {
        topic: 'people',
        describe: (language) => importText[language].imported(file.fileName, counts),
      },
    ]);
    await announceRefetch(tx, { communityId: file.communityId });
    for (const userId of await ownersOf(
      tx,
      written.map(({ email }) => email),
    )) {
      await announceRefetch(tx, { userIds: [userId] });
    }
    return planned;
  });
}
