import { setTimeout as after } from 'node:timers/promises';
import { SECOND } from '@asara/contract/rules/time';
import type { DeviceToken, Notice } from '@asara/contract/schemas/notices';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { sanitizeError } from '../internalErrors';
import { MailRejectedError, type Mail } from '../mail/mailer';
import type { Addressee } from './addressees';
import { toPushNotice, type Draft } from './draft';
import { composeNoticeMail } from './noticeMail';
import { devices, type DeliveryState } from './tables';

const PUSH_TIMEOUT_MS = 10 * SECOND;

/** Takes one batch of a notice to its people. A way that is found down is not tried again in it. */
export function createNoticeSender(context: Context, draft: Draft) {
  const { db, log, mailer, push } = context;
  const { alwaysMailed, followsNotifySwitch } = draft.kind;
  let isPushSilent = false;
  let isMailDown = false;

  async function sendPush(phone: DeviceToken, notice: Notice): Promise<boolean> {
    if (!push || isPushSilent) return false;
    const outcome = await Promise.race([
      push.send(phone, notice),
      after(PUSH_TIMEOUT_MS, 'silent' as const, { ref: false }),
    ]).catch((error: unknown) => log.warn({ fault: sanitizeError(error) }, 'push failed'));
    if (outcome === 'silent') isPushSilent = true;
    if (outcome === 'gone') await db.delete(devices).where(eq(devices.token, phone.token));
    return outcome === 'sent';
  }

  async function sendMail(mail: Mail): Promise<DeliveryState> {
    if (isMailDown) return 'waiting';
    try {
      await mailer.sendBulk(mail);
      return 'sent';
    } catch (error) {
      if (error instanceof MailRejectedError) return error.isFinal ? 'failed' : 'waiting';
      if (!isMailDown) log.warn({ fault: sanitizeError(error) }, 'mail cannot leave');
      isMailDown = true;
      return 'waiting';
    }
  }

  return async (addressee: Addressee): Promise<DeliveryState> => {
    const { email, userId, phones, notify, removedAt } = addressee;
    if ((removedAt && !alwaysMailed) || (followsNotifySwitch && !notify)) return 'dropped';

    const content = draft.write(addressee);
    if (!content) return 'dropped';
    const pushToAll = async () =>
      userId !== null &&
      phones !== null &&
      (
        await Promise.all(
          phones.map((phone) => sendPush(phone, toPushNotice(draft, content, userId))),
        )
      ).includes(true);

    if (!alwaysMailed && (await pushToAll())) return 'sent';
    if (!email) return 'failed';
    const state = await sendMail(
      composeNoticeMail(context, draft.kind, content, { ...addressee, email }),
    );
    // Last, so that a mail that is retried does not ring the phone each time.
    if (alwaysMailed && state !== 'waiting') await pushToAll();
    return state;
  };
}
