import { useTranslation } from 'react-i18next';
import { useMemberships } from '@/contexts/CommunityContext';

export function useCommunityName(communityId: string) {
  const { t } = useTranslation();
  const membership = useMemberships().find(({ community }) => community.id === communityId);
  return membership?.community.name ?? t('giving.formerCommunity');
}
