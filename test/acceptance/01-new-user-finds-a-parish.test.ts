import { screen } from '@testing-library/react-native';
import { openApp } from '../phone/support/open-app';
import { newPhone } from '../phone/support/phone';
import { given } from '../phone/support/server';
import { tap, typeInto } from '../phone/support/user';

test('a new user who denies location finds a parish by searching "Spr"', async () => {
  await given.parish({ name: 'St. Brendan', city: 'Springfield' });
  const device = newPhone();
  device.location.answerWith({ status: 'denied' });
  await openApp({ device });

  await tap('button', 'Continue as a guest');
  await tap('button', 'Near me');
  await typeInto('Name, city or ZIP', 'Spr');

  expect(await screen.findByText('St. Brendan')).toBeVisible();
  expect(screen.getByText('Search by city or ZIP instead')).toBeVisible();
});
