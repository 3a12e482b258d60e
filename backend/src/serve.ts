import { systemClock, type ServerParts } from './context';
import { createSmtpMailer } from './mail/smtpMailer';
import { openMigratedDatabase } from './migrate';
import { createServer } from './server';
import { OperatorError, readServerSettings } from './settings';

/** Runs the server from the environment's settings, until it is told to stop. */
export async function serve(handedIn: Pick<ServerParts, 'push' | 'payments'>) {
  try {
    const settings = readServerSettings(process.env);
    const database = await openMigratedDatabase(settings.DATABASE_URL);
    const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
    const server = createServer(
      {
        ...handedIn,
        ...database,
        clock: systemClock,
        mailer,
        publicUrl: settings.PUBLIC_URL,
        secret: settings.APP_SECRET,
      },
      { trustProxy: settings.TRUST_PROXY },
    );
    const toldToStop = new Promise((resolve) =>
      process.once('SIGTERM', resolve).once('SIGINT', resolve),
    );
    const stop = await server.start({ host: settings.HOST, port: settings.PORT });

    await toldToStop;
    await stop();
    mailer.close();
    await database.pool.end();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
