export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  /** For mail that someone is waiting for. It never queues behind bulk mail. */
  sendNow(mail: Mail): Promise<void>;
  sendBulk(mail: Mail): Promise<void>;
}
