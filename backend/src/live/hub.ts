import { can } from '@asara/contract/rules/roles';
import { SECOND } from '@asara/contract/rules/time';
import type { LiveEvent } from '@asara/contract/schemas/notices';
import type { Caller } from '../accounts/caller';
import type { Context } from '../context';
import { sanitizeError } from '../internalErrors';
import type { FindKind } from '../notices/noticeKind';
import type { Signal } from './announce';
import { streamNotices } from './streamNotices';
import { createListener } from './listener';
import { reauthorizeStreams } from './reauthorizeStreams';
import { createStreams, type Stream } from './streams';

const RECHECK_EVERY = 25 * SECOND;

const idsOf = ({ userId, memberships }: Caller) => [
  userId,
  ...memberships.flatMap((membership) => [membership.communityId, ...membership.personIds]),
];

/**
 * Passes signals on to this server's streams. A stream that may have missed something is ended,
 * since its app then reconnects and catches up.
 */
export function createHub(context: Context, findKind: FindKind) {
  const streams = createStreams();
  const endAll = (ended: Stream[]) => ended.forEach((stream) => stream.end());
  const listener = createListener(context.pool, { onSignal, onCut: () => endAll(streams.all()) });
  const timer = setInterval(() => recheckInTurn(streams.all()), RECHECK_EVERY).unref();
  let lastRecheck = Promise.resolve();
  let isStopped = false;

  const giveUpOn = (affected: Stream[]) => (error: unknown) => {
    context.log.warn({ fault: sanitizeError(error) }, 'live streams ended');
    endAll(affected);
  };

  function recheckInTurn(checked: Stream[], news?: LiveEvent) {
    lastRecheck = lastRecheck
      .then(() => reauthorizeStreams(context, streams, checked, news))
      .catch(giveUpOn(checked));
  }

  function onSignal(signal: Signal) {
    if (signal.type === 'refetch') {
      const { scope, communityId, personIds = [], userIds = [] } = signal;
      const named = new Set([communityId, ...personIds, ...userIds]);
      const affected = streams
        .all()
        .filter(({ caller }) => idsOf(caller).some((id) => named.has(id)));
      return recheckInTurn(affected, { type: 'refetch', scope });
    }

    const seated = streams.listByCommunity(signal.communityId);
    if (signal.type === 'counts') {
      const { answer, ...shared } = signal;
      for (const [stream, membership] of seated) {
        const isMine = answer && membership.personIds.includes(answer.personId);
        stream.send(isMine ? { ...shared, change: { ...shared.change, ...answer.mine } } : shared);
      }
    } else if (signal.type === 'services') {
      const { to, ...event } = signal;
      for (const [stream, membership] of seated) if (can(membership.roles, to)) stream.send(event);
    } else {
      const openApps = [...seated.keys()];
      streamNotices(context, findKind, openApps, signal).catch(giveUpOn(openApps));
    }
  }

  return {
    /** Resolves once signals are heard. A stream that joins afterwards misses none. */
    async ready() {
      if (!isStopped) await listener.ready();
    },
    join(stream: Stream, since?: Date) {
      if (isStopped) return stream.end();
      streams.add(stream);
      stream.send({ type: 'ready' });
      if (since) streamNotices(context, findKind, [stream], { since }).catch(giveUpOn([stream]));
    },
    leave: streams.remove,
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await Promise.all([listener.stop(), lastRecheck]);
    },
  };
}
