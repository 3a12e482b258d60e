import type { Membership } from '@asara/contract/schemas/communities';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AnswerButtons } from '@/components/minyan/AnswerButtons';
import { NoServices } from '@/components/minyan/NoServices';
import { ServiceHero } from '@/components/minyan/ServiceHero';
import { ServiceRow } from '@/components/minyan/ServiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import { useCommunityTime } from '@/hooks/communities/useCommunityTime';
import { useFormat } from '@/hooks/useFormat';
import type { DisplayedService } from '@/lib/minyan/displayedService';

interface NextServicesProps {
  services: DisplayedService[];
  membership: Membership;
}

export const NextServices = ({ services: [next, ...later], membership }: NextServicesProps) => {
  const format = useFormat();
  const { today } = useCommunityTime(membership.community);
  if (!next) return <NoServices />;
  return (
    <>
      <Touchable role="link" onPress={() => router.push(`/service/${next.id}`)} style={styles.hero}>
        <ServiceHero service={next} membership={membership} />
      </Touchable>
      <AnswerButtons brief service={next} />
      {later.length > 0 && (
        <RowGroup>
          {later.map((service) => (
            <ServiceRow
              key={service.id}
              service={service}
              when={`${format.day(service.localDate, today, 'brief')} ${service.localTime}`}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};

const styles = StyleSheet.create({ hero: { borderRadius: radius.card } });
