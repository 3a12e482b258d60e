import type { LiveEvent } from '@asara/contract/schemas/notices';
import type { Caller, Seat } from '../accounts/caller';

/** One open app. */
export interface Stream {
  caller: Caller;
  send(event: LiveEvent): void;
  end(): void;
}

export type Streams = ReturnType<typeof createStreams>;

/** This server's open streams: one a sign-in, found by community. */
export function createStreams() {
  const bySession = new Map<string, Stream>();
  const byCommunity = new Map<string, Map<Stream, Seat>>();
  const has = (stream: Stream) => bySession.get(stream.caller.sessionId) === stream;

  function remove(stream: Stream) {
    if (!has(stream)) return;
    bySession.delete(stream.caller.sessionId);
    for (const { communityId } of stream.caller.seats) byCommunity.get(communityId)?.delete(stream);
  }

  function add(stream: Stream) {
    bySession.get(stream.caller.sessionId)?.end();
    bySession.set(stream.caller.sessionId, stream);
    for (const seat of stream.caller.seats) {
      const seated = byCommunity.get(seat.communityId) ?? new Map<Stream, Seat>();
      byCommunity.set(seat.communityId, seated.set(stream, seat));
    }
  }

  return {
    add,
    remove,
    all: () => [...bySession.values()],
    seatedIn: (communityId: string) => byCommunity.get(communityId) ?? new Map<Stream, Seat>(),
    reseat(stream: Stream, caller: Caller) {
      if (!has(stream)) return;
      remove(stream);
      stream.caller = caller;
      add(stream);
    },
  };
}
