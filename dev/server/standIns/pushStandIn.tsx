import type { PushSender } from '@asara/backend/notices/pushSender';
import type { Notice } from '@asara/contract/schemas/notices';
import type { Bus } from '../bus';
import { BusButton } from '../panel/BusButton';
import type { PanelTool } from '../panel/tool';
import { SCRIPTS } from './scriptedNotices';

const ScriptButton = ({ name, label }: { name: keyof typeof SCRIPTS; label: string }) => (
  <form method="post" action={`/push/${name}`}>
    <button>{label}</button>
  </form>
);

/** Carries the server's real notices, and scripted ones, to the app over the dev bus. */
export function createPushStandIn(bus: Bus) {
  const sent: { token: string; notice: Notice }[] = [];
  /** Tokens that the service no longer knows, or fails on. */
  const troubles = new Map<string, 'gone' | 'down'>();

  const sender: PushSender = {
    async send({ token }, notice) {
      const trouble = troubles.get(token);
      if (trouble === 'down') throw new Error('The push service is down');
      if (trouble) return trouble;
      sent.push({ token, notice });
      bus.publish('push', { token, notice });
      return 'sent';
    },
  };

  const tool: PanelTool = {
    title: 'Notifications',
    render: () => (
      <>
        <div className="buttons">
          <ScriptButton name="callOut" label="Scripted call-out" />
          <ScriptButton name="pledge" label="Scripted pledge" />
          <BusButton topic="noticePermission" payload={{ permission: 'granted' }}>
            Allow
          </BusButton>
          <BusButton topic="noticePermission" payload={{ permission: 'denied' }}>
            Deny
          </BusButton>
        </div>
        <small>Close the app, then tap the notification that is showing:</small>
        <div className="buttons">
          <BusButton topic="coldStartTap" payload={{ answer: '' }}>
            Its message
          </BusButton>
          <BusButton topic="coldStartTap" payload={{ answer: 'onTheWay' }}>
            Its “On my way”
          </BusButton>
        </div>
        <small>
          Real notices pushed: {sent.length}. {sent.at(-1)?.notice.title}
        </small>
      </>
    ),
    addRoutes(http, context) {
      for (const [name, script] of Object.entries(SCRIPTS)) {
        http.post(`/push/${name}`, async (_request, reply) => {
          for (const push of await script(context)) bus.publish('push', push);
          return reply.code(204).send();
        });
      }
    },
  };

  return { sender, tool, sent, troubles };
}
