import { screen } from '@testing-library/react-native';
import { openApp } from './support/open-app';
import { guestsPhone, signedInPhone } from './support/phone';
import { given } from './support/server';

async function givenTwins() {
  const kept = await given.parish({ name: 'St. Brendan' });
  const duplicate = await given.parish({ name: 'Holy Magi' });
  await given.event(kept, { title: 'Family Mass' });
  const { api } = await given.publisher();

  return { kept, duplicate, merge: () => api.mergeParish(duplicate.id, kept.id) };
}

test('a guest whose phone still holds a merged favorite sees Mass times on Home', async () => {
  const { duplicate, merge } = await givenTwins();
  const device = guestsPhone({ favorites: [duplicate] });
  await merge();
  device.loseRequestsTo(`/v1/parishes/${duplicate.id}`);

  await openApp({ device });

  expect(await screen.findByRole('button', { name: /Family Mass/ })).toBeVisible();
});

test('a guest’s merged favorite becomes the kept parish', async () => {
  const { duplicate, merge } = await givenTwins();
  const device = guestsPhone({ favorites: [await given.parish({ name: 'St. Ita' }), duplicate] });
  await merge();

  await openApp({ device });

  expect(await screen.findByRole('button', { name: /Showing St. Brendan/ })).toBeVisible();
});

test('a guest who had starred both is left with one', async () => {
  const { kept, duplicate, merge } = await givenTwins();
  const device = guestsPhone({ favorites: [kept, duplicate] });
  await merge();

  await openApp({ device });

  expect(await screen.findByRole('heading', { name: 'Your parish' })).toBeVisible();
});

test('a member’s merged favorite becomes the kept parish', async () => {
  const { duplicate, merge } = await givenTwins();
  const device = await signedInPhone(await given.member(duplicate));
  await merge();

  await openApp({ device });

  expect(await screen.findByRole('button', { name: /Showing St. Brendan/ })).toBeVisible();
});
