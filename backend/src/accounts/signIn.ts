import type { Language } from '@asara/contract/rules/language';
import type { CodeProof, SignedIn } from '@asara/contract/schemas/accounts';
import { and, eq } from 'drizzle-orm';
import { communities, canSignIn, people } from '../communities/tables';
import type { Context } from '../context';
import { onlyRow, type Db } from '../db/database';
import { sanitizeError } from '../internalErrors';
import { composeMail } from '../mail/composeMail';
import { RequestError } from '../requestError';
import { oldestRowFirst } from './caller';
import { issueCode, spendCode } from './codes';
import { enforceProbeLimit } from './probeLimit';
import { openSession } from './sessions';
import { addresses, users } from './tables';
import { signInText } from './text';
import { ownerOfAddress, readUser } from './users';

export const LINK_PATH = '/auth/link';

const unknownEmail = () =>
  new RequestError(404, 'unknown_email', "This address isn't registered with any community yet");

async function findOnARoster(db: Db, email: string) {
  const [person] = await db
    .select({ name: people.name, language: communities.language })
    .from(people)
    .innerJoin(communities, eq(communities.id, people.communityId))
    .where(and(eq(people.email, email), canSignIn))
    .orderBy(...oldestRowFirst)
    .limit(1);
  return person;
}

interface CodeRequest {
  email: string;
  clientIp: string;
  language?: Language;
  /** The page that the mail's button opens, with `email` and `code` in its query. */
  linkPath?: string;
}

export async function requestCode(
  context: Context,
  { email, clientIp, linkPath = LINK_PATH, ...asked }: CodeRequest,
) {
  const person = await findOnARoster(context.db, email);
  await enforceProbeLimit(context, clientIp, person !== undefined);
  if (!person) throw unknownEmail();

  const language = asked.language ?? person.language;
  const { digits, linkSecret, withdraw } = await issueCode(context, email, language);
  const text = signInText[language];
  const url = `${context.publicUrl}${linkPath}?${new URLSearchParams({ email, code: linkSecret })}`;
  try {
    await context.mailer.sendNow(
      composeMail(email, {
        language,
        subject: text.subject(digits),
        heading: text.heading,
        paragraphs: [text.howTo],
        figure: digits,
        buttons: [{ label: text.open, url }],
        footnote: text.notYou,
      }),
    );
  } catch (error) {
    context.log.error({ fault: sanitizeError(error) }, 'sign-in mail failed');
    await withdraw();
    throw new RequestError(503, 'mail_unavailable', 'The email could not be sent. Try again.');
  }
}

/** The address's user, who comes into being at the first verified code. */
export async function userForVerifiedAddress(
  tx: Db,
  email: string,
  language: Language,
  now: Date,
): Promise<string> {
  const person = await findOnARoster(tx, email);
  if (!person) throw unknownEmail();
  const knownId = await ownerOfAddress(tx, email);
  if (knownId) return knownId;

  const { id } = onlyRow(
    await tx
      .insert(users)
      .values({ displayName: person.name, language, createdAt: now })
      .returning(),
  );
  await tx.insert(addresses).values({ email, userId: id, verifiedAt: now });
  return id;
}

export function signIn(context: Context, proof: CodeProof): Promise<SignedIn> {
  return spendCode(context, proof, async (tx, language) => {
    const now = context.clock.now();
    const userId = await userForVerifiedAddress(tx, proof.email, language, now);
    return { ...(await openSession(tx, userId, now)), user: await readUser(tx, userId) };
  });
}
