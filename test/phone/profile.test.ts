import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { answerAlert, contentsOf, favoritesInAccountOf } from './support/account';
import { openApp } from './support/open-app';
import { guestsPhone, signedInPhone } from './support/phone';
import { given, server } from './support/server';
import { askForEmailCode, askForTextCode, codeSentTo, enterCodeSentTo } from './support/sign-in';
import { setSwitch, tap, typeInto } from './support/user';

const openProfileOf = async (user) =>
  openApp({ device: await signedInPhone(user), at: '/profile' });

const sessionsOf = (user) =>
  server.context.db.selectFrom('sessions').selectAll().where('userId', '=', user.id).execute();

test('a guest opens Profile from Home', async () => {
  await openApp();

  await tap('button', 'Profile');

  expect(await screen.findByRole('heading', { name: 'Favorite parishes' })).toBeVisible();
});

test('a name is saved to the account', async () => {
  const user = await given.user();
  await openProfileOf(user);

  await typeInto('Your name', ' Mary Byrne ');
  await tap('button', 'Save name');

  await waitFor(async () => expect((await user.api.getMe()).displayName).toBe('Mary Byrne'));
});

test('a name that could not be saved stays in its field', async () => {
  const device = await openProfileOf(await given.user());
  device.setServerReachable(false);

  await typeInto('Your name', 'Mary Byrne');
  await tap('button', 'Save name');

  await screen.findByText(/^No connection/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mary Byrne');
});

test('going back with an unsaved name asks first', async () => {
  const device = await openProfileOf(await given.user());
  await typeInto('Your name', 'Mary Byrne');
  await screen.findByRole('button', { name: 'Save name' });

  await act(() => router.back());
  await answerAlert(device, 'Discard');

  expect(await screen.findByRole('link', { name: 'Today’s readings' })).toBeVisible();
});

test('a phone number is shown as verified once its code is entered', async () => {
  await openProfileOf(await given.user());

  await tap('button', /Phone/);
  await askForTextCode('217 555 0150');
  await enterCodeSentTo('+12175550150');

  expect(await screen.findByText(/\(217\) 555-0150.*Verified/)).toBeVisible();
});

test('verifying a second account’s only address offers to bring its favorites over', async () => {
  await given.member(await given.parish({ name: 'St. Clare' }), {
    email: null,
    phone: '+12175550151',
  });
  const device = await openProfileOf(await given.user());
  await tap('button', /Phone/);
  await askForTextCode('217 555 0151');
  await enterCodeSentTo('+12175550151');

  await answerAlert(device, 'Combine');

  expect(await screen.findByText('St. Clare')).toBeOnTheScreen();
});

test('the stars of an account that is folded in reach the phone at once', async () => {
  const other = await given.user({ email: null, phone: '+12175550154' });
  await other.api.starPrayer('act-of-hope');
  const device = await openProfileOf(await given.user());
  await tap('button', /Phone/);
  await askForTextCode('217 555 0154');
  await enterCodeSentTo('+12175550154');

  await answerAlert(device, 'Combine');

  await waitFor(() => expect(contentsOf(device.storage)).toContain('act-of-hope'));
});

test('an address of an account that cannot be folded is refused in words', async () => {
  const other = await given.user({ phone: '+12175550152' });
  await openProfileOf(await given.user());
  await tap('button', /Email/);
  await askForEmailCode(other.email);

  await enterCodeSentTo(other.email);

  expect(await screen.findByText(/^That belongs to another account\./)).toBeVisible();
});

test('someone about to change an address is told that other devices will be signed out', async () => {
  await openProfileOf(await given.user());

  await tap('button', /Email/);

  expect(await screen.findByText(/your other devices will be signed out\.$/)).toBeVisible();
});

test('staff about to change an address are told that their admins will see it', async () => {
  await openProfileOf(await given.staff(await given.parish(), 'editor'));

  await tap('button', /Email/);

  expect(await screen.findByText(/your parish’s admins will see the address/)).toBeVisible();
});

test('a phone number can be removed', async () => {
  const user = await given.user({ phone: '+12175550153' });
  const device = await openProfileOf(user);
  await tap('button', /Phone/);

  await tap('button', 'Remove this number');
  await answerAlert(device, 'Remove');

  expect(await screen.findByText('Not added')).toBeVisible();
});

test('the last address cannot be removed', async () => {
  const device = await openProfileOf(await given.user());
  await tap('button', /Email/);

  await tap('button', 'Remove this email');
  await answerAlert(device, 'Remove');

  expect(await screen.findByText(/^You need an email or a phone/)).toBeVisible();
});

test('moving a favorite up reorders the account', async () => {
  const member = await given.member(await given.parish({ name: 'St. Brendan' }));
  await given.favorite(member, await given.parish({ name: 'St. Clare' }));
  await openProfileOf(member);

  await tap('button', 'Edit');
  await tap('button', 'Move St. Clare up');

  await waitFor(async () =>
    expect(await favoritesInAccountOf(member)).toEqual(['St. Clare', 'St. Brendan']),
  );
});

test('a guest removes a favorite with a button', async () => {
  const favorites = [await given.parish({ name: 'St. Clare' })];
  await openApp({ device: guestsPhone({ favorites }), at: '/profile' });

  await tap('button', 'Edit');
  await tap('button', 'Remove St. Clare');

  expect(await screen.findByRole('button', { name: /Find your parish/ })).toBeVisible();
});

test('turning email off for one parish leaves it on for another', async () => {
  const member = await given.member(await given.parish({ name: 'St. Brendan' }));
  await given.favorite(member, await given.parish({ name: 'St. Clare' }));
  await openProfileOf(member);
  await tap('button', /^St. Clare/);

  await setSwitch('Email', false);

  await waitFor(async () => {
    const { parishes } = await member.api.listFavorites();
    expect(parishes.map(({ channels }) => channels.email)).toEqual([true, false]);
  });
});

test('signing out everywhere else leaves the account one session', async () => {
  const user = await given.user();
  const { challengeId } = await server.guest.requestCode({ email: user.email });
  await server.guest.signIn({ challengeId, code: codeSentTo(user.email) });
  const device = await openProfileOf(user);

  await tap('button', 'Sign out everywhere else');
  await answerAlert(device, 'Sign out');

  await waitFor(() => expect(device.toasts).toEqual(['Signed out everywhere else']));
  expect(await sessionsOf(user)).toHaveLength(1);
});

test('signing out everywhere else says so when the server was not reached', async () => {
  const device = await openProfileOf(await given.user());
  device.setServerReachable(false);

  await tap('button', 'Sign out everywhere else');
  await answerAlert(device, 'Sign out');

  expect(await screen.findByText(/^No connection/)).toBeVisible();
});
