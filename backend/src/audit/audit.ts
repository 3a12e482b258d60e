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

/** Writes a line of the community's log, in the transaction that makes the change. */
export async function audit(tx: Db, actor: Actor, { describe, ...entry }: AuditEntry) {
  await tx.insert(auditLog).values({
    ...entry,
    actorId: authorize(actor, entry.communityId, 'takePart')?.personId,
    wording: { en: describe('en'), fr: describe('fr') },
  });
}
