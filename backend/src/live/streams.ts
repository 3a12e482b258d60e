import type { LiveEvent } from '@asara/contract/schemas/notices';
import type { Caller, CallerMembership } from '../accounts/caller';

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
  const byCommunity = new Map<string, Map<Stream, CallerMembership>>();
  const has = (stream: Stream) => bySession.get(stream.caller.sessionId) === stream;

  function remove(stream: Stream) {
    if (!has(stream)) return;
    bySession.delete(stream.caller.sessionId);
    for (const { communityId } of stream.caller.memberships)
      byCommunity.get(communityId)?.delete(stream);
  }

  function add(stream: Stream) {
    bySession.get(stream.caller.sessionId)?.end();
    bySession.set(stream.caller.sessionId, stream);
    for (const membership of stream.caller.memberships) {
      const streamsByCommunity =
        byCommunity.get(membership.communityId) ?? new Map<Stream, CallerMembership>();
      byCommunity.set(membership.communityId, streamsByCommunity.set(stream, membership));
    }
  }

  return {
    add,
    remove,
    all: () => [...bySession.values()],
    listByCommunity: (communityId: string) =>
      byCommunity.get(communityId) ?? new Map<Stream, CallerMembership>(),
    setMemberships(stream: Stream, caller: Caller) {
      if (!has(stream)) return;
      remove(stream);
      stream.caller = caller;
      add(stream);
    },
  };
}
