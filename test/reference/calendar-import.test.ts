import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { addDays } from '@parish/liturgy/dates';
import { createHttpFeedFetcher } from '@parish/server/gateways/http-feed-fetcher';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/test-server';
import { referencePath } from './reference-table';

const sample = (name) => readFileSync(referencePath(`samples/ics/${name}`));
const { files } = JSON.parse(sample('expected.json'));

const { given, guest, context, clock, stop } = await startTestServer();
afterAll(stop);
clock.set('2027-01-07T12:00:00Z');

// Only an https address can be followed, and a loopback server has no certificate.
const httpFetcher = createHttpFeedFetcher({ allowIPAddressList: ['127.0.0.1'] });
context.feedFetcher = { fetch: (url) => httpFetcher.fetch(url.replace('https:', 'http:')) };

async function imported(name) {
  const parish = await given.parish({ timezone: files[name].zone });
  const { api } = await given.staff(parish);
  const report = await api.importCalendar(parish.id, new Blob([sample(name)]));

  /** A year at a time, since the API gives no more than 400 days at once. */
  async function occurrences(first, last) {
    const found = [];

    for (let from = first; from <= last; from = addDays(from, 365)) {
      const [to] = [addDays(from, 364), last].sort();
      const year = await guest.listOccurrences({ parishIds: [parish.id], from, to });
      found.push(...year.occurrences.filter(({ localDate }) => localDate >= from));
    }
    return found;
  }

  async function starts(from, to) {
    const held = (await occurrences(from, to)).filter(({ cancelled }) => !cancelled);

    return held.map(({ start }) => new Date(start).toISOString());
  }

  return { report, occurrences, starts };
}

describe.each(Object.entries(files))('%s', (name, { statedBySource }) => {
  test('no event is skipped', async () => {
    expect((await imported(name)).report.skipped).toEqual([]);
  });

  test.each(statedBySource)('$count take place from $from to $to', async (check) => {
    const { from, to, count, starts = Array(count).fill(expect.any(String)) } = check;

    expect(await (await imported(name)).starts(from, to)).toEqual(starts);
  });
});

test('a changed date that comes before its series belongs to it', async () => {
  const { occurrences } = await imported('google-calendar-kiev-tz.ics');

  const found = await occurrences('2016-08-01', '2016-08-31');

  expect(found.map(({ title }) => title)).toEqual(['repeated', 'bla bla', 'repeated', 'repeated']);
  expect(new Set(found.map(({ eventId }) => eventId)).size).toBe(1);
});

test("of Apple's four statuses, only the cancelled one is cancelled", async () => {
  const { occurrences } = await imported('tentative-apple-calendar.ics');

  expect(await occurrences('2022-07-01', '2022-07-31')).toMatchObject([
    { title: 'Tentative', cancelled: false },
    { title: 'Confirmed', cancelled: false },
    { title: 'Cancelled', cancelled: true },
    { title: 'No Status', cancelled: false },
  ]);
});

const byFile = (api, parish) => (bytes) => api.importCalendar(parish.id, new Blob([bytes]));

/** Follows an address the first time and checks it afterwards. Staff approve whatever is held. */
async function byAddress(api, parish) {
  let served;
  const server = createServer((_, response) => response.end(served));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `https://127.0.0.1:${server.address().port}/basic.ics`;

  return async (bytes) => {
    served = bytes;
    const [feed] = (await api.listFeeds(parish.id)).feeds;
    await (feed ? api.refreshFeed(feed.id) : api.followFeed(parish.id, { url }));

    for (const { id, category } of (await api.listHeldEvents(parish.id)).events) {
      await api.approveEvent(id, { category });
    }
  };
}

async function parishIn(timezone, way) {
  const parish = await given.parish({ timezone });
  const { api } = await given.staff(parish);
  const send = await way(api, parish);

  async function on(from, to = from) {
    return (await guest.listOccurrences({ parishIds: [parish.id], from, to })).occurrences;
  }

  return {
    api,
    parish,
    on,
    bring: (name) => send(sample(`faults/${name}.ics`)),
    starts: async (from, to) => (await on(from, to)).map(({ start }) => start.slice(5, 16)),
    eventOn: async (date, title) =>
      api.getEvent((await on(date)).find((each) => each.title === title).eventId),
  };
}

async function parishBefore(way) {
  const office = await parishIn('America/New_York', way);
  await office.bring('parish-before');

  return office;
}

describe.each([
  ['a file', byFile],
  ['a followed address', byAddress],
])('by %s', (_, way) => {
  test('titles say what is cancelled, what is no Mass, and what is an occasion', async () => {
    const { bring, on } = await parishIn('America/Chicago', way);

    await bring('titles');

    expect(await on('2027-03-07')).toMatchObject([
      ...Array(3).fill({ category: 'mass', cancelled: true }),
      { category: 'event', cancelled: false },
      ...Array(2).fill({ occasion: true, cancelled: false }),
      { category: 'mass', language: 'es', cancelled: false },
    ]);
  });

  test.each([
    ['raw-line-breaks', ['03-07T09:00']],
    ['empty-rule', ['03-07T09:00', '03-07T11:00', '03-14T11:00', '03-21T11:00']],
    ['zone-by-display-name', ['03-07T09:00']],
    ['zone-in-header', ['03-07T09:00', '03-14T09:00', '03-21T09:00']],
  ])('%s gives its times', async (name, expected) => {
    const { bring, starts } = await parishIn('America/Chicago', way);

    await bring(name);

    expect(await starts('2027-03-01', '2027-03-21')).toEqual(expected);
  });

  test('a fold inside a letter leaves the letter whole', async () => {
    const { bring, on } = await parishIn('America/Chicago', way);

    await bring('fold-inside-a-letter');

    expect(await on('2027-03-07')).toMatchObject([{ title: 'Adoración' }]);
  });

  test("staff's cancellation and note outlast the calendar's split", async () => {
    const { api, bring, on, eventOn } = await parishBefore(way);
    const event = await eventOn('2027-01-27', 'Wednesday Mass');
    await api.editEvent(event.id, { ...event, notes: 'Side door' });
    await api.editOccurrence(event.id, '2027-01-27T18:00', { cancelled: true });

    await bring('parish-after');

    expect(await on('2027-01-27')).toMatchObject([
      { start: '2027-01-27T18:30:00-05:00', cancelled: true, notes: 'Side door' },
    ]);
  });

  test("a closed day outlasts the calendar's split", async () => {
    const { api, parish, bring, on } = await parishBefore(way);
    await api.cancelDay(parish.id, '2027-01-27');

    await bring('parish-after');

    expect(await on('2027-01-27')).toMatchObject([{ cancelled: true }]);
  });

  test('Adoration that both have moved shows once', async () => {
    const { api, bring, starts, eventOn } = await parishBefore(way);
    const event = await eventOn('2027-01-19', 'Adoration');
    const atSeven = { ...event, start: '2027-01-19T19:00', end: '2027-01-19T20:00' };
    await api.editFollowing(event.id, '2027-01-19T17:00', atSeven);

    await bring('parish-after');

    expect(await starts('2027-01-26')).toEqual(['01-26T19:00']);
  });

  test('the Gala moves, though staff changed its end', async () => {
    const { api, bring, eventOn } = await parishBefore(way);
    const event = await eventOn('2027-01-23', 'Parish Gala');
    await api.editEvent(event.id, { ...event, end: '2027-01-23T22:00' });

    await bring('parish-after');

    expect(await api.getEvent(event.id)).toMatchObject({ end: '2027-01-30T22:00' });
  });

  test('a date with a note takes its new place', async () => {
    const { api, bring, on, eventOn } = await parishBefore(way);
    const { id } = await eventOn('2027-01-21', 'Bible Study');
    await api.editOccurrence(id, '2027-01-21T19:00', { cancelled: false, notes: 'Mark 3' });

    await bring('parish-after');

    expect(await on('2027-01-21')).toMatchObject([{ location: 'School Library', notes: 'Mark 3' }]);
  });

  test.each([
    [['parish-before'], '01-17T09:00'],
    [['parish-before', 'parish-after'], '01-17T09:30'],
  ])('a Sunday Mass that was typed first shows once after %j', async (names, start) => {
    const { api, parish, bring, starts } = await parishIn('America/New_York', way);
    await api.createEvent(parish.id, {
      title: 'Mass',
      category: 'mass',
      start: '2027-01-10T09:00',
      end: '2027-01-10T10:00',
      rrule: 'FREQ=WEEKLY',
    });

    for (const name of names) await bring(name);

    expect(await starts('2027-01-17')).toEqual([start]);
  });
});

test("a file's preview offers to remove Bingo Night", async () => {
  const { api, parish } = await parishBefore(byFile);
  const file = new Blob([sample('faults/parish-after.ics')]);

  const { missing } = await api.importCalendar(parish.id, file, { dryRun: true });

  expect(missing).toMatchObject([{ title: 'Bingo Night' }]);
});

test('a followed calendar removes Bingo Night by itself', async () => {
  const { bring, on } = await parishBefore(byAddress);

  await bring('parish-after');

  expect(await on('2027-01-29')).toEqual([]);
});
