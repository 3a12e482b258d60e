import { useState } from 'react';
import { Screen } from '@/components/screen/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useKnownServices } from '@/hooks/minyan/useKnownServices';
import type { ServiceFormSource } from '@/hooks/minyan/useServiceForm';
import { ManagedService, OfficialsOnly } from './OfficialsOnly';
import { ServiceForm } from './ServiceForm';

const FormWithDefaults = (props: Omit<ServiceFormSource, 'known'>) => {
  const known = useKnownServices(props.community.id);
  if (known) return <ServiceForm {...props} known={known} />;
  return (
    <Screen leave="cancel">
      <Skeleton />
    </Screen>
  );
};

export const NewServiceScreen = () => {
  // A tap on a notification can change the active community while the form is open.
  const [membership] = useState(useActiveMembership());
  return (
    <OfficialsOnly membership={membership}>
      <FormWithDefaults community={membership.community} />
    </OfficialsOnly>
  );
};

export const EditServiceScreen = () => (
  <ManagedService>
    {({ service, membership, attendees }) => (
      <FormWithDefaults community={membership.community} existing={service} attendees={attendees} />
    )}
  </ManagedService>
);
