import { randomInt } from 'node:crypto';
import type { Language } from '@asara/contract/rules/language';
import {
  CODE_LENGTH,
  CODE_LIFETIME,
  RESEND_WAIT,
  TRIES_PER_CODE,
  WRONG_TRIES_PER_DAY,
} from '@asara/contract/rules/signIn';
import { DAY, SECOND } from '@asara/contract/rules/time';
import type { CodeProof } from '@asara/contract/schemas/accounts';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Db } from '../db/database';
import { RequestError } from '../requestError';
import { keyedHash, randomSecret } from '../secrets';
import { signInCodes } from './tables';

const hashOf = ({ secret }: Context, email: string, code: string) =>
  keyedHash(secret, 'sign-in code', email, code);

const lockRow = (tx: Db, email: string) =>
  tx.select().from(signInCodes).where(eq(signInCodes.email, email)).for('update');

/** Replaces the address's code. `withdraw` puts the earlier one back, for a mail that never left. */
export function issueCode(context: Context, email: string, language: Language) {
  const now = context.clock.now();
  const digits = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const linkSecret = randomSecret();
  const linkHash = hashOf(context, email, linkSecret);

  return context.transaction(async (tx) => {
    await tx
      .insert(signInCodes)
      .values({ email, language, sentAt: now, dayStartedAt: now })
      .onConflictDoNothing();
    const earlier = onlyRow(await lockRow(tx, email));
    const wait = earlier.sentAt.getTime() + RESEND_WAIT - now.getTime();
    if (earlier.linkHash && wait > 0) {
      throw new RequestError(429, 'resend_too_soon', 'A code was sent less than a minute ago.', {
        retryAfterSeconds: Math.ceil(wait / SECOND),
      });
    }
    await tx
      .update(signInCodes)
      .set({
        codeHash: hashOf(context, email, digits),
        linkHash,
        language,
        sentAt: now,
        wrongTries: 0,
      })
      .where(eq(signInCodes.email, email));

    const withdraw = async () => {
      const { codeHash, sentAt, wrongTries } = earlier;
      await context.db
        .update(signInCodes)
        .set({ codeHash, linkHash: earlier.linkHash, sentAt, wrongTries })
        .where(and(eq(signInCodes.email, email), eq(signInCodes.linkHash, linkHash)));
    };
    return { digits, linkSecret, withdraw };
  });
}

function lockOut(tries: { wrongTries: number; wrongTriesToday: number }) {
  if (tries.wrongTriesToday >= WRONG_TRIES_PER_DAY) {
    return new RequestError(
      429,
      'too_many_tries_today',
      'Too many wrong codes today. Use the link in the email.',
    );
  }
  if (tries.wrongTries >= TRIES_PER_CODE) {
    return new RequestError(429, 'code_locked', 'Too many wrong tries. Ask for a new code.');
  }
}

/** Gives a refusal and does not throw it, because the wrong try that it counts must be committed. */
async function checkCode(context: Context, tx: Db, { email, code }: CodeProof) {
  const now = context.clock.now();
  const [row] = await lockRow(tx, email);
  if (!row?.linkHash)
    return new RequestError(400, 'no_live_code', 'This code was already used. Ask for a new one.');
  if (now.getTime() >= row.sentAt.getTime() + CODE_LIFETIME) {
    return new RequestError(400, 'code_expired', 'This code has expired. Ask for a new one.');
  }

  const hash = hashOf(context, email, code);
  // A link cannot be guessed, so it takes no try and no lock-out holds it.
  if (code.length > 2 * CODE_LENGTH) {
    return hash === row.linkHash
      ? row
      : new RequestError(400, 'wrong_link', 'A newer email has replaced this link.');
  }

  const isNewDay = now.getTime() >= row.dayStartedAt.getTime() + DAY;
  const tries = isNewDay ? { ...row, dayStartedAt: now, wrongTriesToday: 0 } : row;
  const locked = lockOut(tries);
  if (locked) return locked;
  if (hash === row.codeHash) return row;

  const counted = {
    dayStartedAt: tries.dayStartedAt,
    wrongTries: tries.wrongTries + 1,
    wrongTriesToday: tries.wrongTriesToday + 1,
  };
  await tx.update(signInCodes).set(counted).where(eq(signInCodes.email, email));
  const triesLeft = Math.min(
    TRIES_PER_CODE - counted.wrongTries,
    WRONG_TRIES_PER_DAY - counted.wrongTriesToday,
  );
  return (
    lockOut(counted) ??
    new RequestError(400, 'wrong_code', 'This is not the code that was sent.', { triesLeft })
  );
}

/** Spends the code on `work`, in one transaction. If `work` refuses, the code stays good. */
export async function spendCode<Result>(
  context: Context,
  proof: CodeProof,
  work: (tx: Db, language: Language) => Promise<Result>,
): Promise<Result> {
  const outcome = await context.transaction(async (tx) => {
    const checked = await checkCode(context, tx, proof);
    if (checked instanceof RequestError) return checked;
    await tx
      .update(signInCodes)
      .set({ codeHash: null, linkHash: null })
      .where(eq(signInCodes.email, proof.email));
    return work(tx, checked.language);
  });
  if (outcome instanceof RequestError) throw outcome;
  return outcome;
}
