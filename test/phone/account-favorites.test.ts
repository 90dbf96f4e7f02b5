import { screen, waitFor } from '@testing-library/react-native';
import { answerAlert, favoritesInAccountOf } from './support/account';
import { openApp, restartApp } from './support/open-app';
import { guestsPhone, newPhone, signedInPhone } from './support/phone';
import { given } from './support/server';
import { signInAs } from './support/sign-in';
import { returnFromBackground, tap } from './support/user';

const star = /^Favorite St. Clare/;

async function fillFavoritesOf(user) {
  for (const letter of 'ABCDEFGHIJ') {
    await given.favorite(user, await given.parish({ name: `Parish ${letter}` }));
  }
}

async function openParishAsChorister() {
  const parish = await given.parish({ name: 'St. Clare' });
  const member = await given.member(parish);
  await given.membership(member, await given.group(parish));
  const device = await openApp({
    device: await signedInPhone(member),
    at: `/parishes/${parish.id}`,
  });

  return { member, device };
}

test('a guest’s favorites join those of the account', async () => {
  const member = await given.member(await given.parish({ name: 'St. Brendan' }));
  const favorites = [await given.parish({ name: 'St. Clare' })];
  await openApp({ device: guestsPhone({ favorites }), at: '/profile' });

  await signInAs(member.email);

  await screen.findByRole('button', { name: 'Sign out' });
  expect(await favoritesInAccountOf(member)).toEqual(['St. Brendan', 'St. Clare']);
});

test('past ten favorites, the user chooses which to keep', async () => {
  const user = await given.user();
  await fillFavoritesOf(user);
  const favorites = [await given.parish({ name: 'St. Clare' })];
  await openApp({ device: guestsPhone({ favorites }), at: '/profile' });
  await signInAs(user.email);
  await screen.findByText('10 of 10 chosen');

  await tap('button', /^St. Clare/);
  await tap('button', /^Parish A/);
  await tap('button', 'Keep these');

  await waitFor(async () => expect(await favoritesInAccountOf(user)).toContain('St. Clare'));
  expect(await favoritesInAccountOf(user)).not.toContain('Parish A');
});

test('a choice that was put off waits in Profile', async () => {
  const user = await given.user();
  await fillFavoritesOf(user);
  const device = guestsPhone({ favorites: [await given.parish()] });
  await openApp({ device, at: '/profile' });
  await signInAs(user.email);
  await screen.findByText('10 of 10 chosen');

  await restartApp(device, { at: '/profile' });

  expect(await screen.findByText('One from this phone did not fit')).toBeVisible();
});

test('a star goes to the account', async () => {
  const user = await given.user();
  const parish = await given.parish({ name: 'St. Clare' });
  await openApp({ device: await signedInPhone(user), at: `/parishes/${parish.id}` });

  await tap('button', star);

  await waitFor(async () => expect(await favoritesInAccountOf(user)).toEqual(['St. Clare']));
});

test('a star made while the server is away is sent at a later start', async () => {
  const user = await given.user();
  const parish = await given.parish({ name: 'St. Clare' });
  const device = await signedInPhone(user);
  device.loseRequestsTo('/v1/me');
  await openApp({ device, at: `/parishes/${parish.id}` });
  await tap('button', star);

  await restartApp({ ...newPhone(), storage: device.storage, keychain: device.keychain });

  await waitFor(async () => expect(await favoritesInAccountOf(user)).toEqual(['St. Clare']));
});

test('a star that the account refuses is taken back with a word', async () => {
  const user = await given.user();
  const parish = await given.parish({ name: 'St. Clare' });
  const device = await signedInPhone(user);
  await fillFavoritesOf(user);
  device.loseRequestsTo('/v1/me');
  await openApp({ device, at: `/parishes/${parish.id}` });
  await tap('button', star);
  await screen.findByRole('button', { name: star, selected: true });

  device.setServerReachable(true);
  await returnFromBackground();

  await screen.findByRole('button', { name: star, selected: false });
  expect(device.toasts).toEqual(['Remove one to add another']);
});

test('a favorite added on another phone arrives on returning to the app', async () => {
  const user = await given.user();
  await openApp({ device: await signedInPhone(user) });
  await given.favorite(user, await given.parish({ name: 'St. Clare' }));

  await returnFromBackground();

  expect(await screen.findByRole('button', { name: /Showing St. Clare/ })).toBeVisible();
});

test('removing a favorite asks nothing of someone in none of its groups', async () => {
  const parish = await given.parish({ name: 'St. Clare' });
  const member = await given.member(parish);
  await openApp({ device: await signedInPhone(member), at: `/parishes/${parish.id}` });

  await tap('button', star);

  await waitFor(async () => expect(await favoritesInAccountOf(member)).toEqual([]));
});

test.each([
  ['Leave groups', 0],
  ['Stay in groups', 1],
])('removing a favorite and answering "%s" keeps %i of its one group', async (answer, count) => {
  const { member, device } = await openParishAsChorister();

  await tap('button', star);
  await answerAlert(device, answer);

  await waitFor(async () => expect(await favoritesInAccountOf(member)).toEqual([]));
  expect((await member.api.listMemberships()).memberships).toHaveLength(count);
});

test('cancelling the question about groups keeps the favorite', async () => {
  const { device } = await openParishAsChorister();

  await tap('button', star);
  await answerAlert(device, 'Cancel');

  expect(screen.getByRole('button', { name: star })).toBeSelected();
});

test.each([
  ['joined on another phone', { archived: false }],
  ['archived', { archived: true }],
])('removing a favorite asks about a group that was %s', async (_, fields) => {
  const parish = await given.parish({ name: 'St. Clare' });
  const member = await given.member(parish);
  const device = await signedInPhone(member);
  await openApp({ device, at: `/parishes/${parish.id}` });
  await screen.findByRole('button', { name: star, selected: true });
  await given.membership(member, await given.group(parish, fields));

  await tap('button', star);

  await waitFor(() =>
    expect(device.alerts).toMatchObject([{ title: 'Also leave the groups of St. Clare?' }]),
  );
});
