import { expect, test } from 'vitest';
import { startEventsServer } from './parish-office';

const { server, given, officeWithEveningMass } = await startEventsServer();

const second = '2027-01-13T18:00';
const third = '2027-01-20T18:00';
const fourth = '2027-01-27T18:00';
const from = (date) => ({ start: `${date}T18:00`, end: `${date}T19:00` });

test('a cancelled week stays cancelled when all dates go to Thursday', async () => {
  const { api, event, latest, calendar } = await officeWithEveningMass();
  await given.cancelledOccurrence(event, third);

  await api.editEvent(event.id, { ...(await latest()), ...from('2027-01-07') });

  expect(await calendar('2027-01-18', '2027-01-24')).toEqual(['01-21 18:00 cancelled']);
});

test('a cancelled week stays cancelled when the regular times give it another day', async () => {
  const { api, parish, event, calendar } = await officeWithEveningMass();
  await given.cancelledOccurrence(event, third);
  const schedule = await api.getSchedule(parish.id);

  await api.saveSchedule(parish.id, {
    ...schedule,
    rows: [{ ...schedule.rows[0], weekdays: ['TU'] }],
  });

  expect(await calendar('2027-01-18', '2027-01-24')).toEqual(['01-19 18:00 cancelled']);
});

test('"this and following" to Thursday, begun from a moved date, keeps the move', async () => {
  const { api, event, latest, calendar } = await officeWithEveningMass();
  await given.movedOccurrence(event, third, '2027-01-22T07:00');

  await api.editFollowing(event.id, third, { ...(await latest()), ...from('2027-01-21') });

  expect(await calendar()).toEqual(['01-06 18:00', '01-13 18:00', '01-22 07:00', '01-28 18:00']);
});

test('a date that was moved to where its series now goes is an ordinary date', async () => {
  const { api, event, latest, occurrences } = await officeWithEveningMass();
  await given.movedOccurrence(event, third, '2027-01-21T18:00');

  await api.editFollowing(event.id, third, { ...(await latest()), ...from('2027-01-21') });

  expect(await occurrences('2027-01-18', '2027-01-24')).toMatchObject([{ routine: true }]);
});

test('a date’s note goes to the new day of its week', async () => {
  const { api, event, latest, occurrences } = await officeWithEveningMass();
  await api.editOccurrence(event.id, third, { cancelled: false, notes: 'With the bishop' });

  await api.editFollowing(event.id, third, { ...(await latest()), ...from('2027-01-19') });

  expect(await occurrences('2027-01-19', '2027-01-19')).toMatchObject([
    { notes: 'With the bishop' },
  ]);
});

test('a cancelled first Friday is a cancelled third Friday', async () => {
  const { api, event, latest, calendar } = await officeWithEveningMass({
    rrule: 'FREQ=MONTHLY;BYDAY=1FR',
  });
  await given.cancelledOccurrence(event, '2027-02-05T18:00');

  await api.editEvent(event.id, { ...(await latest()), rrule: 'FREQ=MONTHLY;BYDAY=3FR' });

  expect(await calendar('2027-02-01', '2027-02-28')).toEqual(['02-19 18:00 cancelled']);
});

test('staff are told beforehand where each changed date would go', async () => {
  const { api, event } = await officeWithEveningMass();
  await given.cancelledOccurrence(event, second);
  await given.cancelledOccurrence(event, fourth);

  const edit = { ...event, ...from('2027-01-21'), originalStart: third };
  const { dates } = await api.listAffectedDates(event.id, edit);

  expect(dates).toMatchObject([{ originalStart: fourth, newStart: '2027-01-28T18:00' }]);
});

test('staff are told beforehand of a moved date that an earlier end would remove', async () => {
  const { api, event } = await officeWithEveningMass();
  await given.movedOccurrence(event, fourth, '2027-01-28T07:00');

  const { dates } = await api.listAffectedDates(event.id, {
    ...event,
    rrule: 'FREQ=WEEKLY;COUNT=3',
  });

  expect(dates).toMatchObject([{ movedStart: '2027-01-28T07:00', newStart: null }]);
});

async function officeWithThursdayMovedOntoFriday() {
  const office = await officeWithEveningMass({ rrule: 'FREQ=DAILY;COUNT=10' });
  await given.movedOccurrence(office.event, '2027-01-14T18:00', '2027-01-15T18:00');

  return office;
}

test('a date that is moved onto another of its series shows beside it', async () => {
  const { calendar } = await officeWithThursdayMovedOntoFriday();

  expect(await calendar('2027-01-14', '2027-01-15')).toEqual(['01-15 18:00', '01-15 18:00']);
});

test('a date that is moved onto another of its series keeps its own UID in the feed', async () => {
  const { parish } = await officeWithThursdayMovedOntoFriday();

  const feed = await fetch(`${server.url}/v1/parishes/${parish.id}/calendar.ics`);

  expect(new Set((await feed.text()).match(/^UID:.+/gm)).size).toBe(10);
});
