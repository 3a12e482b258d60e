import { takesAnswers } from '@asara/contract/rules/minyan';
import { StyleSheet, View } from 'react-native';
import { BoxTile } from '@/components/box/BoxTile';
import { TefillinTile } from '@/components/calendar/TefillinTile';
import { LatestPledge } from '@/components/giving/LatestPledge';
import { NotificationsBanner } from '@/components/notices/NotificationsBanner';
import { Screen } from '@/components/screen/Screen';
import { Loaded } from '@/components/ui/Loaded';
import { space } from '@/constants/theme';
import { useActiveMembership } from '@/contexts/CommunityContext';
import { useServices } from '@/hooks/minyan/useServices';
import { NextServices } from './NextServices';

const SERVICES_SHOWN = 3;

export const HomeScreen = () => {
  const membership = useActiveMembership();
  const services = useServices(membership);
  const next = services.data
    ?.filter((service) => takesAnswers(service.status))
    .slice(0, SERVICES_SHOWN);

  return (
    <Screen withChips refreshable sky={next?.[0]?.type ?? 'other'}>
      <Loaded query={{ ...services, data: next }}>
        {(loaded) => <NextServices services={loaded} membership={membership} />}
      </Loaded>
      <NotificationsBanner />
      <View style={styles.tiles}>
        <TefillinTile />
        <BoxTile />
      </View>
      <LatestPledge />
    </Screen>
  );
};

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: space.md } });
