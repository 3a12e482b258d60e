import { MINYAN, type AnswerState } from '@asara/contract/rules/minyan';
import type { Service } from '@asara/contract/schemas/minyan';
import { useTranslation } from 'react-i18next';
import { useMemberships } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { haptics } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n';
import { servicesQuery } from '@/lib/minyan/serviceQueries';
import { findClash, applyLocalState } from '@/lib/minyan/displayedService';
import { entriesOf } from '@/lib/outbox/outbox';
import { useServiceLabels } from './useServiceLabels';

/** Answers for a service through the outbox, after any question that the answer calls for. */
export function useAnswer() {
  const { outbox, prompts, queries, api, transport } = useRuntime();
  const memberships = useMemberships();
  const words = useServiceLabels();
  const { t } = useTranslation();
  const membershipOf = (service: Service) =>
    memberships.find(({ community }) => community.id === service.communityId);

  function questionBeforeConfirming(service: Service) {
    const waiting = entriesOf(outbox.waiting.get(), 'answer').map((entry) => entry.payload);
    const everywhere = memberships.flatMap((membership) =>
      (queries.getQueryData(servicesQuery(api, membership.community.id).queryKey) ?? []).map(
        (other) => applyLocalState(other, membership, waiting, transport.clock.now()),
      ),
    );
    const clash = findClash(service, everywhere);
    if (!clash) return undefined;
    return {
      title: t('minyan.clash.title'),
      message: t('minyan.clash.message', {
        service: words.name(clash),
        time: clash.localTime,
        community: membershipOf(clash)?.community.name,
      }),
      yes: t('minyan.clash.yes'),
      no: t('common.notNow'),
    };
  }

  function questionBeforeSettingOut(service: Service) {
    const isNeeded =
      service.myState === 'confirmed' &&
      service.confirmedCount === MINYAN &&
      membershipOf(service)?.countsTowardMinyan;
    return isNeeded ? t('minyan.stayCounted', { returnObjects: true }) : undefined;
  }

  return async (service: Service, state: AnswerState | null, kaddish?: boolean) => {
    const isConfirming = state === 'confirmed' && service.myState !== 'confirmed';
    const question =
      (isConfirming && questionBeforeConfirming(service)) ||
      (state === 'onTheWay' && questionBeforeSettingOut(service));
    if (question && !(await prompts.ask(question))) return;

    const isTheTenth = isConfirming && service.confirmedCount === MINYAN - 1;
    await outbox
      .add('answer', { serviceId: service.id, state, kaddish, tappedAt: Date.now() })
      .then(isTheTenth ? haptics.succeed : haptics.tap, (error: unknown) =>
        prompts.showToast({
          tone: 'problem',
          message: t('minyan.answerDropped', { reason: getErrorMessage(error) }),
        }),
      );
  };
}
