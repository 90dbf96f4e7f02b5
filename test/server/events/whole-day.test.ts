import { expect, test } from 'vitest';
import { startEventsServer } from './parish-office';

const { given, officeWithEveningMass } = await startEventsServer();

test('cancelling a day takes what was moved onto it, and spares what was moved off it', async () => {
  const { api, parish, event, calendar } = await officeWithEveningMass();
  await given.event(parish, { start: '2027-01-13T08:00' });
  await given.movedOccurrence(event, '2027-01-06T18:00', '2027-01-13T12:00');
  await given.movedOccurrence(event, '2027-01-13T18:00', '2027-01-14T18:00');

  await api.cancelDay(parish.id, '2027-01-13');

  expect(await calendar('2027-01-01', '2027-01-14')).toEqual([
    '01-13 08:00 cancelled',
    '01-13 12:00 cancelled',
    '01-14 18:00',
  ]);
});

test('undoing a day leaves cancelled what was cancelled before', async () => {
  const { api, parish, event, calendar } = await officeWithEveningMass();
  await given.event(parish, { start: '2027-01-13T08:00' });
  await given.cancelledOccurrence(event, '2027-01-13T18:00');
  await api.cancelDay(parish.id, '2027-01-13');

  await api.restoreDay(parish.id, '2027-01-13');

  expect(await calendar('2027-01-13', '2027-01-13')).toEqual([
    '01-13 08:00',
    '01-13 18:00 cancelled',
  ]);
});

test("cancelling a day leaves another parish's alone", async () => {
  const { api, parish } = await officeWithEveningMass();
  const neighbor = await officeWithEveningMass();

  await api.cancelDay(parish.id, '2027-01-13');

  expect(await neighbor.calendar()).toContain('01-13 18:00');
});

const retreat = { start: '2027-01-15T18:00', end: '2027-01-17T12:00', rrule: null };

test('cancelling a day takes an event that began the day before and runs through it', async () => {
  const { api, parish, calendar } = await officeWithEveningMass(retreat);

  await api.cancelDay(parish.id, '2027-01-16');

  expect(await calendar()).toEqual(['01-15 18:00 cancelled']);
});

test('cancelling a day spares an event that ends as the day begins', async () => {
  const { api, parish, calendar } = await officeWithEveningMass({
    ...retreat,
    end: '2027-01-16T00:00',
  });

  await api.cancelDay(parish.id, '2027-01-16');

  expect(await calendar()).toEqual(['01-15 18:00']);
});

test('an event that runs through two cancelled days stays cancelled when one is undone', async () => {
  const { api, parish, calendar } = await officeWithEveningMass(retreat);
  await api.cancelDay(parish.id, '2027-01-15');
  await api.cancelDay(parish.id, '2027-01-16');

  await api.restoreDay(parish.id, '2027-01-15');

  expect(await calendar()).toEqual(['01-15 18:00 cancelled']);
});
