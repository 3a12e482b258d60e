import { MINUTE } from '@asara/contract/rules/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { native } from './support/nativeModules';
import { launch, openLink, setAppState } from './support/phone';

const { authenticateAsync } = native.ExpoLocalAuthentication;
const { preventScreenCapture, enableAppSwitcherProtection } = native.ExpoScreenCapture;
const EVEN_HIDDEN = { includeHiddenElements: true };
const ADDRESS = 'admin@example.org';

async function unlock() {
  authenticateAsync.mockResolvedValueOnce({ success: true });
  fireEvent.press(await screen.findByRole('button', { name: 'Unlock' }));
}

test('the lock holds at launch and after time away, and links arrive once it lifts', async () => {
  await launch({ lockEnabled: true });
  await screen.findByText('Asara is locked');
  expect(authenticateAsync.mock.calls).toEqual([
    [{ promptMessage: 'Unlock Asara', cancelLabel: 'Cancel' }],
  ]);
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtection : preventScreenCapture,
  ).toHaveBeenCalled();

  await openLink('asara://settings');
  expect(screen.queryAllByRole('tab', EVEN_HIDDEN)).toHaveLength(0);
  await unlock();
  expect(await screen.findByText(ADDRESS)).toBeVisible();

  await setAppState('background');
  expect(screen.queryByText(ADDRESS)).toBeNull();
  expect(screen.getByText(ADDRESS, EVEN_HIDDEN)).not.toBeVisible();

  native.Uptime.now.mockReturnValue(6 * MINUTE);
  await setAppState('active');
  expect(authenticateAsync).toHaveBeenCalledTimes(3);
  await openLink('asara://box');
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  await unlock();
  expect(await screen.findByRole('tab', { name: 'Box', selected: true })).toBeVisible();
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
