import type { Widget } from '@/lib/device/widget';
import { createQueue } from '@/lib/concurrency';
import { postToPanel } from '../bus';

const KEY = 'standIn.widget';
const inTurn = createQueue();

/** The panel is this phone's home screen, so it also needs the phone's zone. */
function sendToPanel() {
  inTurn(() =>
    postToPanel('/bus/widget', {
      content: JSON.parse(localStorage.getItem(KEY) ?? 'null'),
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
  ).catch(() => addEventListener('online', sendToPanel, { once: true }));
}

export const widget: Widget = {
  async show(content) {
    localStorage.setItem(KEY, JSON.stringify(content));
    sendToPanel();
  },
};
