import { fireEvent, screen } from '@testing-library/react-native';
import { launch } from './support/phone';

const TABS = ['Minyan', 'Box', 'Giving', 'Calendar', 'Settings', 'Admin', 'Home'];

test('the release entry draws every tab of an administrator', async () => {
  await launch();
  expect(await screen.findByRole('radio', { name: /Beth Shalom/ })).toBeVisible();
  expect(screen.getAllByRole('tab')).toHaveLength(TABS.length);

  const headings = new Set();
  for (const name of TABS) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await screen.findByRole('tab', { name, selected: true });
    headings.add(String((await screen.findAllByRole('heading'))[0].props.children));
  }

  expect(headings.size).toBe(TABS.length);
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
