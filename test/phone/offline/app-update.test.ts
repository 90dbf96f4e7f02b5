// Each snapshot is all that a version of the app had saved on a phone. Never edit one: add another.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { pathOf, routes } from '../support/every-route';
import { isSwitchOn } from '../support/on-screen';
import { openApp } from '../support/open-app';
import { newPhone } from '../support/phone';

const folder = join(__dirname, 'snapshots');

describe.each(readdirSync(folder))('with no signal, after an update from %s', (file) => {
  const { about, ...stores } = JSON.parse(readFileSync(join(folder, file), 'utf8'));

  function openUpdatedApp(route) {
    const device = newPhone();
    device.network.setConnected(false);

    for (const [store, values] of Object.entries(stores)) {
      for (const [key, value] of Object.entries(values)) device[store].set(key, value);
    }

    return openApp({ device, at: pathOf(route, about) });
  }

  // If this fails, a schema has gained a required field. Give the field a default, or make it optional.
  test.each(routes)('%s can read all that was saved for it', async (route) => {
    const { cache, storage, keychain } = await openUpdatedApp(route);

    const dropped = Object.keys(stores.cache).filter((key) => cache.get(key) === undefined);
    const setAside = [...storage.keys(), ...keychain.keys()].filter((key) =>
      key.endsWith('.damaged'),
    );

    expect({ dropped, setAside }).toEqual({ dropped: [], setAside: [] });
  });

  test.each([
    ['/', 'Family Mass'],
    ['/readings', /^Luke 4:14-22/],
    ['/bulletins/[id]', 'Welcome to our parish.'],
    ['/messages', 'Snow day'],
  ])('%s still shows %s', async (route, text) => {
    await openUpdatedApp(route);

    expect((await screen.findAllByText(text))[0]).toBeVisible();
  });

  test('an unfinished message is still in the composer', async () => {
    await openUpdatedApp('/staff/[parishId]/messages/new');

    expect(await screen.findByDisplayValue('Unfinished')).toBeVisible();
  });

  test('a switch that was turned off with no signal is still off', async () => {
    await openUpdatedApp('/profile/parishes/[id]');

    expect(isSwitchOn('Email')).toBe(false);
  });
});
