import { setClosed } from '@parish/server/features/directory/import/entries';
import { noAuthor } from '@parish/stand-ins/server/no-author';
import { expect, test } from 'vitest';
import { fishFry, icalendar, sundayMass } from '../../support/icalendar';
import { eveningMass } from '../events/parish-office';
import { halfHourAt, rose, startIntentionsServer, wednesday } from './booked-parish';

const { server, given, parishOffice, bookedParish } = await startIntentionsServer();

const moveOf = ({ id, offer }) => ({
  intentionId: id,
  eventId: offer.eventId,
  originalStart: offer.originalStart,
});

async function parishWithWaitingIntention() {
  const office = await bookedParish();
  await office.editDate({ cancelled: true });
  const [intention] = await office.waiting();

  return {
    ...office,
    intention,
    move: () => office.api.moveIntentions(office.parish.id, [moveOf(intention)]),
  };
}

test.each([
  ['its date is cancelled', ({ editDate }) => editDate({ cancelled: true })],
  ['its day is closed', ({ api, parish }) => api.cancelDay(parish.id, '2027-01-20')],
  ['its series is deleted', ({ api, event }) => api.deleteEvent(event.id, event.version)],
  ['its series is ended', ({ api, event }) => api.deleteFollowing(event.id, wednesday, 1)],
  ['its rule skips it', ({ editSeries }) => editSeries({ rrule: 'FREQ=WEEKLY;INTERVAL=3' })],
  ['it is no longer a Mass', ({ editSeries }) => editSeries({ category: 'adoration' })],
  [
    'its day’s sheet unticks it',
    async ({ api, parish }) => {
      const sheet = await api.getDaySheet(parish.id, '2027-01-20');
      const times = sheet.times.map((row) => ({ ...row.occurrence, ...row, kept: false }));

      await api.saveDaySheet(parish.id, '2027-01-20', { ...sheet, closedDates: [], times });
    },
  ],
])('an intention waits when %s', async (_, change) => {
  const office = await bookedParish();

  await change(office);

  expect(await office.waiting()).toMatchObject([{ text: rose, start: wednesday }]);
});

test('an intention waits when a followed calendar drops its Mass', async () => {
  const { follow, anHourLater, book, waiting } = await parishOffice();
  await follow(sundayMass, fishFry);
  await book('2027-01-17T09:00');

  await anHourLater(icalendar(fishFry));

  expect(await waiting()).toMatchObject([{ text: rose, offer: null }]);
});

test('restoring a cancelled Mass restores its intention', async () => {
  const { editDate, booked, waiting } = await parishWithWaitingIntention();

  await editDate({ cancelled: false });

  expect(await booked()).toEqual({ [wednesday]: rose });
  expect(await waiting()).toEqual([]);
});

test('no intention waits once a closed parish has been reopened', async () => {
  const { parish, waiting } = await bookedParish();
  await setClosed(server.context, noAuthor, parish.id, true);
  await given.event(parish);

  await setClosed(server.context, noAuthor, parish.id, false);

  expect(await waiting()).toEqual([]);
});

test('typing a deleted Mass again restores its intention', async () => {
  const { api, parish, event, booked } = await bookedParish();
  await api.deleteEvent(event.id, event.version);

  await api.createEvent(parish.id, eveningMass);

  expect(await booked()).toEqual({ [wednesday]: rose });
});

test('a fulfilled intention stays on record, and does not wait, when its series is deleted', async () => {
  const { api, parish, event, book } = await bookedParish(halfHourAt('2026-12-30T18:00'));
  await book('2026-12-30T18:00', 'Said');

  await api.deleteEvent(event.id, event.version);

  const { days } = await api.getIntentionWeek(parish.id, '2026-12-30');
  expect(days[0].withoutMass).toMatchObject([{ text: 'Said', waiting: false }]);
});

test('a fulfilled intention whose Mass was deleted can be removed', async () => {
  const { api, parish, event, book } = await bookedParish(halfHourAt('2026-12-30T18:00'));
  await book('2026-12-30T18:00', 'Said');
  await api.deleteEvent(event.id, event.version);
  const { intentions } = await api.findIntentions(parish.id, 'Said');

  await api.removeIntention(parish.id, intentions[0].id);

  expect(await api.findIntentions(parish.id, 'Said')).toEqual({ intentions: [] });
});

test('each waiting intention is offered a free Mass of its own', async () => {
  const { api, parish, book, waiting } = await parishWithWaitingIntention();
  await book('2027-01-13T18:00', 'Earlier');
  await book('2027-01-27T18:00', 'Taken');

  await api.cancelDay(parish.id, '2027-01-13');

  expect((await waiting()).map(({ offer }) => offer.localDate)).toEqual([
    '2027-02-03',
    '2027-02-17',
  ]);
});

test('the offer keeps to the intention’s church', async () => {
  const { parish, waiting } = await parishWithWaitingIntention();

  await given.event(parish, {
    start: '2027-01-21T08:00',
    churchId: (await given.church(parish)).id,
  });

  expect(await waiting()).toMatchObject([{ offer: { localDate: '2027-01-27' } }]);
});

test('a moved intention stays at its new Mass when the old one is restored', async () => {
  const { move, editDate, booked } = await parishWithWaitingIntention();

  await move();
  await editDate({ cancelled: false });

  expect(await booked()).toEqual({ '2027-01-27T18:00': rose });
});

test('a move can be sent again after a lost reply', async () => {
  const { move } = await parishWithWaitingIntention();
  await move();

  await expect(move()).resolves.toEqual({});
});

test('a move to a Mass that was taken meanwhile is refused', async () => {
  const { move, book } = await parishWithWaitingIntention();
  await book('2027-01-27T18:00', 'Taken');

  await expect(move()).rejects.toMatchObject({ code: 'edited_meanwhile' });
});

test('an intention cannot be moved to another parish’s Mass', async () => {
  const { api, parish, intention } = await parishWithWaitingIntention();
  const theirs = await given.event(await given.parish(), eveningMass);

  const moving = api.moveIntentions(parish.id, [{ ...moveOf(intention), eventId: theirs.id }]);

  await expect(moving).rejects.toMatchObject({ status: 404 });
});

test('a waiting intention can be removed', async () => {
  const { api, parish, intention, waiting } = await parishWithWaitingIntention();

  await api.removeIntention(parish.id, intention.id);

  expect(await waiting()).toEqual([]);
});

test('an intention that a colleague has placed is not removed', async () => {
  const { api, parish, intention, move } = await parishWithWaitingIntention();
  await move();

  await expect(api.removeIntention(parish.id, intention.id)).rejects.toMatchObject({
    status: 409,
  });
});
