import { z } from 'zod';
import { user } from './accounts';
import { boxReply } from './box';
import { donation, pledge } from './giving';
import { receipt } from './receipts';

const records = z.array(z.record(z.string(), z.unknown()));

export const ownData = z.object({
  account: user,
  signIns: records,
  rosterEntries: records.describe('What each community has on file'),
  answers: records,
  standingAnswers: records,
  box: boxReply,
  donations: z.array(donation),
  pledges: z.array(pledge),
  receipts: z.array(receipt),
  notices: records.describe('Notices addressed to the user in the last 30 days'),
});
export type OwnData = z.infer<typeof ownData>;
