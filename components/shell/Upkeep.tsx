import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMemberships } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useProfileSync } from '@/hooks/account/useProfileSync';
import { useBoxUpkeep } from '@/hooks/box/useBoxUpkeep';
import { useCalendarUpkeep } from '@/hooks/calendar/useCalendarUpkeep';
import { useGivingUpkeep } from '@/hooks/giving/useGivingUpkeep';
import { useNoticeUpkeep } from '@/hooks/notices/useNoticeUpkeep';
import { useStayFresh } from '@/hooks/useStayFresh';
import { useSystemSettingsSync } from '@/hooks/useSystemSettingsSync';
import { useWidgetUpkeep } from '@/hooks/widget/useWidgetUpkeep';
import { forgetOtherCommunities, membershipsQuery } from '@/lib/communities/memberships';
import { servicesQuery } from '@/lib/minyan/serviceQueries';

// Work that goes on whichever screen is open. These draw nothing, so it never redraws a screen.

export const PhoneUpkeep = () => {
  useSystemSettingsSync();
  useWidgetUpkeep();
  return null;
};

export const AccountUpkeep = () => {
  const { api, queries } = useRuntime();
  const { data: memberships, dataUpdatedAt } = useQuery(membershipsQuery(api));
  useEffect(() => {
    if (memberships) forgetOtherCommunities(queries, memberships);
  }, [memberships, dataUpdatedAt, queries]);
  useStayFresh();
  useProfileSync();
  useBoxUpkeep();
  return null;
};

export const MemberUpkeep = () => {
  const { api } = useRuntime();
  // Fetched ahead, so that a switch never waits.
  useQueries({
    queries: useMemberships().map(({ community }) => servicesQuery(api, community.id)),
  });
  useCalendarUpkeep();
  useGivingUpkeep();
  useNoticeUpkeep();
  return null;
};
