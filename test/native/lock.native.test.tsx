import { MINUTE } from '@asara/contract/rules/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { native } from './support/nativeModules';
import { findTab, launch, openLink, openTab, pressBackButton, setAppState } from './support/phone';

const { authenticateAsync } = native.ExpoLocalAuthentication;
const { preventScreenCapture, enableAppSwitcherProtection } = native.ExpoScreenCapture;
const INCLUDE_HIDDEN = { includeHiddenElements: true };
const EMAIL = 'admin@example.org';

async function unlockApp() {
  authenticateAsync.mockResolvedValueOnce({ success: true });
  fireEvent.press(await screen.findByRole('button', { name: 'Unlock' }));
}

async function openSettings() {
  await unlockApp();
  await openTab('settings');
  await screen.findByText(EMAIL);
}

async function backgroundApp(duration) {
  await setAppState('background');
  native.Uptime.now.mockReturnValue(native.Uptime.now() + duration);
  await setAppState('active');
}

describe('with the lock enabled', () => {
  beforeEach(async () => {
    authenticateAsync.mockClear();
    await launch({ lockEnabled: true });
    await screen.findByText('Asara is locked');
  });

  test('a link opened before unlocking arrives afterwards', async () => {
    await openLink('asara://settings');
    await unlockApp();
    expect(await screen.findByText(EMAIL)).toBeVisible();
  });

  test('a launch prompts once, with the passcode fallback left on', () => {
    expect(authenticateAsync.mock.calls).toEqual([
      [{ promptMessage: 'Unlock Asara', cancelLabel: 'Cancel' }],
    ]);
  });

  test('no screen is mounted before unlocking', () => {
    expect(screen.queryByTestId('tab-index', INCLUDE_HIDDEN)).toBeNull();
  });

  test('the app is hidden in the app switcher', () => {
    const hideApp = Platform.OS === 'ios' ? enableAppSwitcherProtection : preventScreenCapture;
    expect(hideApp).toHaveBeenCalled();
  });

  test('in the background, the screens stay mounted but hidden', async () => {
    await openSettings();
    await setAppState('background');
    expect(screen.getByText(EMAIL, INCLUDE_HIDDEN)).not.toBeVisible();
  });

  test('a link opened after the five-minute timeout arrives after unlocking', async () => {
    await openSettings();
    await backgroundApp(6 * MINUTE);
    await openLink('asara://box');
    await unlockApp();
    expect(await findTab('box')).toBeSelected();
  });

  if (Platform.OS === 'android') {
    test('the back button exits the app, and leaves a sheet behind the lock open', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
      await openSettings();
      fireEvent.press(screen.getByText('Language'));
      await screen.findByText('Français');
      await backgroundApp(6 * MINUTE);

      await pressBackButton();
      await unlockApp();
      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(await screen.findByText('Français')).toBeOnTheScreen();
    });
  }
});

test.each([
  [0, 'none'],
  [1, 'passcode'],
  [2, 'biometrics'],
  [3, 'biometrics'],
])('security level %i means %s', async (level, check) => {
  native.ExpoLocalAuthentication.getEnrolledLevelAsync.mockResolvedValueOnce(level);
  expect(await jest.requireActual('@/device/biometrics').biometrics.enrolled()).toBe(check);
});
