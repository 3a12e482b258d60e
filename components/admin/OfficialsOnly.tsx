import { can } from '@asara/contract/rules/roles';
import type { Membership } from '@asara/contract/schemas/communities';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useService } from '@/hooks/minyan/useService';

interface OfficialsOnlyProps {
  membership: Membership;
  children: ReactNode;
}

/** A link can open any screen, and a role can be taken away while one is open. */
export const OfficialsOnly = ({ membership, children }: OfficialsOnlyProps) => {
  const { t } = useTranslation();
  if (can(membership.roles, 'runMinyan')) return children;
  return (
    <Screen leave="back">
      <EmptyState
        icon="key-outline"
        title={t('admin.forOfficials')}
        message={t('common.errors.forbidden')}
      />
    </Screen>
  );
};

interface ManagedServiceProps {
  children(loaded: NonNullable<ReturnType<typeof useService>['data']>): ReactNode;
}

/** Draws an official's screen about the service that the route names. */
export const ManagedService = ({ children }: ManagedServiceProps) => {
  const query = useService(useLocalSearchParams<{ id: string }>().id);
  if (query.data)
    return <OfficialsOnly membership={query.data.membership}>{children(query.data)}</OfficialsOnly>;
  return (
    <Screen leave="back">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
};
