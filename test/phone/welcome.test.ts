import { screen } from '@testing-library/react-native';
import { openApp, restartApp } from './support/open-app';
import { newPhone } from './support/phone';
import { tap } from './support/user';

test('a guest with no favorite goes from the welcome to the finder', async () => {
  await openApp({ device: newPhone() });

  await tap('button', 'Continue as a guest');

  expect(await screen.findByRole('searchbox', { name: 'Name, city or ZIP' })).toBeVisible();
});

test('the welcome is not shown again after a restart', async () => {
  const device = await openApp({ device: newPhone() });
  await tap('button', 'Continue as a guest');

  await restartApp(device);

  expect(await screen.findByRole('link', { name: 'Today’s readings' })).toBeVisible();
});
