import { screen, waitFor } from '@testing-library/react-native';
import { favoritesInAccountOf } from '../support/account';
import { untilSaved } from '../support/offline';
import { openApp, restartApp } from '../support/open-app';
import { guestsPhone, signedInPhone } from '../support/phone';
import { given } from '../support/server';
import { returnFromBackground, tap } from '../support/user';

const banner = 'The server is busy. Showing saved content.';

/** A line to the server, which turns every request away while `isBusy` is set. */
function serverUnderLoad() {
  const error = { code: 'busy', message: 'Busy' };
  const line = {
    isBusy: false,
    refused: [],

    async fetch(request, init) {
      if (!line.isBusy) return globalThis.nodeFetch(request, init);

      line.refused.push(`${request.method} ${request.url}`);
      const headers = { 'retry-after': '0', 'content-type': 'application/json' };
      return new Response(JSON.stringify({ error }), { status: 503, headers });
    },
  };

  return line;
}

async function reopenSavedParishWhileBusy() {
  const { id } = await given.parish({ name: 'St. Clare' });
  const line = serverUnderLoad();
  const at = `/parishes/${id}`;
  const device = await openApp({ device: guestsPhone({ fetch: line.fetch }), at });
  await untilSaved(device, 'parish', id);

  line.isBusy = true;
  await restartApp(device, { at });
  await screen.findAllByText(banner);

  return line;
}

test('saved content stays on screen while the server is busy', async () => {
  await reopenSavedParishWhileBusy();

  expect(screen.getByRole('heading', { name: 'St. Clare' })).toBeOnTheScreen();
});

test('the banner goes once the server has room again', async () => {
  const line = await reopenSavedParishWhileBusy();

  line.isBusy = false;
  await returnFromBackground();

  await waitFor(() => expect(screen.queryByText(banner)).toBeNull());
});

test('with nothing saved, a screen says that the server is busy, and not that it is offline', async () => {
  const { id } = await given.parish();
  const line = serverUnderLoad();
  line.isBusy = true;

  await openApp({ device: guestsPhone({ fetch: line.fetch }), at: `/parishes/${id}` });

  expect(await screen.findByText('The server is busy. Try again in a moment.')).toBeOnTheScreen();
  expect(screen.queryByText(/Showing saved content|No connection/)).toBeNull();
});

test('a favorite that a busy server turned away reaches the account later', async () => {
  const user = await given.user();
  const { id } = await given.parish({ name: 'St. Clare' });
  const line = serverUnderLoad();
  await openApp({
    device: await signedInPhone(user, { fetch: line.fetch }),
    at: `/parishes/${id}`,
  });
  await screen.findByRole('heading', { name: 'St. Clare' });
  line.isBusy = true;
  await tap('button', /^Favorite St. Clare/);
  await waitFor(() =>
    expect(line.refused.filter((each) => /^PUT .*favorites/.test(each))).toHaveLength(3),
  );

  line.isBusy = false;
  await returnFromBackground();

  await waitFor(async () => expect(await favoritesInAccountOf(user)).toHaveLength(1));
});
