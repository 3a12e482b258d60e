import { MINYAN } from '@asara/contract/rules/minyan';
import type { Notice } from '@asara/contract/schemas/notices';
import { membershipsQuery } from '../communities/memberships';
import type { NoticeTap } from '../device/notifier';
import { i18n } from '../i18n';
import { servicesQuery } from '../minyan/serviceQueries';
import { applyLocalState } from '../minyan/displayedService';
import { entriesOf } from '../outbox/outbox';
import type { Runtime } from '../runtime';
import { runOnce } from './runOnce';
import { isForUser } from './showNotice';

function isNeededForTen({ queries, api, outbox, transport }: Runtime, notice: Notice): boolean {
  const membership = queries
    .getQueryData(membershipsQuery(api).queryKey)
    ?.find(({ community }) => community.id === notice.communityId);
  const service = queries
    .getQueryData(servicesQuery(api, notice.communityId).queryKey)
    ?.find(({ id }) => id === notice.answerServiceId);
  if (!service || !membership?.countsTowardMinyan) return false;
  const waiting = entriesOf(outbox.waiting.get(), 'answer').map((entry) => entry.payload);
  const shown = applyLocalState(service, membership, waiting, transport.clock.now());
  return shown.myState === 'confirmed' && shown.confirmedCount === MINYAN;
}

/** A second notification about the same service, with no buttons. */
export const createFollowUpNotice = (notice: Notice, words: Partial<Notice>): Notice => ({
  ...notice,
  ...words,
  id: `${notice.id}.followUp`,
  answerServiceId: undefined,
});

/** Puts a notification's button into the outbox, once, by however many ways the tap arrives. */
export async function answerFromNotice(runtime: Runtime, { notice, answer, opensApp }: NoticeTap) {
  const { outbox, prompts, device } = runtime;
  const serviceId = notice.answerServiceId;
  if (!answer || !serviceId || !isForUser(runtime, notice)) return;
  const queue = () => outbox.add('answer', { serviceId, state: answer, tappedAt: Date.now() });

  await runOnce(`${answer} ${notice.id}`, async () => {
    if (answer === 'confirmed' || !isNeededForTen(runtime, notice)) return queue();

    const question = i18n.t('minyan.stayCounted', { returnObjects: true });
    if (opensApp) return void prompts.ask(question).then((yes) => (yes ? queue() : undefined));
    // Nothing can be asked outside the app, so the user stays counted and is told why.
    return device.notifier.show(
      createFollowUpNotice(notice, {
        title: i18n.t('notices.stillCounted'),
        body: question.message,
      }),
    );
  });
}
