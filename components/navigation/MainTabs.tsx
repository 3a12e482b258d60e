import { can } from '@asara/contract/rules/roles';
import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useDeferredValue, type PropsWithChildren } from 'react';
import { size } from '@/constants/theme';
import { ActiveMembershipContext, useActiveMembership } from '@/contexts/CommunityContext';
import { TabBarCoverContext } from '@/contexts/TabBarContext';
import { TabBar } from './TabBar';

/** On a switch of community, the tab in view is drawn first and the hidden ones afterwards. */
const TabScene = ({ children }: PropsWithChildren) => {
  const membership = useActiveMembership();
  const unhurried = useDeferredValue(membership);
  return (
    <ActiveMembershipContext value={useIsFocused() ? membership : unhurried}>
      <TabBarCoverContext value={size.tabBar}>{children}</TabBarCoverContext>
    </ActiveMembershipContext>
  );
};

export const MainTabs = () => {
  const isAdmin = can(useActiveMembership().roles, 'administer');
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="minyan" />
      <Tabs.Screen name="box" />
      <Tabs.Screen name="giving" />
      <Tabs.Screen name="calendar" />
      <Tabs.Screen name="settings" />
      <Tabs.Protected guard={isAdmin}>
        <Tabs.Screen name="admin" />
      </Tabs.Protected>
    </Tabs>
  );
};
