import { screen } from '@testing-library/react-native';
import { openApp, restartApp } from '../phone/support/open-app';
import { guestsPhone } from '../phone/support/phone';
import { openTab, tap } from '../phone/support/user';

test('the Act of Hope, once starred, appears in the empty Starred row', async () => {
  await openApp({ device: guestsPhone() });
  await openTab('Pray');
  await screen.findByText(/^Tap the star beside a prayer/);

  await tap('button', 'Star Act of Hope');

  expect(await screen.findByRole('button', { name: 'Act of Hope, starred' })).toBeVisible();
});

test('a star given on the prayer’s page survives a restart', async () => {
  const device = await openApp({ device: guestsPhone(), at: '/prayers/act-of-hope' });
  await tap('button', 'Star Act of Hope');

  await restartApp(device);
  await openTab('Pray');

  expect(await screen.findByRole('button', { name: 'Act of Hope, starred' })).toBeVisible();
});
