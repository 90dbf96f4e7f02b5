import { writeFeed } from '@parish/server/features/schedule/feed/write-feed';
import { expect, test } from 'vitest';
import { springfield } from '../nearby/springfield';
import { dailyMass, startSheetServer } from './sheet-desk';

const { server, guest, deskWith } = await startSheetServer();

const sunday = '2027-01-17';
const mission = { category: 'event', start: '2027-01-15T18:00', end: '2027-01-19T12:00' };
const closedWithAll = { closedDates: [sunday], answer: { keptIfClosed: false } };

test('a time can be kept on a closed day', async () => {
  const { save, on } = await deskWith(dailyMass);

  await save(sunday, { closedDates: [sunday], answer: { keptIfClosed: true } });

  expect(await on(sunday)).toMatchObject([{ cancelled: false }]);
});

test.each([true, false])('closing and reopening leaves a time with kept: %s', async (kept) => {
  const { save, on } = await deskWith(dailyMass);
  await save(sunday, { answer: { kept } });
  await save(sunday, { closedDates: [sunday] });

  await save(sunday, { closedDates: [] });

  expect(await on(sunday)).toMatchObject([{ cancelled: !kept }]);
});

test('a time that was kept on a closed day is off when the day is closed again', async () => {
  const { save, on } = await deskWith(dailyMass);
  await save(sunday, { closedDates: [sunday], answer: { keptIfClosed: true } });
  await save(sunday, { closedDates: [] });

  await save(sunday, { closedDates: [sunday] });

  expect(await on(sunday)).toMatchObject([{ cancelled: true }]);
});

test('snow on a saved feast loses none of its answers', async () => {
  const { api, parish, save, open } = await deskWith(dailyMass);
  const saved = await save('2027-12-08');

  await api.cancelDay(parish.id, '2027-12-08');
  await api.restoreDay(parish.id, '2027-12-08');

  expect(await open('2027-12-08')).toEqual(saved);
});

test('an event of several days that staff tick is off on the closed day only', async () => {
  const { save, occurrences } = await deskWith(mission);

  await save(sunday, closedWithAll);

  expect(await occurrences()).toMatchObject([{ cancelled: false, cancelledDates: [sunday] }]);
});

test('reopening the day brings a ticked event back', async () => {
  const { api, parish, save, occurrences } = await deskWith(mission);
  await save(sunday, closedWithAll);

  await api.restoreDay(parish.id, sunday);

  expect((await occurrences())[0].cancelledDates).toBeUndefined();
});

test('a ticked event stays off that day when it is to begin earlier', async () => {
  const { api, event, save, occurrences } = await deskWith(mission);
  await save(sunday, closedWithAll);

  await api.editEvent(event.id, { ...(await api.getEvent(event.id)), start: '2027-01-14T18:00' });

  expect(await occurrences()).toMatchObject([{ cancelledDates: [sunday] }]);
});

test('the feed gives a ticked event without its day off', async () => {
  const { parish, save } = await deskWith(mission);
  await save(sunday, closedWithAll);

  const feed = String(await writeFeed(server.context, parish.id));

  expect(feed.match(/^DT(START|END):\w+/gm)).toEqual([
    'DTSTART:20270116T000000Z',
    'DTEND:20270117T060000Z',
    'DTSTART:20270118T060000Z',
    'DTEND:20270119T180000Z',
  ]);
});

test.each([
  [sunday, 0],
  ['2027-01-18', 1],
])('on %s near me finds ticked Adoration of several days %i times', async (date, count) => {
  const { event, save } = await deskWith({ ...mission, category: 'adoration' });
  await save(sunday, closedWithAll);

  const query = { ...springfield, category: 'adoration', after: `${date}T18:00:00Z` };
  const { occurrences } = await guest.findNearby(query);

  expect(occurrences.filter(({ eventId }) => eventId === event.id)).toHaveLength(count);
});

test('overnight Adoration that Saturday’s sheet cancelled does not return when Sunday reopens', async () => {
  const overnight = { category: 'adoration', start: '2027-01-16T21:00', end: `${sunday}T06:00` };
  const { save, on } = await deskWith({ ...overnight, rrule: 'FREQ=WEEKLY' });
  await save('2027-01-16', { answer: { kept: false } });
  await save(sunday, { closedDates: [sunday] });

  await save(sunday, { closedDates: [] });

  expect(await on(sunday)).toMatchObject([{ cancelled: true }]);
});
