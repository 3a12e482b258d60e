import { accounts } from './accounts';
import { box } from './box';
import { communities } from './communities';
import { giving } from './giving';
import type { Feature } from './http/feature';
import { status } from './http/status';
import { createLive } from './live';
import { manage } from './manage';
import { minyan } from './minyan';
import { createNotices } from './notices';
import type { FindKind } from './notices/noticeKind';
import { privacy } from './privacy';
import { receipts } from './receipts';
import { schedule } from './schedule';
import { zmanim } from './zmanim';

const findKind: FindKind = (name) =>
  features.flatMap((feature) => feature.notices ?? []).find((kind) => kind.name === name);

export const features: Feature[] = [
  status,
  accounts,
  privacy,
  communities,
  minyan,
  schedule,
  createNotices(findKind),
  createLive(findKind),
  box,
  giving,
  receipts,
  zmanim,
  manage,
];
