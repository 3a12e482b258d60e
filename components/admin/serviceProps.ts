import type { Community } from '@asara/contract/schemas/communities';
import type { Service } from '@asara/contract/schemas/minyan';

export interface ServiceProps {
  service: Service;
  community: Community;
}
