import { screen, waitFor } from '@testing-library/react-native';
import { answerAlert, favoritesInAccountOf } from '../support/account';
import { openEditor } from '../support/bulletins';
import { untilSaved } from '../support/offline';
import { openApp, restartApp } from '../support/open-app';
import { guestsPhone, signedInPhone } from '../support/phone';
import { given } from '../support/server';
import { returnFromBackground, tap } from '../support/user';

const banner = 'Showing saved content';
const busy = { status: 503, code: 'busy' };
const failures = [busy, { status: 500, code: 'internal' }];

afterEach(() => jest.restoreAllMocks());

/** A line to the server, which turns every request away while `isBusy` is set. */
function serverUnderLoad({ status, code } = busy) {
  const error = { code, message: 'Not now' };
  const line = {
    isBusy: false,
    refused: [],

    async fetch(request, init) {
      if (!line.isBusy) return globalThis.nodeFetch(request, init);

      line.refused.push(`${request.method} ${request.url}`);
      const headers = { 'retry-after': '0', 'content-type': 'application/json' };
      return new Response(JSON.stringify({ error }), { status, headers });
    },
  };

  return line;
}

async function reopenSavedParishDuring(failure) {
  const { id } = await given.parish({ name: 'St. Clare' });
  const line = serverUnderLoad(failure);
  const at = `/parishes/${id}`;
  const device = await openApp({ device: guestsPhone({ fetch: line.fetch }), at });
  await untilSaved(device, 'parish', id);

  line.isBusy = true;
  await restartApp(device, { at });
  await screen.findAllByText(banner);

  return line;
}

test.each(failures)(
  'saved content stays on screen while the server answers $status',
  async (failure) => {
    await reopenSavedParishDuring(failure);

    expect(screen.getByRole('heading', { name: 'St. Clare' })).toBeOnTheScreen();
  },
);

test('the banner goes once the server has room again', async () => {
  const line = await reopenSavedParishDuring(busy);

  line.isBusy = false;
  await returnFromBackground();

  await waitFor(() => expect(screen.queryByText(banner)).toBeNull());
});

test('after a 500 the app tries again by itself, and the banner goes', async () => {
  const intervals = jest.spyOn(globalThis, 'setInterval');
  const line = await reopenSavedParishDuring({ status: 500, code: 'internal' });

  line.isBusy = false;
  const everyHalfMinute = intervals.mock.calls.filter(([, ms]) => ms === 30_000);
  for (const [tick] of everyHalfMinute) tick();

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

test('a photo that a busy server turned away is sent again without being picked again', async () => {
  const line = serverUnderLoad();
  const draft = await given.draftBulletin(await given.parish(), { blocks: [] });
  const { device } = await openEditor(draft, { fetch: line.fetch });
  device.photos.answerWith(await given.photo());
  await tap('button', 'Add to the end: Photo');
  line.isBusy = true;
  await tap('button', 'Choose a photo');
  await waitFor(() => expect(device.alerts).toHaveLength(1));
  device.photos.answerWith(undefined);

  line.isBusy = false;
  await answerAlert(device, 'Try again');

  expect(await screen.findByRole('button', { name: 'Change the photo' })).toBeOnTheScreen();
});
