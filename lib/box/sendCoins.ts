import type { Sender, SenderTools } from '@/lib/outbox/sender';

export type QueuedCoin = object; // SLOT

export const createCoinSender = (_tools: SenderTools): Sender<QueuedCoin> => ({
  batchSize: 1,
  send: async () => {},
  onRefused: () => {},
});
