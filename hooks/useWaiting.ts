import { useRuntime, useStore } from '@/contexts/RuntimeContext';
import { entriesOf, type Kind, type Payloads } from '@/lib/outbox/outbox';

/** The writes of one kind that have not reached the server, oldest first. */
export function useWaiting<K extends Kind>(kind: K): Payloads[K][] {
  return entriesOf(useStore(useRuntime().outbox.waiting), kind).map((entry) => entry.payload);
}
