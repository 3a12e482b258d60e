import type { AnswerState } from '@asara/contract/rules/minyan';
import { MINUTE } from '@asara/contract/rules/time';
import type { Service } from '@asara/contract/schemas/minyan';
import { getErrorMessage, i18n } from '../i18n';
import type { Sender, SenderTools } from '../outbox/sender';
import { storeService } from './serviceQueries';

export interface QueuedAnswer {
  serviceId: string;
  /** Null is "Undo". */
  state: AnswerState | null;
  /** Left as it was when absent. */
  kaddish?: boolean;
  /** By this phone's clock, which is corrected when the tap is sent. */
  tappedAt: number;
}

const CLOCK_TRUSTED_FOR = 2 * MINUTE;

export function createAnswerSender({
  api,
  transport,
  queries,
  prompts,
}: SenderTools): Sender<QueuedAnswer> {
  let lastSent = 0;

  async function sendOne({ serviceId, state, ...tap }: QueuedAnswer) {
    // `api` rejects if the user changes during the request, so the answer stays with its owner.
    if (transport.clock.sinceChecked() > CLOCK_TRUSTED_FOR) await api.get('/health');
    // This phone's taps keep their order even if its clock was set back between two.
    const time = Math.max(
      lastSent,
      Math.min(transport.clock.correct(tap.tappedAt), transport.clock.now()),
    );
    const tappedAt = new Date(time).toISOString();
    const path = `/services/${encodeURIComponent(serviceId)}/attendance`;
    storeService(
      queries,
      await (state
        ? api.put<Service>(path, { ...tap, state, tappedAt })
        : api.delete<Service>(path, { tappedAt })),
    );
    lastSent = time;
  }

  return {
    batchSize: 1,
    async send(batch) {
      for (const answer of batch) await sendOne(answer);
    },
    onRefused(_batch, error) {
      prompts.showToast({
        tone: 'problem',
        message: i18n.t('minyan.answerDropped', { reason: getErrorMessage(error) }),
      });
      void queries.invalidateQueries();
    },
  };
}
