import { requestCode } from '@asara/backend/accounts/signIn';
import type { Bus } from '../bus';
import { TEST_LOGINS } from '../demo/cast';
import type { MailCatcher } from '../mailCatcher';
import { signInPathOf } from './mailbox';
import type { PanelTool } from './tool';

export const loginsTool = (bus: Bus, mail: MailCatcher): PanelTool => ({
  title: 'Test logins',
  render: () =>
    TEST_LOGINS.map(({ email, about }) => (
      <div className="row" key={email}>
        <div>
          <b>{email}</b>
          <small>{about}</small>
        </div>
        <form method="post" action="/logins">
          <button name="email" value={email}>
            Sign in
          </button>
        </form>
      </div>
    )),
  addRoutes(http, context) {
    http.post<{ Body: { email: string } }>('/logins', async ({ body: { email }, ip }, reply) => {
      // Lifts the resend wait, then follows the mailed link as a person would.
      await context.pool.query('delete from sign_in_codes where email = $1', [email]);
      await requestCode(context, { email, clientIp: ip, language: 'en' });
      const sent = mail.messages.findLast((message) => message.to === email && message.code);
      if (sent) bus.publish('switchUser', { path: signInPathOf(sent) });
      return reply.code(204).send();
    });
  },
});
