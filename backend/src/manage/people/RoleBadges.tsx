import { can, type Role } from '@asara/contract/rules/roles';
import { rosterText } from '../../roster/text';
import { useText } from '../frame/pageSettings';
import { Badge } from '../ui/Badge';

/** The commonest first. */
export const ROLES_AS_LISTED = ['member', 'donor', 'official', 'admin'] as const;

export const RoleBadges = ({ roles }: { roles: Role[] }) => {
  const text = useText(rosterText);
  return roles.map((role) => (
    <Badge key={role} label={text.roles[role]} tone={can([role], 'runMinyan') ? 'brass' : 'blue'} />
  ));
};
