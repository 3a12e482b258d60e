import { accounts } from './accounts';
import { box } from './box';
import { communities } from './communities';
import { giving } from './giving';
import type { Feature } from './http/feature';
import { status } from './http/status';
import { manage } from './manage';
import { minyan } from './minyan';
import { notices } from './notices';
import { privacy } from './privacy';
import { receipts } from './receipts';
import { schedule } from './schedule';
import { zmanim } from './zmanim';

export const features: Feature[] = [
  status,
  accounts,
  privacy,
  communities,
  minyan,
  schedule,
  notices,
  box,
  giving,
  receipts,
  zmanim,
  manage,
];
