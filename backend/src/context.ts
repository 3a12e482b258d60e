import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/database';
import type { PaymentProvider } from './giving/paymentProvider';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './notices/pushSender';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What an operation needs when it only reads and writes. Operator commands have no more. */
export interface Store extends Database {
  clock: Clock;
}

/** All that the entry point hands to the server. */
export interface ServerParts extends Store {
  mailer: Mailer;
  push?: PushSender;
  payments?: PaymentProvider;
  publicUrl: string;
  secret: string;
}

export interface Context extends ServerParts {
  log: FastifyBaseLogger;
}
