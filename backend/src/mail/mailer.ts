export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

/** The mail server works, and turned this one mail down: for good, or for now. */
export class MailRejectedError extends Error {
  constructor(readonly isFinal: boolean) {
    super('The mail was refused');
  }
}

export interface Mailer {
  /** For mail that someone is waiting for. It never queues behind bulk mail. */
  sendNow(mail: Mail): Promise<void>;
  /** Any rejection other than a `MailRejectedError` means that no mail can leave at present. */
  sendBulk(mail: Mail): Promise<void>;
}
