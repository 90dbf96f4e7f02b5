import { screen, waitFor } from '@testing-library/react-native';
import { answerAlert } from './support/account';
import { openApp } from './support/open-app';
import { signedInPhone } from './support/phone';
import { given, server } from './support/server';
import { tap } from './support/user';

const openProfileOf = async (user) =>
  openApp({ device: await signedInPhone(user), at: '/profile' });

const rowsOf = (user) =>
  server.context.db.selectFrom('users').select('id').where('id', '=', user.id).execute();

async function confirmDeletion(device) {
  await tap('button', 'Delete my account');
  await answerAlert(device, 'Delete');
}

test('an account is deleted once that is confirmed', async () => {
  const user = await given.user();
  const device = await openProfileOf(user);

  await confirmDeletion(device);

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await rowsOf(user)).toHaveLength(0);
});

test('an account is kept when its deletion is cancelled', async () => {
  const user = await given.user();
  const device = await openProfileOf(user);

  await tap('button', 'Delete my account');
  await answerAlert(device, 'Cancel');

  await screen.findByRole('button', { name: 'Delete my account', busy: false });
  expect(await rowsOf(user)).toHaveLength(1);
});

test('without the server, Delete says that there is no connection', async () => {
  const device = await openProfileOf(await given.user());
  device.setServerReachable(false);

  await tap('button', 'Delete my account');

  expect(await screen.findByText(/^No connection/)).toBeVisible();
});

test('an admin whose colleague has just left is told which parish would have no admin', async () => {
  const parish = await given.parish({ name: 'St. Clare' });
  const colleague = await given.staff(parish, 'admin');
  const device = await openProfileOf(await given.staff(parish, 'admin'));
  await colleague.api.deleteMe();

  await tap('button', 'Delete my account');

  await waitFor(() => expect(device.alerts[0].message).toContain('St. Clare, Springfield'));
});

test('the only admin may still delete her account', async () => {
  const admin = await given.staff(await given.parish(), 'admin');
  const device = await openProfileOf(admin);

  await tap('button', 'Delete my account');
  await answerAlert(device, 'Continue anyway');
  await answerAlert(device, 'Delete');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await rowsOf(admin)).toHaveLength(0);
});

test('the only admin who cancels at the warning is asked nothing more', async () => {
  const device = await openProfileOf(await given.staff(await given.parish(), 'admin'));

  await tap('button', 'Delete my account');
  await answerAlert(device, 'Cancel');

  expect(device.alerts).toMatchObject([{ title: 'You are the only admin' }]);
});
