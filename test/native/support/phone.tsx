import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { AppRegistry, AppState, Linking } from 'react-native';
import { native } from './nativeModules';

const demo = JSON.parse(process.env.DEMO);

/** Gives a function that sends an event to whoever listens to `source`. */
function eventsOf(source) {
  const listeners = new Set();
  source.addEventListener = (_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (event) => act(async () => [...listeners].forEach((listener) => listener(event)));
}

export const setAppState = eventsOf(AppState);
const sendLink = eventsOf(Linking);
export const openLink = (url) => sendLink({ url });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Runs the release entry and draws what it registers. A test file can do so once. */
export async function launch({ signedIn = true, ...settings } = {}) {
  if (signedIn) {
    await AsyncStorage.setItem('settings', JSON.stringify({ user: demo.user, ...settings }));
    native.ExpoSecureStore.values.set('tokens', JSON.stringify(demo.tokens));
  }
  jest.requireActual('@/index');
  const App = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<App />);
}
