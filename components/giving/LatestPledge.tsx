import { DAY } from '@asara/contract/rules/time';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/RowGroup';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useNow } from '@/hooks/useNow';
import { pledgesQuery } from '@/lib/giving/givingQueries';
import { PledgeRow } from './PledgeRow';

const PAID_IS_NEWS_FOR = 30 * DAY;

export const LatestPledge = () => {
  const { t } = useTranslation();
  const { community } = useActiveMembership();
  const now = useNow(DAY);
  const latest = useQuery(pledgesQuery(useRuntime().api)).data?.find(
    ({ communityId, status, createdAt }) =>
      communityId === community.id &&
      (status === 'open' || (status === 'paid' && now - Date.parse(createdAt) < PAID_IS_NEWS_FOR)),
  );
  if (!latest) return null;
  return (
    <RowGroup title={t('giving.pledges.latest')}>
      <PledgeRow pledge={latest} />
    </RowGroup>
  );
};
