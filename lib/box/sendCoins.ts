import type { BoxEntry, EntriesOutcome } from '@asara/contract/schemas/box';
import { formatDate } from '../dates';
import { currentLanguage, explain, i18n } from '../i18n';
import type { Sender, SenderTools } from '../outbox/sender';
import type { BoxMirror } from './boxMirror';

export function createCoinSender(
  { api, prompts }: SenderTools,
  mirror: BoxMirror,
): Sender<BoxEntry> {
  return {
    batchSize: 500,
    async send(coins) {
      const { refused } = await api.post<EntriesOutcome>('/box/entries', coins);
      await mirror.pull();
      for (const { id, date } of coins) {
        const error = refused.find((refusal) => refusal.id === id)?.error;
        if (!error) continue;
        prompts.tell({
          tone: error === 'date_taken' ? 'plain' : 'problem',
          message: i18n.t(`box.refused.${error}`, {
            date: formatDate(date, 'dayMonthYear', currentLanguage()),
          }),
        });
      }
    },
    onRefused: (_coins, error) =>
      prompts.tell({
        tone: 'problem',
        message: i18n.t('box.refused.all', { reason: explain(error) }),
      }),
  };
}
