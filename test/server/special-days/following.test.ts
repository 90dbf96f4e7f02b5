import { expect, test } from 'vitest';
import { startSheetServer } from './sheet-desk';

const { deskWith } = await startSheetServer();

const ashWednesday = '2027-02-10';
const wednesdays = { start: '2027-01-06T08:00', rrule: 'FREQ=WEEKLY' };

async function answeredDesk(kept) {
  const desk = await deskWith(wednesdays);
  await desk.save(ashWednesday, { answer: { kept } });

  return { ...desk, event: await desk.api.getEvent(desk.event.id) };
}

const answersOf = (sheet) =>
  sheet.times.map(({ occurrence, kept, suggested }) => [occurrence.originalStart, kept, suggested]);

test.each([true, false])('kept: %s follows a series to a new hour', async (kept) => {
  const { api, event, open } = await answeredDesk(kept);

  await api.editEvent(event.id, { ...event, start: '2027-01-06T08:30' });

  expect(answersOf(await open(ashWednesday))).toEqual([['2027-02-10T08:30', kept, false]]);
});

test.each([true, false])('kept: %s follows a series through a split', async (kept) => {
  const { api, event, open } = await answeredDesk(kept);
  const times = { start: '2027-01-20T09:00', end: '2027-01-20T10:00' };

  await api.editFollowing(event.id, '2027-01-20T08:00', { ...event, ...times });

  expect(answersOf(await open(ashWednesday))).toEqual([['2027-02-10T09:00', kept, false]]);
});

test('a sheet’s cancellation does not follow a series to another weekday', async () => {
  const { api, event, calendar } = await answeredDesk(false);

  await api.editEvent(event.id, { ...event, start: '2027-01-07T08:00', end: '2027-01-07T09:00' });

  expect(await calendar('2027-02-08', '2027-02-14')).toEqual(['02-11 08:00']);
});

test('a sheet’s cancellation holds when the series returns to its weekday', async () => {
  const { api, event, calendar } = await answeredDesk(false);
  const thursdays = { start: '2027-01-07T08:00', end: '2027-01-07T09:00' };
  const { version } = await api.editEvent(event.id, { ...event, ...thursdays });

  await api.editEvent(event.id, { ...event, version });

  expect(await calendar('2027-02-08', '2027-02-14')).toEqual(['02-10 08:00 cancelled']);
});
