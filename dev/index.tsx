import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { createApp } from '@/createApp';
import { addresses } from './addresses';
import { listen } from './bus';
import { DevFrame } from './DevFrame';
import { runInSingleTab } from './singleTab';
import { browser } from './standIns/browser';
import { paymentSheet } from './standIns/paymentSheet';
import { createPush } from './standIns/push';

const onPhone: typeof import('@/device/phone') | null =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a browser cannot load these modules
  process.env.EXPO_OS === 'web' ? null : require('@/device/phone');
const parts = onPhone?.phone ?? browser;

function startApp() {
  const { App, runtime } = createApp({
    ...parts,
    apiUrl: addresses.api,
    push: createPush(parts.notifier),
    paymentSheet,
  });
  onPhone?.registerBackgroundWork(runtime);

  listen<{ path: string }>('openLink', ({ path }) => router.navigate(path));
  listen<{ path: string }>('switchUser', async ({ path }) => {
    await runtime.account.signOut();
    const link = new URL(path, addresses.api).searchParams;
    await runtime.signIn.prove({ email: link.get('email') ?? '', code: link.get('code') ?? '' });
  });

  registerRootComponent(() => (
    <DevFrame>
      <App />
    </DevFrame>
  ));
}

if (onPhone) startApp();
else runInSingleTab(startApp);
