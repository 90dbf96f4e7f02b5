import { expect, test } from 'vitest';
import { startEventsServer } from './parish-office';

const { given, officeWithEveningMass } = await startEventsServer();

const second = '2027-01-13T18:00';

test('a cancelled date stays in sight', async () => {
  const { api, event, calendar } = await officeWithEveningMass();

  await api.editOccurrence(event.id, second, { cancelled: true });

  expect(await calendar()).toEqual([
    '01-06 18:00',
    '01-13 18:00 cancelled',
    '01-20 18:00',
    '01-27 18:00',
  ]);
});

test('a moved date appears once', async () => {
  const { api, event, calendar } = await officeWithEveningMass();

  await api.editOccurrence(event.id, second, {
    start: '2027-01-14T07:00',
    end: '2027-01-14T08:00',
  });

  expect(await calendar()).toEqual(['01-06 18:00', '01-14 07:00', '01-20 18:00', '01-27 18:00']);
});

test('a moved date that is cancelled and restored is still moved', async () => {
  const { api, event, calendar } = await officeWithEveningMass();
  await given.movedOccurrence(event, second, '2027-01-14T07:00');
  await given.cancelledOccurrence(event, second);

  await api.editOccurrence(event.id, second, { cancelled: false });

  expect(await calendar('2027-01-13', '2027-01-14')).toEqual(['01-14 07:00']);
});

test('a date with a place of its own follows its series in all else', async () => {
  const { api, event, latest, occurrences } = await officeWithEveningMass();
  await api.editOccurrence(event.id, second, {
    ...event,
    start: second,
    end: '2027-01-13T19:00',
    location: 'Gym',
  });

  await api.editEvent(event.id, {
    ...(await latest()),
    title: 'Sung Mass',
    end: '2027-01-06T19:30',
  });

  expect(await occurrences('2027-01-13', '2027-01-20')).toMatchObject([
    { title: 'Sung Mass', end: '2027-01-13T19:30:00-06:00', location: 'Gym' },
    { title: 'Sung Mass', location: null },
  ]);
});

test('a time that daylight saving skips is cancelled by its original start', async () => {
  const nightly = { start: '2027-03-01T02:30', end: '2027-03-01T03:00', rrule: 'FREQ=DAILY' };
  const { api, event, calendar } = await officeWithEveningMass(nightly);

  await api.editOccurrence(event.id, '2027-03-14T02:30', { cancelled: true });

  expect(await calendar('2027-03-14', '2027-03-14')).toEqual(['03-14 03:30 cancelled']);
});

test.each(['2027-01-14T18:00', '2027-01-13T18:30', '2026-12-30T18:00'])(
  '%s, which is no occurrence, cannot be cancelled',
  async (originalStart) => {
    const { api, event } = await officeWithEveningMass();

    await expect(
      api.editOccurrence(event.id, originalStart, { cancelled: true }),
    ).rejects.toMatchObject({ code: 'no_such_occurrence' });
  },
);

test.each([{}, { start: second }, { start: second, end: '2027-01-13T17:00' }])(
  'the change %j is refused',
  async (change) => {
    const { api, event } = await officeWithEveningMass();

    await expect(api.editOccurrence(event.id, second, change)).rejects.toMatchObject({
      code: 'bad_input',
    });
  },
);
