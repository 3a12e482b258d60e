import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { RuntimeContext } from '@/contexts/RuntimeContext';
// Records the time zone at launch, so it cannot wait for an inline require.
import '@/lib/box/phoneDate';
import type { Device } from '@/lib/device/device';
import { createRuntime } from '@/lib/runtime';

const routes = require.context('./app', true, /\.tsx$/);

export function createApp(device: Device) {
  void preventAutoHideAsync();
  const runtime = createRuntime(device);
  const App = () => (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeContext>
  );
  return { App, runtime };
}
