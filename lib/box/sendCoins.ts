import type { BoxEntry, EntriesOutcome } from '@asara/contract/schemas/box';
import { formatDate } from '../dates';
import { currentLanguage, getErrorMessage, i18n } from '../i18n';
import type { Sender, SenderTools } from '../outbox/sender';
import type { Toast } from '../prompts';
import type { BoxMirror } from './boxMirror';

/** A toast replaces the previous one, so one toast must report every rejected coin of a batch. */
function createRejectionToast(coins: BoxEntry[], rejections: EntriesOutcome['refused']): Toast {
  const errorById = new Map(rejections.map(({ id, error }) => [id, error]));
  const errors = [...new Set(errorById.values())];
  const sentences = errors.map((error) => {
    const dates = coins.filter(({ id }) => errorById.get(id) === error).map(({ date }) => date);
    const lastDate = dates.reduce((latest, date) => (date > latest ? date : latest));
    return i18n.t(`box.refused.${error}`, {
      count: dates.length,
      date: formatDate(lastDate, 'dayMonthYear', currentLanguage()),
    });
  });
  return {
    tone: errors.every((error) => error === 'date_taken') ? 'plain' : 'problem',
    message: sentences.join(' '),
  };
}

export function createCoinSender(
  { api, prompts }: SenderTools,
  mirror: BoxMirror,
): Sender<BoxEntry> {
  return {
    batchSize: 500,
    async send(coins) {
      const { refused } = await api.post<EntriesOutcome>('/box/entries', coins);
      await mirror.pull();
      if (refused.length > 0) prompts.showToast(createRejectionToast(coins, refused));
    },
    onRefused: (_coins, error) =>
      prompts.showToast({
        tone: 'problem',
        message: i18n.t('box.refused.all', { reason: getErrorMessage(error) }),
      }),
  };
}
