import { readFile } from 'node:fs/promises';
import { createOfficeClient } from '@parish/client/office';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import about from '../../releases/0.1.0/about.json';
import replies from '../../releases/0.1.0/replies.json';
import { startServerOnReleasedData } from '../../support/upgraded-server';
import { directoryOf } from '../imports/directory';

const { url, context, guest, outbox, worker, feeds, stop } = await startServerOnReleasedData();
afterAll(stop);

const clientOf = (caller) =>
  createOfficeClient({ baseUrl: url, fetch, token: () => about.tokens[caller] });

const headers = {
  guest: {},
  member: { authorization: `Bearer ${about.tokens.member}` },
  staff: { authorization: `Bearer ${about.tokens.staff}` },
};

async function pictureAt(path) {
  const response = await fetch(url + path);

  return sharp(await response.bytes()).metadata();
}

// It now has a split series once, with its pieces inside.
const seriesList = replies.find(({ subject }) => subject === 'the list of series');

test('the list of series has every piece that it had before an upgrade', async () => {
  const { events } = await clientOf('staff').listSeries(about.parish.id);

  expect(events.flatMap((event) => event.pieces ?? event)).toMatchObject(
    seriesList.reply.events.map(({ id, title, start, end, rrule }) => ({
      id,
      title,
      start,
      end,
      rrule,
    })),
  );
});

test.each(replies.filter((each) => each !== seriesList))(
  '$subject reads as it did before an upgrade',
  async ({ caller, path, reply }) => {
    const response = await fetch(url + path, { headers: headers[caller] });

    expect(await response.json()).toMatchObject(reply);
  },
);

describe('a message that was still queued before an upgrade', () => {
  test('is mailed once to each member and contact who has not opted out', async () => {
    await worker.finish();

    const copies = outbox.emails.filter(({ subject }) => subject === 'Boiler mended');

    expect(copies.map(({ to }) => to).sort()).toEqual([
      'mary@example.org',
      'ruth@example.org',
      'tom@example.org',
    ]);
  });

  test('is texted to the number that has not said STOP', async () => {
    await worker.finish();

    expect(outbox.texts).toMatchObject([
      { to: '+12175550101', body: expect.stringContaining('The church is warm again.') },
    ]);
  });

  test('is pushed to a phone that was registered', async () => {
    await worker.finish();

    expect(outbox.pushes).toContainEqual(expect.objectContaining({ to: 'ExponentPushToken[tom]' }));
  });
});

test('a code that was mailed before an upgrade signs in after it', async () => {
  const { user } = await guest.signIn(about.unusedCode);

  expect(user).toMatchObject({ email: 'deacon@example.org', grants: [{ role: 'editor' }] });
});

test('an unsubscribe link that was mailed before an upgrade still opens', async () => {
  const page = await fetch(url + about.unsubscribePath);

  expect(await page.text()).toContain('St. Brendan');
});

test('a picture that was shown before an upgrade is served after it', async () => {
  expect(await pictureAt(about.pictureUrl)).toMatchObject({ format: 'webp', width: 80 });
});

test('a new size can be made of a painting that was stored before an upgrade', async () => {
  const { artworks } = await guest.listArt();
  await context.db.deleteFrom('imageVariants').execute();

  expect(await pictureAt(artworks[0].picture.url)).toMatchObject({ format: 'webp', width: 80 });
});

test.each([
  ['the Bible', '2027-01-07', 'Jesus returned in the power of the Spirit'],
  ['licensed text', '2027-01-08', 'Sample words of a licensed Gospel.'],
])('%s that was imported before an upgrade is read after it', async (_source, date, words) => {
  expect(JSON.stringify(await guest.getReadings(date))).toContain(words);
});

test('a Mass that was moved before an upgrade is found nearby after it', async () => {
  const { occurrences } = await guest.findNearby({ lat: 39.77, lng: -89.68, days: 1 });

  expect(occurrences).toMatchObject([{ start: '2027-01-07T19:00:00-06:00' }]);
});

test('a church that was added before an upgrade is searched after it', async () => {
  const { parishes } = await guest.searchParishes({ q: 'santa cruz chatam' });

  expect(parishes).toMatchObject([{ ...about.parish, church: { name: 'Holy Cross' } }]);
});

test('an imported church near a border has its true zone after an upgrade', async () => {
  const { timezone } = await guest.getParish(about.borderParish.id);

  expect(timezone).toBe('America/New_York');
});

test('an import after an upgrade leaves the name that staff gave before it', async () => {
  await directoryOf(clientOf('publisher')).send('3,St. Claire,9 Linden Court,Peoria,IL,61602,,');

  expect(await guest.getParish(about.editedParish.id)).toMatchObject({
    name: 'St. Clare',
    street: '9 Linden Court',
  });
});

test('a calendar that was followed before an upgrade brings nothing twice', async () => {
  const address = 'https://calendar.invalid/basic.ics';
  const file = new URL('../../releases/0.1.0/followed.ics', import.meta.url);
  feeds.set(address, await readFile(file, 'utf8'));

  const report = await clientOf('staff').followFeed(
    about.parish.id,
    { url: address },
    { dryRun: true },
  );

  expect(report).toMatchObject({ added: 0, updated: 0, removed: 0, unchanged: 4 });
});

test('a parish from before an upgrade has a join page', async () => {
  const address = await clientOf('staff').getShortAddress(about.parish.id);

  expect(await (await fetch(`${url}/${address.shortName}`)).text()).toContain('Send me a code');
});
