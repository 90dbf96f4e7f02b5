import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { returnFromBackground } from './support/user';

test('today is the phone’s own date, though it is tomorrow in Greenwich', async () => {
  await openApp({ device: guestsPhone({ now: '2027-02-09T22:00-06:00' }) });

  expect(await screen.findByRole('heading', { name: 'Tuesday, February 9' })).toBeVisible();
});

test('Home moves on to the next day at midnight', async () => {
  const device = await openApp({ device: guestsPhone({ now: '2027-02-09T23:59:59.500-06:00' }) });
  await screen.findByRole('heading', { name: 'Tuesday, February 9' });

  device.clock.set('2027-02-10T00:00-06:00');

  expect(await screen.findByRole('heading', { name: 'Ash Wednesday' })).toBeVisible();
});

test('the readings move on to today when the app returns from the background', async () => {
  const device = guestsPhone({ now: '2027-02-07T09:00-06:00' });
  await openApp({ device, at: '/readings' });
  await screen.findByRole('heading', { name: 'Gospel' });

  device.clock.set('2027-02-10T07:00-06:00');
  await returnFromBackground();

  expect(await screen.findByText('Joel 2:12-18')).toBeVisible();
});
