import { screen } from '@testing-library/react-native';
import { textsMatching } from './support/on-screen';
import { openApp, restartApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';
import { switchParishTo, tap } from './support/user';

test('a favorite survives a restart', async () => {
  const parish = await given.parish({ name: 'St. Brendan' });
  const device = await openApp({ at: `/parishes/${parish.id}` });
  await tap('button', /^Favorite St. Brendan/);

  await restartApp(device);

  expect(await screen.findByRole('button', { name: /Showing St. Brendan/ })).toBeVisible();
});

test('a removed favorite stays removed after a restart', async () => {
  const parish = await given.parish({ name: 'St. Brendan' });
  const device = guestsPhone({ favorites: [parish] });
  await openApp({ device, at: `/parishes/${parish.id}` });
  await tap('button', /^Favorite St. Brendan/);

  await restartApp(device);

  expect(await screen.findByRole('button', { name: 'Find your parish' })).toBeVisible();
});

test('a tenth favorite is accepted', async () => {
  const favorites = await Promise.all(Array.from({ length: 9 }, () => given.parish()));
  const tenth = await given.parish({ name: 'St. Clare' });
  await openApp({ device: guestsPhone({ favorites }), at: `/parishes/${tenth.id}` });

  await tap('button', /^Favorite St. Clare/);

  expect(screen.getByRole('button', { name: /^Favorite St. Clare/ })).toBeSelected();
});

test('the switcher changes whose events are shown', async () => {
  const brendan = await given.parish({ name: 'St. Brendan' });
  const clare = await given.parish({ name: 'St. Clare' });
  await given.event(brendan, { title: 'Mass for sailors' });
  await given.event(clare, { title: 'Mass for the sick' });
  await openApp({ device: guestsPhone({ favorites: [brendan, clare] }) });
  await screen.findByText('Mass for the sick');

  await switchParishTo('St. Brendan');

  await screen.findByText('Mass for sailors');
  expect(textsMatching(/^Mass for/)).toEqual(['Mass for sailors']);
});
