import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { ToastBar } from '@/components/ui/ToastBar';
import { size } from '@/constants/theme';
import { findTab, launch, openTab, pressBackButton } from './support/phone';

const TAB_TEXTS = {
  index: 'Charity box',
  minyan: 'Manage minyan',
  box: 'Daily coin',
  giving: 'Donations',
  calendar: /^[A-Z][a-z]+ 20\d\d$/,
  settings: 'admin@example.org',
  admin: 'Management area',
};

async function openSettingsSheet(rowTitle) {
  await openTab('settings');
  fireEvent.press(await screen.findByText(rowTitle));
  await screen.findByLabelText('Close');
}

beforeEach(() => launch());

test.each(Object.entries(TAB_TEXTS))('the %s tab renders', async (routeName, expectedText) => {
  await openTab(routeName);
  expect((await screen.findAllByText(expectedText))[0]).toBeVisible();
});

test('a Text with aria-live is a native live region', async () => {
  await openTab('calendar');
  expect(await screen.findByText(TAB_TEXTS.calendar)).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

test('a switch has a native accessibility label', async () => {
  await openTab('settings');
  expect(await screen.findByLabelText('Shabbat and festivals')).toHaveProp('accessibilityLabel');
});

test('a tab has a role that the screen reader announces', async () => {
  expect(await findTab('box')).toHaveProp('role', Platform.OS === 'ios' ? 'button' : 'tab');
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await openSettingsSheet('Language');
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('toasts move above the keyboard', async () => {
  await findTab('index');
  const layer = screen.UNSAFE_getByType(ToastBar).findByType('View');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  const showEvent = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => {
    await layer.props.onLayout({ nativeEvent: { layout }, persist() {} });
    DeviceEventEmitter.emit(showEvent, { endCoordinates: { screenY: 544, height: 300 } });
  });

  expect(layer).toHaveStyle({ paddingBottom: 300 - size.tabBar });
});

test('the theme setting applies to native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openSettingsSheet('Theme');
  fireEvent.press(screen.getByText('Dark'));
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet and stays on its screen', async () => {
    await openSettingsSheet('Language');
    await pressBackButton();

    expect(screen.queryByText('Français')).toBeNull();
    expect(await findTab('settings')).toBeSelected();
  });
}
