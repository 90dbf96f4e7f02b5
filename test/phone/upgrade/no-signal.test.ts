import { screen, waitFor } from '@testing-library/react-native';
import about from '../../releases/0.1.0/about.json';
import { pathOf, routes } from '../support/every-route';
import { isSwitchOn } from '../support/on-screen';
import { openApp } from '../support/open-app';
import { tap } from '../support/user';
import { phoneHolding, saved } from './released-phones';

async function openUpdatedApp(stores, route) {
  const device = await phoneHolding(stores);
  device.network.setConnected(false);

  return openApp({ device, at: pathOf(route, about) });
}

/** The app drops a reply that it cannot read, and sets anything else aside. */
function unreadKeys(stores, { cache, storage, keychain }) {
  const dropped = Object.keys(stores.cache).filter((key) => cache.get(key) === undefined);
  const setAside = [...storage.keys(), ...keychain.keys()].filter((key) =>
    key.endsWith('.damaged'),
  );

  return [...dropped, ...setAside];
}

describe('on a staff member’s phone, updated and with no signal', () => {
  // If this fails, a schema has gained a required field. Give the field a default, or make it optional.
  test.each(routes)('%s can read all that was saved for it', async (route) => {
    const device = await openUpdatedApp(saved.staff, route);

    expect(unreadKeys(saved.staff, device)).toEqual([]);
  });

  test.each([
    ['/', 'Family Mass'],
    ['/readings', /^Luke 4:14-22/],
    ['/bulletins/[id]', 'Welcome to our parish.'],
    ['/messages', 'Snow day'],
  ])('%s still shows %s', async (route, text) => {
    await openUpdatedApp(saved.staff, route);

    expect((await screen.findAllByText(text))[0]).toBeVisible();
  });

  test('they are still signed in', async () => {
    await openUpdatedApp(saved.staff, '/profile');

    expect(await screen.findByDisplayValue('Mary Byrne')).toBeVisible();
  });

  test.each([
    ['/staff/[parishId]/messages/new', 'Unfinished message'],
    ['/staff/[parishId]/bulletins/[id]', 'Unfinished bulletin'],
    ['/staff/[parishId]/events/new', 'Unfinished new event'],
    ['/staff/[parishId]/groups/new', 'Unfinished new group'],
    ['/staff/[parishId]/groups/[id]/edit', 'Unfinished group'],
  ])('%s still has its draft', async (route, words) => {
    await openUpdatedApp(saved.staff, route);

    expect(await screen.findByDisplayValue(words)).toBeVisible();
  });

  test('a switch that was turned off with no signal is still off', async () => {
    await openUpdatedApp(saved.staff, '/profile/parishes/[id]');

    expect(isSwitchOn('Email')).toBe(false);
  });
});

describe('on a guest’s phone, updated and with no signal', () => {
  test('the chosen parish is still shown', async () => {
    await openUpdatedApp(saved.guest, '/');

    expect(await screen.findByRole('button', { name: /Showing St. Brendan/ })).toBeVisible();
  });

  test('the other favorite is still there', async () => {
    await openUpdatedApp(saved.guest, '/');

    await tap('button', /^Switch parish/);

    expect(await screen.findByRole('button', { name: /^St. Clare/ })).toBeVisible();
  });

  test('a prayer is still starred', async () => {
    await openUpdatedApp(saved.guest, '/pray');

    expect(await screen.findByRole('button', { name: 'Act of Hope, starred' })).toBeVisible();
  });

  test('the reminder of a Mass is still scheduled', async () => {
    const { reminders } = await openUpdatedApp(saved.guest, '/');

    await waitFor(() =>
      expect(reminders.scheduled()).toContainEqual(
        expect.objectContaining({ title: 'Family Mass' }),
      ),
    );
  });

  test.each(['Holy days', 'Daily readings'])('the reminder “%s” is still on', async (name) => {
    await openUpdatedApp(saved.guest, '/reminders');

    expect(isSwitchOn(name)).toBe(true);
  });
});

test('the chosen language is still spoken after an update', async () => {
  await openUpdatedApp(saved.signedOut, '/profile');

  expect(await screen.findByRole('heading', { name: 'Idioma' })).toBeVisible();
});
