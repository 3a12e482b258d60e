import { createTransport } from 'nodemailer';
import { MailRejectedError, type Mailer } from './mailer';

// A hanging mail server must fail before the app gives up on its request.
const timeouts = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

function rethrow(error: Error & { code?: string; command?: string; responseCode?: number }): never {
  const { code, command, responseCode = 500 } = error;
  const isAboutThisMail = code === 'EMESSAGE' || (code === 'EENVELOPE' && command !== 'MAIL FROM');
  throw isAboutThisMail ? new MailRejectedError(responseCode >= 500) : error;
}

export function createSmtpMailer(url: string, from: string): Mailer & { close(): void } {
  const direct = createTransport({ url, ...timeouts }, { from });
  const pooled = createTransport(
    { url, ...timeouts, pool: true, maxConnections: 5, maxMessages: Infinity },
    { from },
  );
  return {
    sendNow: async (mail) => void (await direct.sendMail(mail)),
    sendBulk: async (mail) => void (await pooled.sendMail(mail).catch(rethrow)),
    close() {
      direct.close();
      pooled.close();
    },
  };
}
