import { Stack } from 'expo-router';
import { useAccountStatus } from '@/hooks/account/useAccountStatus';

export const RootStack = () => {
  const standing = useAccountStatus();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={standing === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={standing !== 'member'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={standing !== 'signedOut'}>
        <Stack.Screen name="add-community" />
        <Stack.Screen name="verify" />
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
    </Stack>
  );
};
