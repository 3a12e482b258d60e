import type { QueryClient } from '@tanstack/react-query';
import type { Api } from '../api/api';
import type { ApiError } from '../api/apiError';
import type { Transport } from '../api/transport';
import type { LocalDatabase } from '../database/localDatabase';
import type { Prompts } from '../prompts';

/** Takes one kind of queued write to the server. Sending the same write twice must be harmless. */
export interface Sender<Payload> {
  batchSize: number;
  /** Stores the server's reply too, since the writes leave the outbox as soon as this resolves. */
  send(batch: Payload[]): Promise<void>;
  /** The server refused for good and the writes were dropped. */
  onRefused(batch: Payload[], error: ApiError): void;
}

export interface SenderTools {
  api: Api;
  transport: Transport;
  queries: QueryClient;
  database: LocalDatabase;
  prompts: Prompts;
}
