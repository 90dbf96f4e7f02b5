import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startEventsServer } from './parish-office';

const { given, officeWithEveningMass } = await startEventsServer();

const third = '2027-01-20T18:00';
const atSevenOn = (date) => ({ start: `${date}T19:00`, end: `${date}T20:00` });

test('a weekly 18:00 changed to 19:00 is at 19:00 eleven months on', async () => {
  const { api, event, calendar } = await officeWithEveningMass();

  await api.editEvent(event.id, { ...event, ...atSevenOn('2027-01-06') });

  expect(await calendar('2027-12-08', '2027-12-08')).toEqual(['12-08 19:00']);
});

test('a new time of day keeps a cancelled date cancelled', async () => {
  const { api, event, latest, calendar } = await officeWithEveningMass();
  await given.cancelledOccurrence(event, '2027-01-13T18:00');

  await api.editEvent(event.id, { ...(await latest()), ...atSevenOn('2027-01-06') });

  expect(await calendar()).toEqual([
    '01-06 19:00',
    '01-13 19:00 cancelled',
    '01-20 19:00',
    '01-27 19:00',
  ]);
});

test('a new time of day keeps a moved date moved', async () => {
  const { api, event, latest, calendar } = await officeWithEveningMass();
  await given.movedOccurrence(event, third, '2027-01-21T07:00');

  await api.editEvent(event.id, { ...(await latest()), ...atSevenOn('2027-01-06') });

  expect(await calendar()).toEqual(['01-06 19:00', '01-13 19:00', '01-21 07:00', '01-27 19:00']);
});

test('a cancelled date that leaves the series and comes back is still cancelled', async () => {
  const { api, event, latest, calendar } = await officeWithEveningMass();
  await given.cancelledOccurrence(event, third);
  await api.editEvent(event.id, { ...(await latest()), ...atSevenOn('2027-01-07') });

  await api.editEvent(event.id, { ...(await latest()), ...atSevenOn('2027-01-06') });

  expect(await calendar()).toContain('01-20 19:00 cancelled');
});

test('a moved date goes when the series is ended before it', async () => {
  const { api, event, latest, calendar } = await officeWithEveningMass();
  await given.movedOccurrence(event, third, '2027-01-21T07:00');

  await api.editEvent(event.id, { ...(await latest()), rrule: 'FREQ=WEEKLY;COUNT=2' });

  expect(await calendar()).toEqual(['01-06 18:00', '01-13 18:00']);
});

test('of two edits at once, one is saved and the other is told', async () => {
  const { api, event } = await officeWithEveningMass();

  const outcomes = await Promise.allSettled([
    api.editEvent(event.id, { ...event, title: 'Sung Mass' }),
    api.editEvent(event.id, { ...event, title: 'Low Mass' }),
  ]);

  expect(outcomes.map(({ reason }) => reason?.code).sort()).toEqual([
    'edited_meanwhile',
    undefined,
  ]);
});

test('an edit that is refused changes nothing', async () => {
  const { api, event, latest } = await officeWithEveningMass();
  const neverOccurring = {
    ...event,
    ...atSevenOn('2027-01-20'),
    rrule: 'FREQ=DAILY;UNTIL=20200101',
  };

  await expect(api.editFollowing(event.id, third, neverOccurring)).rejects.toMatchObject({
    code: 'never_occurs',
  });

  expect(await latest()).toEqual(event);
});

test.each(['COUNT=4', 'UNTIL=20270127'])(
  'a series with %s that is split ends where it did, with its cancellations',
  async (ending) => {
    const { api, event, latest, calendar } = await officeWithEveningMass({
      rrule: `FREQ=WEEKLY;${ending}`,
    });
    await given.cancelledOccurrence(event, '2027-01-13T18:00');
    await given.cancelledOccurrence(event, '2027-01-27T18:00');

    await api.editFollowing(event.id, third, {
      ...(await latest()),
      ...atSevenOn('2027-01-20'),
      rrule: undefined,
    });

    expect(await calendar('2027-01-01', '2027-12-31')).toEqual([
      '01-06 18:00',
      '01-13 18:00 cancelled',
      '01-20 19:00',
      '01-27 19:00 cancelled',
    ]);
  },
);

test('"this and following" from the first date leaves one series', async () => {
  const { api, parish, event } = await officeWithEveningMass();

  await api.editFollowing(event.id, event.start, { ...event, title: 'Sung Mass' });

  expect((await api.listSeries(parish.id)).events).toMatchObject([
    { id: event.id, title: 'Sung Mass' },
  ]);
});

test('a split that is sent again makes no twin', async () => {
  const { api, event, calendar } = await officeWithEveningMass();
  const edit = { ...event, ...atSevenOn('2027-01-20'), newId: randomUUID() };
  await api.editFollowing(event.id, third, edit);

  await api.editFollowing(event.id, third, edit);

  expect(await calendar('2027-01-20', '2027-01-20')).toEqual(['01-20 19:00']);
});

test('the following dates cannot begin among the earlier ones', async () => {
  const { api, event } = await officeWithEveningMass();

  await expect(api.editFollowing(event.id, third, event)).rejects.toMatchObject({
    code: 'overlaps_earlier_dates',
  });
});

test('deleting this and following takes the later moved dates too', async () => {
  const { api, event, latest, calendar } = await officeWithEveningMass();
  await given.movedOccurrence(event, '2027-01-27T18:00', '2027-01-28T07:00');

  await api.deleteFollowing(event.id, third, (await latest()).version);

  expect(await calendar()).toEqual(['01-06 18:00', '01-13 18:00']);
});

test('an event that someone has just changed is not deleted', async () => {
  const { api, event } = await officeWithEveningMass();
  await api.editEvent(event.id, { ...event, title: 'Sung Mass' });

  await expect(api.deleteEvent(event.id, event.version)).rejects.toMatchObject({
    code: 'edited_meanwhile',
  });
});

test('a cancelled date that is deleted with those following and brought back is still cancelled', async () => {
  const { api, event, latest, calendar } = await officeWithEveningMass();
  await given.cancelledOccurrence(event, '2027-01-27T18:00');
  await api.deleteFollowing(event.id, third, (await latest()).version);

  await api.editEvent(event.id, { ...(await latest()), rrule: 'FREQ=WEEKLY' });

  expect(await calendar()).toContain('01-27 18:00 cancelled');
});

test("a dropped morning's cancellation does not pass to the evening when that is retimed", async () => {
  const { api, event, latest, calendar } = await officeWithEveningMass({
    rrule: 'FREQ=WEEKLY;BYHOUR=8,18',
  });
  await given.cancelledOccurrence(event, '2027-01-20T08:00');
  await api.editEvent(event.id, { ...(await latest()), rrule: 'FREQ=WEEKLY' });

  await api.editEvent(event.id, { ...(await latest()), ...atSevenOn('2027-01-06') });

  expect(await calendar('2027-01-20', '2027-01-20')).toEqual(['01-20 19:00']);
});
