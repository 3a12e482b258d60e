import { z } from 'zod';
import { user } from './accounts';
import { boxReply } from './box';
import { donation, pledge } from './giving';

const records = z.array(z.record(z.string(), z.unknown()));

export const ownData = z.object({
  account: user,
  signIns: records,
  rosterEntries: records.describe('What each community has on file'),
  answers: records,
  box: boxReply,
  donations: z.array(donation),
  pledges: z.array(pledge),
});
export type OwnData = z.infer<typeof ownData>;
