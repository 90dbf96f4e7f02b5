import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { given, guest, clock, stop } = await startTestServer();
afterAll(stop);

async function parishAt(now, fields = {}) {
  clock.set(now);
  const parish = await given.parish(fields);
  const { api } = await given.staff(parish, 'editor');

  async function checks(kind) {
    return (await api.listScheduleChecks(parish.id)).checks.filter((check) => check.kind === kind);
  }

  return { parish, api, checks };
}

const beforeChristmas = '2027-12-10T18:00Z';
const inJanuary = '2027-01-07T18:00Z';
const endingSoon = { start: '2027-01-03T09:00', rrule: 'FREQ=WEEKLY;COUNT=3' };

test.each([
  ['a daily Mass', { start: '2027-01-01T17:00', rrule: 'FREQ=DAILY' }],
  ['a funeral', { title: 'Funeral Mass', start: '2027-12-24T17:00' }],
  ['a Mass of its own', { start: '2027-12-25T00:00' }],
  ['a yearly Mass', { start: '2025-12-25T10:00', rrule: 'FREQ=YEARLY' }],
])('Christmas with %s is checked until it is saved', async (_, event) => {
  const { parish, checks } = await parishAt(beforeChristmas);
  await given.event(parish, event);

  expect(await checks('usualTimesOnly')).toMatchObject([{ name: 'Christmas', newTimes: false }]);
});

test('a saved day is checked again once a regular time has arrived', async () => {
  const { parish, checks } = await parishAt(beforeChristmas);
  await given.savedDay(parish, '2027-12-25');

  await given.event(parish, { rrule: 'FREQ=DAILY' });

  expect(await checks('usualTimesOnly')).toMatchObject([{ newTimes: true }]);
});

test.each([
  ['MA', 1],
  ['IL', 0],
])('Ascension Thursday gives a parish in %s %i to check', async (region, count) => {
  const { checks } = await parishAt('2027-04-25T18:00Z', { region });

  expect(await checks('usualTimesOnly')).toHaveLength(count);
});

test.each([
  ['America/New_York', 1],
  ['America/Chicago', 0],
])('three weeks to Ash Wednesday are counted from the date in %s', async (timezone, count) => {
  const { checks } = await parishAt('2027-01-20T05:30Z', { timezone });

  expect(await checks('usualTimesOnly')).toHaveLength(count);
});

test('a confirmed day is settled for that parish alone', async () => {
  const ours = await parishAt(beforeChristmas);
  const theirs = await parishAt(beforeChristmas);

  await ours.api.confirmDay(ours.parish.id, '2027-12-25');

  expect(await ours.checks('usualTimesOnly')).toEqual([]);
  expect(await theirs.checks('usualTimesOnly')).toHaveLength(1);
});

test('Holy Thursday to Easter is one check', async () => {
  const { checks } = await parishAt('2027-03-15T18:00Z');

  expect(await checks('missingLiturgy')).toMatchObject([{ date: '2027-03-28' }]);
});

test('a saved Triduum is not asked about the regular Masses that are off in it', async () => {
  const { parish, api } = await parishAt('2027-03-15T18:00Z');
  await given.event(parish, { rrule: 'FREQ=DAILY' });

  await given.savedDay(parish, '2027-03-25');

  expect(await api.listScheduleChecks(parish.id)).toEqual({ checks: [] });
});

test('an extended series goes on at its own time', async () => {
  const { parish, api, checks } = await parishAt(inJanuary);
  await given.event(parish, endingSoon);
  const [{ event }] = await checks('seriesEnding');

  await api.extendSeries(event);

  const { occurrences } = await guest.listOccurrences({
    parishIds: [parish.id],
    from: '2028-01-02',
    to: '2028-01-02',
  });
  expect(occurrences).toMatchObject([{ originalStart: '2028-01-02T09:00' }]);
});

test('a series that was let end is not asked about again', async () => {
  const { parish, api, checks } = await parishAt(inJanuary);
  const event = await given.event(parish, endingSoon);

  await api.confirmEnding(event.id, '2027-01-17');

  expect(await checks('seriesEnding')).toEqual([]);
});

test('a series changed from one date on is not about to end', async () => {
  const { parish, api, checks } = await parishAt(inJanuary);
  const event = await given.event(parish, { ...endingSoon, rrule: 'FREQ=WEEKLY' });

  await api.editFollowing(event.id, '2027-01-17T09:00', {
    ...event,
    title: 'Sung Mass',
    start: '2027-01-17T10:00',
    end: '2027-01-17T11:00',
  });

  expect(await checks('seriesEnding')).toEqual([]);
});

test('a series is still about to end when another begins at its hour', async () => {
  const { parish, checks } = await parishAt(inJanuary);
  await given.event(parish, endingSoon);

  await given.event(parish, { start: '2027-01-24T09:00', rrule: 'FREQ=WEEKLY' });

  expect(await checks('seriesEnding')).toMatchObject([{ lastDate: '2027-01-17' }]);
});

test('anyone can see when the times were confirmed', async () => {
  const { parish, api } = await parishAt(inJanuary);

  await api.confirmTimes(parish.id);

  expect((await guest.getParish(parish.id)).timesConfirmedAt).toBe('2027-01-07T18:00:00.000Z');
});

test('a check is worded in the language that is asked for', async () => {
  const { parish, api } = await parishAt('2027-02-01T18:00Z');

  const { checks } = await api.listScheduleChecks(parish.id, { language: 'es' });

  expect(checks[0]).toMatchObject({
    name: 'Miércoles de Ceniza',
    suggestion: { title: 'Misa del Miércoles de Ceniza' },
  });
});

test('an evening Mass on the day before is no vigil of Ash Wednesday', async () => {
  const { parish, checks } = await parishAt('2027-02-01T18:00Z');
  await given.event(parish, { start: '2027-02-09T19:00' });

  expect(await checks('usualTimesOnly')).toHaveLength(1);
});
