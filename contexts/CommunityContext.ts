import type { Membership } from '@asara/contract/schemas/communities';
import { createContext, use } from 'react';

export const MembershipsContext = createContext<Membership[]>([]);
export const ActiveMembershipContext = createContext<Membership | null>(null);

export const useMemberships = () => use(MembershipsContext);

export function useActiveMembership(): Membership {
  const membership = use(ActiveMembershipContext);
  if (!membership) throw new Error('Only screens under (member) have an active community');
  return membership;
}
