import type { Language } from '@asara/contract/rules/language';
import { authorize, type Actor } from '../accounts/caller';
import type { Db } from '../db/database';
import { auditLog, type AuditTopic } from './tables';

export interface AuditEntry {
  communityId: string;
  topic: AuditTopic;
  /** Whom the change concerns. The log shows this name and the actor's, so the sentence needs neither. */
  personId?: string;
  /** One short sentence, such as "Recorded a cheque of €52.00". */
  describe(language: Language): string;
  at: Date;
}

/** A statement takes at most 65,535 parameters. */
const ENTRIES_PER_STATEMENT = 1000;

/** Writes to the community's log, in the transaction that makes the change. */
export async function audit(tx: Db, actor: Actor, entries: AuditEntry | AuditEntry[]) {
  const rows = [entries].flat().map(({ describe, ...entry }) => ({
    ...entry,
    actorId: authorize(actor, entry.communityId, 'takePart')?.personId,
    wording: { en: describe('en'), fr: describe('fr') },
  }));
  while (rows.length > 0) await tx.insert(auditLog).values(rows.splice(0, ENTRIES_PER_STATEMENT));
}
