// These strings are what installed apps have saved. Never edit one: add a test for a new format.
import { screen, waitFor } from '@testing-library/react-native';
import { starsInAccountOf } from './support/account';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';
import { signInAs } from './support/sign-in';

test('favorites saved in the first format still open', async () => {
  const device = guestsPhone();
  device.storage.set(
    'favorites.v1',
    '{"parishes":[{"id":"3f0c1f0e-6f0b-4c56-9d0a-1b2c3d4e5f60","name":"St. Brendan","city":"Springfield","region":"IL","postalCode":"62701","timezone":"America/Chicago","calendarRegion":"us"}],"selectedId":"3f0c1f0e-6f0b-4c56-9d0a-1b2c3d4e5f60"}',
  );

  await openApp({ device });

  expect(await screen.findByRole('button', { name: /Showing St. Brendan/ })).toBeVisible();
});

test('a session saved in the first format still opens', async () => {
  const device = guestsPhone();
  device.network.setConnected(false);
  device.keychain.set('tokens.v1', '{"current":"a-token","ended":[]}');
  device.storage.set(
    'account.v1',
    '{"user":{"id":"7a1d2e3f-0b1c-4d2e-8f3a-4b5c6d7e8f90","displayName":"Mary Byrne","email":"mary@example.org","phone":null,"phoneVerified":false,"language":"en","createdAt":"2027-01-07T15:00:00.000Z","isPublisher":false,"grants":[]}}',
  );

  await openApp({ device, at: '/profile' });

  expect(await screen.findByDisplayValue('Mary Byrne')).toBeVisible();
});

test('stars saved in the first format still open', async () => {
  const device = guestsPhone();
  device.storage.set('starred-prayers.v1', '{"prayerIds":["act-of-hope"]}');

  await openApp({ device, at: '/pray' });

  expect(await screen.findByRole('button', { name: 'Act of Hope, starred' })).toBeVisible();
});

test('reminders saved in the first format still open', async () => {
  const device = guestsPhone();
  device.network.setConnected(false);
  device.storage.set(
    'reminders.v1',
    '{"holyDays":true,"readings":true,"readingsTime":"06:30","minutesBefore":60,"events":[{"id":"5b2e7c1a-3d4f-4a6b-8c9d-0e1f2a3b4c5d","parish":{"id":"3f0c1f0e-6f0b-4c56-9d0a-1b2c3d4e5f60","name":"St. Brendan","city":"Springfield","region":"IL","postalCode":"62701","timezone":"America/Chicago","calendarRegion":"us"},"eventId":"9c8b7a6d-5e4f-4321-a0b1-c2d3e4f5a6b7","title":"Family Mass","namesakeIds":[],"date":null}]}',
  );

  await openApp({ device, at: '/reminders' });

  expect(await screen.findByText('Family Mass')).toBeVisible();
});

test('changes held in the first format are still sent', async () => {
  const user = await given.user({ id: '7a1d2e3f-0b1c-4d2e-8f3a-4b5c6d7e8f90' });
  const device = guestsPhone();
  device.storage.set(
    'held/star-changes.v1',
    '[{"owner":{"id":"7a1d2e3f-0b1c-4d2e-8f3a-4b5c6d7e8f90","email":"mary@example.org","phone":null},"change":{"prayerId":"act-of-hope","starred":true}}]',
  );
  await openApp({ device, at: '/profile' });

  await signInAs(user.email);

  await waitFor(async () => expect(await starsInAccountOf(user)).toEqual(['act-of-hope']));
});
