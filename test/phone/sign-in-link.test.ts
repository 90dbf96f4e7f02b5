import { screen, waitFor } from '@testing-library/react-native';
import { openApp, restartApp } from './support/open-app';
import { newPhone, signedInPhone } from './support/phone';
import { given } from './support/server';
import { signInLinkFor } from './support/sign-in';
import { tap } from './support/user';

test('a link signs in from a cold start on a new install', async () => {
  const member = await given.member(await given.parish({ name: 'St. Brendan' }));

  await openApp({ device: newPhone(), at: await signInLinkFor(member.email) });

  expect(await screen.findByRole('button', { name: /Showing St. Brendan/ })).toBeVisible();
});

test('a link that has been used offers a new code', async () => {
  const link = await signInLinkFor('twice@example.org');
  await openApp({ device: newPhone(), at: link });
  await screen.findByRole('searchbox');

  await restartApp(newPhone(), { at: link });

  expect(await screen.findByRole('button', { name: 'Get a new code' })).toBeVisible();
});

test('a link opened while the server is away can be tried again', async () => {
  const device = newPhone();
  device.setServerReachable(false);
  await openApp({ device, at: await signInLinkFor('later@example.org') });
  await screen.findByText(/^No connection/);

  device.setServerReachable(true);
  await tap('button', 'Try again');

  await waitFor(() => expect(device.toasts).toEqual(['Signed in']));
});

test('someone signed in who declines another person’s link stays in their own account', async () => {
  const member = await given.member(await given.parish({ name: 'St. Brendan' }));
  await openApp({
    device: await signedInPhone(member),
    at: await signInLinkFor('other@example.org'),
  });

  await tap('button', 'Stay signed in');

  expect(await screen.findByRole('button', { name: /Showing St. Brendan/ })).toBeVisible();
});

test('switching accounts by a link carries no favorite across', async () => {
  const first = await given.member(await given.parish({ name: 'St. Brendan' }));
  const second = await given.member(await given.parish({ name: 'St. Clare' }));
  await openApp({ device: await signedInPhone(first), at: await signInLinkFor(second.email) });

  await tap('button', 'Switch account');

  await screen.findByRole('button', { name: /Showing St. Clare/ });
  expect(screen.queryByText('St. Brendan')).toBeNull();
});
