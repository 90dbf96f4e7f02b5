import { screen, waitFor } from '@testing-library/react-native';
import { favoritesInAccountOf } from '../support/account';
import { untilSaved } from '../support/offline';
import { openApp, restartApp } from '../support/open-app';
import { guestsPhone, signedInPhone } from '../support/phone';
import { given } from '../support/server';
import { returnFromBackground, tap } from '../support/user';

const unreadable = 'The app could not read the server’s reply. Check for an update.';
const banner = 'Showing saved content. Update the app for the latest.';

/** A line to the server on which a test can rewrite the text of every reply. */
function newerServer() {
  let rewrite = (json) => json;

  return {
    replace(pattern, replacement) {
      rewrite = (json) => json.replaceAll(pattern, replacement);
    },

    restore() {
      rewrite = (json) => json;
    },

    async fetch(request, init) {
      // A server whose replies had changed would not know the old ETags.
      request.headers.delete('if-none-match');
      const response = await globalThis.nodeFetch(request, init);

      return new Response(rewrite(await response.text()), response);
    },
  };
}

async function reopenSavedParishOnMismatch() {
  const { id } = await given.parish({ name: 'St. Clare' });
  const newer = newerServer();
  const device = await openApp({
    device: guestsPhone({ fetch: newer.fetch }),
    at: `/parishes/${id}`,
  });
  await untilSaved(device, 'parish', id);

  newer.replace('"street":', '"streetLines":');
  await restartApp(device, { at: `/parishes/${id}` });
  await screen.findAllByText(banner);

  return { device, newer };
}

test('a parish in a calendar region that the app does not know still opens', async () => {
  const { id } = await given.parish({ name: 'St. Clare' });
  const newer = newerServer();
  newer.replace('"calendarRegion":"us"', '"calendarRegion":"guam"');

  await openApp({ device: guestsPhone({ fetch: newer.fetch }), at: `/parishes/${id}` });

  expect(await screen.findByRole('heading', { name: 'St. Clare' })).toBeOnTheScreen();
});

test('a reply that cannot be read asks for an update, and is not taken for being offline', async () => {
  const { id } = await given.parish();
  const newer = newerServer();
  newer.replace('"street":', '"streetLines":');

  await openApp({ device: guestsPhone({ fetch: newer.fetch }), at: `/parishes/${id}` });

  expect(await screen.findByText(unreadable)).toBeOnTheScreen();
  expect(screen.queryByText(/Showing saved content/)).toBeNull();
});

test('saved content stays on screen when its refresh cannot be read', async () => {
  await reopenSavedParishOnMismatch();

  expect(screen.getByRole('heading', { name: 'St. Clare' })).toBeOnTheScreen();
});

test('the banner goes once the replies can be read again', async () => {
  const { newer } = await reopenSavedParishOnMismatch();

  newer.restore();
  await returnFromBackground();

  await waitFor(() => expect(screen.queryByText(banner)).toBeNull());
});

test('a mismatch is reported by the name of its field', async () => {
  const { device } = await reopenSavedParishOnMismatch();

  expect(device.reportedErrors.map(String)).toContain(
    'ReplyMismatchError: Unexpected reply at street',
  );
});

test('a favorite is kept, with no error shown, when the reply to adding it cannot be read', async () => {
  const user = await given.user();
  const { id } = await given.parish({ name: 'St. Clare' });
  const newer = newerServer();
  const device = await openApp({
    device: await signedInPhone(user, { fetch: newer.fetch }),
    at: `/parishes/${id}`,
  });
  newer.replace('"channels":', '"delivery":');

  await tap('button', /^Favorite St. Clare/);
  await waitFor(() => expect(device.reportedErrors).toHaveLength(1));

  expect(await favoritesInAccountOf(user)).toHaveLength(1);
  expect(screen.getByRole('button', { name: /^Favorite St. Clare/ })).toBeSelected();
  expect(device.toasts).toEqual([]);
});
