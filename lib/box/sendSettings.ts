import type { BoxSettings } from '@asara/contract/rules/box';
import { getErrorMessage } from '../i18n';
import type { Sender, SenderTools } from '../outbox/sender';
import type { BoxMirror } from './boxMirror';

export function createBoxSettingsSender(
  { api, prompts }: SenderTools,
  mirror: BoxMirror,
): Sender<Partial<BoxSettings>> {
  return {
    batchSize: 100,
    async send(changes) {
      await api.patch('/box/settings', Object.assign({}, ...changes));
      await mirror.pull();
    },
    onRefused: (_changes, error) =>
      prompts.showToast({ tone: 'problem', message: getErrorMessage(error) }),
  };
}
