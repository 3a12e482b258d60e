import { DAY } from '@asara/contract/rules/time';
import { line } from '@asara/contract/schemas/fields';
import { and, eq, gt, lte } from 'drizzle-orm';
import { onlyRow } from '../../db/database';
import type { Job } from '../../jobs/job';
import type { RosterFile } from '../../roster/import/importRoster';
import { readSheets } from '../../roster/import/readSheets';
import type { Sheet } from '../../roster/import/sheet';
import type { Visit } from '../frame/visit';
import { rosterUploads as uploads } from '../tables';

/** An upload with the sheet and layout that the request's query selects. */
export interface UploadedFile extends RosterFile {
  sheets: Sheet[];
}

const fileName = line(150).catch('…');

/** Gives the upload's id. */
export async function saveUpload({ context, community }: Visit, name: string, bytes: Buffer) {
  const upload = {
    communityId: community.id,
    fileName: fileName.parse(name),
    sheets: await readSheets(bytes),
    expiresAt: new Date(context.clock.now().getTime() + DAY),
  };
  return onlyRow(await context.db.insert(uploads).values(upload).returning({ id: uploads.id })).id;
}

const namedBy = ({ idParam, community, context }: Visit) =>
  and(
    eq(uploads.id, idParam('uploadId')),
    eq(uploads.communityId, community.id),
    gt(uploads.expiresAt, context.clock.now()),
  );

export const findUpload = async (visit: Visit) =>
  (await visit.context.db.select().from(uploads).where(namedBy(visit)))[0];

export const dropUpload = (visit: Visit) => visit.context.db.delete(uploads).where(namedBy(visit));

export const clearExpiredUploads: Job = {
  name: 'clear_expired_uploads',
  cron: '29 * * * *',
  async run({ db, clock }) {
    await db.delete(uploads).where(lte(uploads.expiresAt, clock.now()));
  },
};
