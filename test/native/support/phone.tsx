import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, BackHandler, Linking } from 'react-native';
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

const backListeners = [];
BackHandler.addEventListener = (_type, listener) => {
  backListeners.push(listener);
  return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
};
/** Like Android, calls the listeners from the newest until one returns true. */
export const pressBackButton = () =>
  act(async () => void backListeners.findLast((listener) => listener()));

export const findTab = (routeName) => screen.findByTestId(`tab-${routeName}`);
export const openTab = async (routeName) => fireEvent.press(await findTab(routeName));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/**
 * Runs the release entry and renders its root component. Later calls in a test file reuse the
 * first call's runtime and `settings`, as a new Android activity does.
 */
export async function launch({ signedIn = true, ...settings } = {}) {
  if (signedIn) {
    await AsyncStorage.setItem('settings', JSON.stringify({ user: demo.user, ...settings }));
    native.ExpoSecureStore.values.set('tokens', JSON.stringify(demo.tokens));
  }
  jest.requireActual('@/index');
  const App = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<App />);
}
