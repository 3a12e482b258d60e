import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { launch, openTab } from './support/phone';

const countConfirmations = () => screen.queryAllByText("You're coming").length;

test('a count change in the Minyan list is announced once, where there are no live regions', async () => {
  await launch();
  await openTab('minyan');
  await screen.findByText('Manage minyan');
  const [confirmButton] = await screen.findAllByText("I'll be there");
  const expectedCount = countConfirmations() + 1;
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  fireEvent.press(confirmButton);
  await waitFor(() => expect(countConfirmations()).toBe(expectedCount));

  const expectedCalls =
    Platform.OS === 'ios' ? [[expect.stringMatching(/\d of 10 confirmed$/)]] : [];
  expect(announce.mock.calls).toEqual(expectedCalls);
});
