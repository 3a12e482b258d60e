import { useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { useEffect } from 'react';
import { Screen } from '@/components/screen/Screen';
import { MemberSync } from '@/components/shell/BackgroundSync';
import { Deferred } from '@/components/ui/Deferred';
import { Loaded } from '@/components/ui/Loaded';
import { ActiveMembershipContext, MembershipsContext } from '@/contexts/CommunityContext';
import { useRuntime, useSetting } from '@/contexts/RuntimeContext';
import { membershipsQuery } from '@/lib/communities/memberships';

/** The screens of someone who belongs to a community. Each can count on an active one. */
export const MemberStack = () => {
  const { api } = useRuntime();
  const { data, error, refetch } = useQuery(membershipsQuery(api));
  const activeId = useSetting('activeCommunityId');
  const isExpired = useSetting('signInExpired');

  useEffect(() => {
    if (isExpired) router.navigate('/verify');
  }, [isExpired]);

  const active = data?.find(({ community }) => community.id === activeId) ?? data?.[0];
  if (!data || !active) {
    return (
      <Screen sky="other">
        <Loaded query={{ data, error, refetch }}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <MembershipsContext value={data}>
      <ActiveMembershipContext value={active}>
        <Stack screenOptions={{ headerShown: false }} />
        <Deferred>
          <MemberSync />
        </Deferred>
      </ActiveMembershipContext>
    </MembershipsContext>
  );
};
