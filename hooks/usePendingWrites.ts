import { replaceEqualDeep } from '@tanstack/react-query';
import { useRuntime, useStore } from '@/contexts/RuntimeContext';
import { entriesOf, type Kind, type Outbox, type Payloads } from '@/lib/outbox/outbox';
import type { Store } from '@/lib/store';

/** The snapshot keeps its identity when another `kind` changes, so a coin re-renders no service. */
function createPayloadStore<K extends Kind>({ waiting }: Outbox, kind: K): Store<Payloads[K][]> {
  let snapshot: Payloads[K][] = [];
  return {
    subscribe: waiting.subscribe,
    get() {
      const payloads = entriesOf(waiting.get(), kind).map((entry) => entry.payload);
      snapshot = replaceEqualDeep(snapshot, payloads);
      return snapshot;
    },
  };
}

/** The writes of one kind that have not reached the server, oldest first. */
export function usePendingWrites<K extends Kind>(kind: K): Payloads[K][] {
  return useStore(createPayloadStore(useRuntime().outbox, kind));
}
