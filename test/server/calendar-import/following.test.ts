import { Refusal } from '@parish/server/refusal';
import { beforeEach, expect, test, vi } from 'vitest';
import { fishFry, icalendar, sundayMass } from '../../support/icalendar';
import { startImportingServer } from './importing-parish';

const { given, importingParish, parishFollowing, server } = await startImportingServer();

const threeSundays = ['01-10 09:00', '01-17 09:00', '01-24 09:00'];

beforeEach(() => server.clock.set('2027-01-07T12:00:00Z'));

test('Mass is published at once, and another event is held', async () => {
  const { calendar, held } = await parishFollowing(sundayMass, fishFry);

  expect(await calendar()).toEqual(threeSundays);
  expect(await held()).toMatchObject([{ title: 'Fish Fry', nextStart: '2027-01-29T17:00' }]);
});

test('nobody is asked to approve what is past', async () => {
  const { held } = await parishFollowing({ ...fishFry, DTSTART: '20260306T170000' });

  expect(await held()).toEqual([]);
});

test('an approved event follows the feed, in the category that staff gave it', async () => {
  const { api, held, anHourLater, occurrences } = await parishFollowing(fishFry);
  await api.approveEvent((await held())[0].id, { category: 'adoration' });

  await anHourLater(icalendar({ ...fishFry, DTSTART: '20270129T180000' }));

  expect(await occurrences()).toMatchObject([
    { start: '2027-01-29T18:00:00-06:00', category: 'adoration' },
  ]);
});

test('a Mass that is renamed to something else is held', async () => {
  const { anHourLater, calendar, held } = await parishFollowing(sundayMass);

  await anHourLater(icalendar({ ...sundayMass, SUMMARY: 'Visit to Mrs. Ruiz' }));

  expect(await calendar()).toEqual([]);
  expect(await held()).toMatchObject([{ title: 'Visit to Mrs. Ruiz' }]);
});

test("a renamed Mass that is approved returns with staff's own changes", async () => {
  const { api, anHourLater, firstEvent, held } = await parishFollowing(sundayMass);
  const event = await firstEvent();
  await api.editEvent(event.id, { ...event, notes: 'With incense' });
  await anHourLater(icalendar({ ...sundayMass, SUMMARY: 'Sunday Liturgy' }));

  await api.approveEvent((await held())[0].id, { category: 'mass' });

  expect(await firstEvent()).toMatchObject({ title: 'Sunday Liturgy', notes: 'With incense' });
});

test('a split Mass is still one series once its new title is approved', async () => {
  const { api, parish, anHourLater, firstEvent, held } = await parishFollowing(sundayMass);
  const { event, following } = await api.getOccurrence((await firstEvent()).id, '2027-01-17T09:00');
  await api.editFollowing(event.id, following.start, { ...event, ...following, notes: 'Sung' });
  await anHourLater(icalendar({ ...sundayMass, SUMMARY: 'Sunday Liturgy' }));

  await api.approveEvent((await held())[0].id, { category: 'mass' });

  expect((await api.listSeries(parish.id)).events).toHaveLength(1);
});

test('an event that staff approved is not held again', async () => {
  const { api, anHourLater, held, occurrences } = await parishFollowing(fishFry);
  await api.approveEvent((await held())[0].id, { category: 'event' });
  await anHourLater(icalendar({ ...fishFry, SUMMARY: 'Mass and Fish Fry' }));

  await anHourLater(icalendar(fishFry));

  expect(await occurrences()).toMatchObject([{ title: 'Fish Fry' }]);
});

test('a declined event is not offered again, even after it left the feed and returned', async () => {
  const { api, held, anHourLater } = await parishFollowing(fishFry);
  await api.declineEvent((await held())[0].id);

  await anHourLater(icalendar(sundayMass));
  await anHourLater(icalendar(fishFry));

  expect(await held()).toEqual([]);
});

test.each([
  ['leaves the feed', fishFry],
  ['turns private', { ...sundayMass, CLASS: 'PRIVATE' }],
])("an event that %s leaves the parish's calendar", async (_, event) => {
  const { anHourLater, calendar } = await parishFollowing(sundayMass);

  await anHourLater(icalendar(event));

  expect(await calendar()).toEqual([]);
});

test.each([
  ['an error', undefined],
  ['a sign-in page', '<html>Sign in</html>'],
  ['half a calendar', 'BEGIN:VCALENDAR\r\n'],
  ['a damaged event', icalendar({ ...sundayMass, RRULE: 'FREQ=SOMETIMES' })],
])('the last good events stay when the feed gives %s', async (_, content) => {
  const { anHourLater, calendar } = await parishFollowing(sundayMass);

  await anHourLater(content);

  expect(await calendar()).toEqual(threeSundays);
});

test('a feed that keeps failing sends staff one email', async () => {
  const { parish, anHourLater } = await parishFollowing(sundayMass);
  const { email } = await given.staff(parish);

  await anHourLater(undefined);
  await anHourLater(undefined);

  expect(server.outbox.emails.filter(({ to }) => to === email)).toMatchObject([
    { subject: expect.stringContaining('cannot be read') },
  ]);
});

test('a feed that found every reader taken is not shown as failing', async () => {
  const { anHourLater, feeds } = await parishFollowing(sundayMass);
  vi.spyOn(server.context.fileReaders, 'read').mockRejectedValue(new Refusal('busy', 'Busy'));

  await anHourLater(icalendar(sundayMass));

  expect(await feeds()).toMatchObject([{ failure: null }]);
});

test('a feed that found every reader taken is read in the next round', async () => {
  const { anHourLater, held } = await parishFollowing(sundayMass);
  const read = vi.spyOn(server.context.fileReaders, 'read');
  read.mockRejectedValue(new Refusal('busy', 'Busy'));
  await anHourLater(icalendar(sundayMass, fishFry));
  read.mockRestore();

  await server.worker.refreshFeeds();

  expect(await held()).toMatchObject([{ title: 'Fish Fry' }]);
});

test('a feed that works again is no longer shown as failing', async () => {
  const { anHourLater, feeds } = await parishFollowing(sundayMass);
  await anHourLater(undefined);

  await anHourLater(icalendar(sundayMass));

  expect(await feeds()).toMatchObject([{ failure: null }]);
});

test("a feed's address is in no log line, email or reply", async () => {
  const { anHourLater, feeds } = await parishFollowing(sundayMass);

  await anHourLater(undefined);

  expect(JSON.stringify([server.logLines, server.outbox.emails, await feeds()])).not.toContain(
    'private-',
  );
});

test('a feed whose name is only spaces has none', async () => {
  const { anHourLater, feeds } = await parishFollowing(sundayMass);

  await anHourLater(icalendar(sundayMass).replace('VERSION:2.0', 'X-WR-CALNAME:  '));

  expect(await feeds()).toMatchObject([{ name: null }]);
});

test('a webcal address is the same feed as its https twin', async () => {
  const { api, parish, url, feeds } = await parishFollowing(sundayMass);

  await api.followFeed(parish.id, { url: url.replace('https', 'webcal') });

  expect(await feeds()).toHaveLength(1);
});

test('an address without encryption is refused', async () => {
  const { api, parish, url } = await importingParish();

  await expect(api.followFeed(parish.id, { url: url.replace('https', 'http') })).rejects.toThrow(
    'must begin with https:// or webcal://',
  );
});

test.each([
  ['keep', false, threeSundays],
  ['remove', true, []],
])('staff who stop following can %s its events', async (_, removeEvents, expected) => {
  const { api, feeds, calendar } = await parishFollowing(sundayMass);

  await api.unfollowFeed((await feeds())[0].id, { removeEvents });

  expect(await calendar()).toEqual(expected);
});
