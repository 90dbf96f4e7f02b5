import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { textsMatching } from './support/on-screen';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { given } from './support/server';
import { tap, typeInto } from './support/user';

test('the finder does not ask for location until "Near me" is tapped', async () => {
  const device = await openApp({ at: '/find-parish' });

  await screen.findByRole('button', { name: 'Near me' });

  expect(device.location.timesAsked()).toBe(0);
});

test('"Near me" lists parishes nearest first, with their street, city and distance', async () => {
  await given.parish({ city: 'Chatham', lat: 39.7, lng: -89.65 });
  await given.parish({ city: 'Springfield', lat: 39.81, lng: -89.65 });
  const device = await openApp({ at: '/find-parish' });
  device.location.answerWith({ status: 'found', position: { lat: 39.8, lng: -89.65 } });

  await tap('button', 'Near me');

  await screen.findByText(/Chatham/);
  expect(textsMatching(/ mi$/)).toEqual([
    '12 Larkspur Lane, Springfield, IL · 0.7\u00A0mi',
    '12 Larkspur Lane, Chatham, IL · 6.9\u00A0mi',
  ]);
});

test('a phone that gets no position suggests searching instead', async () => {
  const device = await openApp({ at: '/find-parish' });
  device.location.answerWith({ status: 'unavailable' });

  await tap('button', 'Near me');

  expect(await screen.findByText(/^Your position could not be found/)).toBeVisible();
});

test('one letter is too little to search by', async () => {
  await openApp({ at: '/find-parish' });

  await typeInto('Name, city or ZIP', 'S');

  expect(screen.getByText('Type at least 2 characters.')).toBeVisible();
});

test('a search that matches nothing says what to try', async () => {
  await openApp({ at: '/find-parish' });

  await typeInto('Name, city or ZIP', 'Atlantis');

  expect(await screen.findByText('No parish found. Try its city or ZIP.')).toBeVisible();
});

test('a search that could not reach the server can be tried again', async () => {
  await given.parish({ name: 'St. Brendan' });
  const device = await openApp({ at: '/find-parish' });
  device.setServerReachable(false);
  await typeInto('Name, city or ZIP', 'Brendan');
  await screen.findByText(/^No connection/);

  device.setServerReachable(true);
  await tap('button', 'Try again');

  expect(await screen.findByText('St. Brendan')).toBeVisible();
});

test('tapping a result opens the parish', async () => {
  await given.parish({ name: 'St. Brendan' });
  await openApp({ at: '/find-parish' });
  await typeInto('Name, city or ZIP', 'Brendan');

  await tap('button', /^St. Brendan/);

  expect(await screen.findByRole('heading', { name: 'St. Brendan' })).toBeVisible();
});

test('reaching the end of the results asks for the next page', async () => {
  await Promise.all(Array.from({ length: 26 }, () => given.parish({ name: 'St. Brendan' })));
  const device = guestsPhone();
  const fetch = jest.fn(device.fetch);
  await openApp({ device: { ...device, fetch }, at: '/find-parish' });
  await typeInto('Name, city or ZIP', 'Springfield');
  const [row] = await screen.findAllByText('St. Brendan');

  await fireEvent(row, 'endReached');

  const requested = () => fetch.mock.calls.map(([request]) => request.url).join();
  await waitFor(() => expect(requested()).toContain('q=Springfield&cursor=25'));
});

test('matches near a favorite come first, with no distance', async () => {
  await given.parish({ name: 'St. Mary', city: 'Alton', lat: 38.9 });
  await given.parish({ name: 'St. Mary', city: 'Zion', lat: 42.4 });
  const favorite = await given.parish({ lat: 42.3 });
  await openApp({ device: guestsPhone({ favorites: [favorite] }), at: '/find-parish' });

  await typeInto('Name, city or ZIP', 'st mary');

  await screen.findByText(/Zion/);
  expect(textsMatching(/Alton|Zion/)).toEqual([
    '12 Larkspur Lane, Zion, IL',
    '12 Larkspur Lane, Alton, IL',
  ]);
});

test('a town with no parish lists the nearest, and says so', async () => {
  await given.parish({ name: 'St. Brendan' });
  await openApp({ at: '/find-parish' });

  await typeInto('Name, city or ZIP', 'Chatham IL');

  expect(await screen.findByText('Nearest to Chatham, IL')).toBeVisible();
  expect(screen.getByText('St. Brendan')).toBeVisible();
});

test('results that match only some words say so', async () => {
  await given.parish({ name: 'St. Brendan' });
  await openApp({ at: '/find-parish' });

  await typeInto('Name, city or ZIP', 'Brendan the Navigator');

  expect(await screen.findByText(/^No parish matches every word/)).toBeVisible();
});

test('a parish that is found by another of its churches names that church', async () => {
  await given.church(await given.parish(), { name: 'St. Isidore', city: 'Chatham' });
  await openApp({ at: '/find-parish' });

  await typeInto('Name, city or ZIP', 'Isidore');

  expect(await screen.findByText('Includes St. Isidore, 4 Furrow Road, Chatham, IL')).toBeVisible();
});

test('a position that another screen was given is used without asking again', async () => {
  await given.parish({ name: 'St. Brendan', lat: 39.81, lng: -89.65 });
  const device = await openApp({ at: '/find-parish' });
  device.location.answerWith({ status: 'found', position: { lat: 39.8, lng: -89.65 } });
  await tap('button', /Next Mass near me/);
  await act(() => router.back());

  await typeInto('Name, city or ZIP', 'Brendan');

  expect(await screen.findByText('12 Larkspur Lane, Springfield, IL · 0.7 mi')).toBeVisible();
  expect(device.location.timesAsked()).toBe(1);
});
