import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { phone, registerBackgroundWork } from '@/device/phone';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address before building.");

// A deployment hands in its own `push` and `paymentSheet` here.
const { App, runtime } = createApp({ ...phone, apiUrl });

registerBackgroundWork(runtime);
registerRootComponent(App);
