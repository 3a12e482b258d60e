import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail extends Pick<ParsedMail, 'attachments' | 'headers'> {
  to: string;
  subject: string;
  text: string;
  html: string;
  links: string[];
  /** The six digits of a sign-in mail. */
  code?: string;
}

export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;

function toCaughtMail(
  to: string,
  { subject = '', text = '', html, attachments, headers }: ParsedMail,
): CaughtMail {
  const links = text.match(/https?:\/\/\S+/g) ?? [];
  return {
    to,
    subject,
    text,
    html: html || '',
    attachments,
    headers,
    links,
    code: /^\d{6}\b/.exec(subject)?.[0],
  };
}

/** A real SMTP server that keeps what it is sent. */
export async function startMailCatcher() {
  const messages: CaughtMail[] = [];
  const events = new EventEmitter<{ mail: [CaughtMail] }>().setMaxListeners(0);
  /** The SMTP code with which to turn an address down. "*" stands for every address. */
  const refusals = new Map<string, number>();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      const responseCode = refusals.get(address) ?? refusals.get('*');
      done(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : null);
    },
    onData(stream, session, done) {
      simpleParser(stream, { skipTextToHtml: true }).then((parsed) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = toCaughtMail(address, parsed);
          messages.push(mail);
          events.emit('mail', mail);
        }
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which is no error of the catcher's.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const taken = new WeakSet<CaughtMail>();
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    events,
    refusals,
    /** The oldest mail to the address that was not taken yet, waiting for it if need be. */
    async take(to: string): Promise<CaughtMail> {
      for (;;) {
        const mail = messages.find((candidate) => candidate.to === to && !taken.has(candidate));
        if (mail) {
          taken.add(mail);
          return mail;
        }
        await once(events, 'mail');
      }
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
