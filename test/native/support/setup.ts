import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { native } from './nativeModules';

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const core = jest.requireMock('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const fromPreset = core[lookUp];
  core[lookUp] = (name) => (name in native ? native[name] : fromPreset(name));
}
globalThis.expo.modules.ExtensionStorage = native.ExtensionStorage;
NativeModules.AndroidWidget = native.AndroidWidget;
for (const name of [
  'WebViewModule',
  'DatePicker',
  'TimePicker',
  'MaterialDatePicker',
  'MaterialTimePicker',
])
  NativeModules[`RNC${name}`] = {};

configure({ asyncUtilTimeout: 30_000 });

// Responses from the real server update state at any time, so they cannot be wrapped in `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
