/** The Swift and Kotlin side of modules that tests steer or jest-expo lacks. */
export const native = {
  ExpoSecureStore: {
    values: new Map(),
    getValueWithKeyAsync: async (key) => native.ExpoSecureStore.values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => native.ExpoSecureStore.values.set(key, value),
    deleteValueWithKeyAsync: async (key) => native.ExpoSecureStore.values.delete(key),
  },
  ExpoLocalAuthentication: {
    getEnrolledLevelAsync: jest.fn(async () => 3),
    authenticateAsync: jest.fn(async () => ({ success: false, error: 'user_cancel' })),
  },
  ExpoScreenCapture: {
    preventScreenCapture: jest.fn(),
    allowScreenCapture: jest.fn(),
    enableAppSwitcherProtection: jest.fn(),
    disableAppSwitcherProtection: jest.fn(),
  },
  ExpoIntentLauncher: { startActivity: jest.fn() },
  ExpoNetwork: new globalThis.expo.NativeModule(),
  ExpoNotificationsEmitter: Object.assign(new globalThis.expo.NativeModule(), {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  }),
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  ExpoGo: null,
  ExpoCrypto: { randomUUID: jest.requireActual('node:crypto').randomUUID },
  ExponentConstants: {
    manifest: jest.requireActual('@/app.config.js'),
    executionEnvironment: 'bare',
  },
  ExtensionStorage: { setString: jest.fn(), reloadWidget: jest.fn() },
  AndroidWidget: { getWidgetInfo: jest.fn(async () => []), drawWidgetById: jest.fn() },
  MidnightAlarm: { redrawAtMidnight: jest.fn() },
  Uptime: { now: jest.fn(() => 0) },
};
