import { expect, test } from 'vitest';
import { eveningMass, startEventsServer } from './parish-office';

const { given, officeWithEveningMass, parishOffice } = await startEventsServer();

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

const overnight = { ...retreat, category: 'adoration', end: '2027-01-16T07:00' };

test('cancelling a day leaves an event of several days on', async () => {
  const { api, parish, calendar } = await officeWithEveningMass({ ...retreat, category: 'event' });

  await api.cancelDay(parish.id, '2027-01-15');

  expect(await calendar()).toEqual(['01-15 18:00']);
});

test('cancelling a day takes the overnight Adoration that runs into it', async () => {
  const { api, parish, calendar } = await officeWithEveningMass(overnight);

  await api.cancelDay(parish.id, '2027-01-16');

  expect(await calendar('2027-01-15', '2027-01-15')).toEqual(['01-15 18:00 cancelled']);
});

test('cancelling a day spares an event that ends as the day begins', async () => {
  const { api, parish, calendar } = await officeWithEveningMass({
    ...overnight,
    end: '2027-01-16T00:00',
  });

  await api.cancelDay(parish.id, '2027-01-16');

  expect(await calendar()).toEqual(['01-15 18:00']);
});

test('a night between two cancelled days stays cancelled when one is undone', async () => {
  const { api, parish, calendar } = await officeWithEveningMass(overnight);
  await api.cancelDay(parish.id, '2027-01-15');
  await api.cancelDay(parish.id, '2027-01-16');

  await api.restoreDay(parish.id, '2027-01-16');

  expect(await calendar('2027-01-16', '2027-01-16')).toEqual(['01-15 18:00 cancelled']);
});

test('a regular time that arrives later is off on a cancelled day', async () => {
  const { api, parish, calendar } = await parishOffice();
  await api.cancelDay(parish.id, '2027-01-13');

  await given.event(parish, eveningMass);

  expect(await calendar('2027-01-13', '2027-01-13')).toEqual(['01-13 18:00 cancelled']);
});

test('a Mass that staff enter for a cancelled day takes place', async () => {
  const { api, parish, calendar } = await parishOffice();
  await api.cancelDay(parish.id, '2027-01-13');

  await given.event(parish, { start: '2027-01-13T12:00' });

  expect(await calendar()).toEqual(['01-13 12:00']);
});

test('a date that is moved onto a cancelled day is off', async () => {
  const { api, parish, event, calendar } = await officeWithEveningMass();
  await api.cancelDay(parish.id, '2027-01-14');

  await given.movedOccurrence(event, '2027-01-13T18:00', '2027-01-14T18:00');

  expect(await calendar()).toContain('01-14 18:00 cancelled');
});

test('a date that an editor moves off a cancelled day takes place', async () => {
  const { api, parish, event, calendar } = await officeWithEveningMass();
  await api.cancelDay(parish.id, '2027-01-13');

  await api.editOccurrence(event.id, '2027-01-13T18:00', {
    start: '2027-01-14T18:00',
    end: '2027-01-14T19:00',
    cancelled: true,
  });

  expect(await calendar()).toContain('01-14 18:00');
});

test('one time of a cancelled day can be restored', async () => {
  const { api, parish, event, calendar } = await officeWithEveningMass();
  await api.cancelDay(parish.id, '2027-01-13');

  await api.editOccurrence(event.id, '2027-01-13T18:00', { cancelled: false });

  expect(await calendar()).toContain('01-13 18:00');
});

test('a cancelled day with nothing on it can be reopened', async () => {
  const { api, parish } = await parishOffice();
  await api.cancelDay(parish.id, '2027-01-13');

  await api.restoreDay(parish.id, '2027-01-13');

  expect((await api.getDaySheet(parish.id, '2027-01-13')).days).toMatchObject([{ closed: false }]);
});
