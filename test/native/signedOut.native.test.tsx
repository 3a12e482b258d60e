import { fireEvent, screen } from '@testing-library/react-native';
import { launch } from './support/phone';

test('the release entry opens on Welcome, and reaches the server', async () => {
  await launch({ signedIn: false });

  const field = await screen.findByPlaceholderText('name@example.org');
  fireEvent.changeText(field, 'nobody@example.org');
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));

  expect(
    await screen.findByText("This address isn't registered with any community yet"),
  ).toBeVisible();
});
