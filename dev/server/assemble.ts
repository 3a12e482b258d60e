import type { Clock, ServerParts } from '@asara/backend/context';
import { createSmtpMailer } from '@asara/backend/mail/smtpMailer';
import { openMigratedDatabase } from '@asara/backend/migrate';
import { createServer, type ServerOptions } from '@asara/backend/server';
import { createBus } from './bus';
import { startMailCatcher } from './mailCatcher';
import { loginsTool } from './panel/logins';
import { mailboxTool } from './panel/mailbox';
import { startPanel } from './panel/startPanel';
import { createBiometricsSwitch } from './standIns/biometricsSwitch';
import { createPaymentStandIn } from './standIns/paymentStandIn';
import { createPushStandIn } from './standIns/pushStandIn';
import { createWidgetPreview } from './standIns/widgetPreview';

interface Assembly extends ServerOptions {
  databaseUrl: string;
  clock: Clock;
  host: string;
  apiPort: number;
  panelPort: number;
  /** Replaces parts, as `{ payments: undefined }` does to get the release's behaviour. */
  parts?: Partial<ServerParts>;
}

/** The real server with the stand-ins handed in, beside a running mail catcher and dev panel. */
export async function assemble({
  databaseUrl,
  clock,
  host,
  apiPort,
  panelPort,
  parts,
  ...options
}: Assembly) {
  const database = await openMigratedDatabase(databaseUrl);
  const mail = await startMailCatcher();
  const mailer = createSmtpMailer(mail.url, 'Asara <asara@example.org>');
  const bus = createBus();
  const push = createPushStandIn(bus);
  const payments = createPaymentStandIn(bus);
  const url = `http://${host}:${apiPort}`;

  const server = createServer(
    {
      ...database,
      clock,
      mailer,
      push: push.sender,
      payments: payments.provider,
      publicUrl: url,
      secret: 'a secret for development and tests only',
      ...parts,
    },
    options,
  );
  mail.events.on('mail', () => bus.publish('mail'));
  const stopPanel = await startPanel({ host, port: panelPort }, server.context, bus, [
    loginsTool(bus, mail),
    mailboxTool(mail),
    push.tool,
    payments.tool,
    createBiometricsSwitch(bus).tool,
    createWidgetPreview(bus).tool,
  ]);

  return {
    ...server,
    url,
    panelUrl: `http://${host}:${panelPort}`,
    mail,
    bus,
    push,
    payments,
    /** Stop the server itself first. */
    async stopParts() {
      mailer.close();
      await Promise.all([stopPanel(), mail.stop(), database.pool.end()]);
    },
  };
}
