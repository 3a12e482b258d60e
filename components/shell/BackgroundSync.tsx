import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMemberships } from '@/contexts/CommunityContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useProfileSync } from '@/hooks/account/useProfileSync';
import { useBoxSync } from '@/hooks/box/useBoxSync';
import { useCalendarSync } from '@/hooks/calendar/useCalendarSync';
import { useGivingSync } from '@/hooks/giving/useGivingSync';
import { useNoticeSync } from '@/hooks/notices/useNoticeSync';
import { useAutoRefresh } from '@/hooks/useAutoRefresh';
import { useSystemSettingsSync } from '@/hooks/useSystemSettingsSync';
import { useWidgetSync } from '@/hooks/widget/useWidgetSync';
import { forgetOtherCommunities, membershipsQuery } from '@/lib/communities/memberships';
import { servicesQuery } from '@/lib/minyan/serviceQueries';

// Work that goes on whichever screen is open. These draw nothing, so it never redraws a screen.

export const DeviceSync = () => {
  useSystemSettingsSync();
  useWidgetSync();
  return null;
};

export const AccountSync = () => {
  const { api, queries } = useRuntime();
  const { data: memberships, dataUpdatedAt } = useQuery(membershipsQuery(api));
  useEffect(() => {
    if (memberships) forgetOtherCommunities(queries, memberships);
  }, [memberships, dataUpdatedAt, queries]);
  useAutoRefresh();
  useProfileSync();
  useBoxSync();
  return null;
};

export const MemberSync = () => {
  const { api } = useRuntime();
  // Fetched ahead, so that a switch never waits.
  useQueries({
    queries: useMemberships().map(({ community }) => servicesQuery(api, community.id)),
  });
  useCalendarSync();
  useGivingSync();
  useNoticeSync();
  return null;
};
