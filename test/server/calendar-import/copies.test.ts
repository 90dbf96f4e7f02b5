import { describe, expect, test } from 'vitest';
import { sundayMass } from '../../support/icalendar';
import { startImportingServer } from './importing-parish';

const { given, importingParish } = await startImportingServer();

const sunday = '2027-01-10T09:00';
const single = { ...sundayMass, UID: 'single', RRULE: undefined };
const notice = { ...single, SUMMARY: 'No 9:00 Mass' };
const weekend = { ...sundayMass, RRULE: 'FREQ=WEEKLY;BYDAY=SA,SU' };
const daily = { ...sundayMass, SUMMARY: 'Daily Mass', RRULE: 'FREQ=DAILY' };

/** Staff typed a Mass at 9:00 on Saturdays, and another on Sundays. */
async function parishThatTyped(fields = {}) {
  const office = await importingParish();
  const weekly = { title: 'Family Mass', rrule: 'FREQ=WEEKLY', ...fields };

  await given.event(office.parish, { ...weekly, start: '2027-01-02T09:00' });
  const mass = await given.event(office.parish, { ...weekly, start: '2027-01-03T09:00' });

  async function onSunday() {
    return (await office.occurrences()).filter(({ start }) => start.startsWith(sunday));
  }

  return { ...office, mass, onSunday };
}

describe.each([
  ['a single entry', single],
  ['a series of more days', daily],
])('a typed Mass that a calendar lists as %s', (_, entry) => {
  test('shows once, as typed', async () => {
    const { importEvents, mass, onSunday } = await parishThatTyped();

    await importEvents(entry);

    expect(await onSunday()).toMatchObject([{ eventId: mass.id, cancelled: false }]);
  });

  test('is off once staff cancel it', async () => {
    const { api, importEvents, mass, onSunday } = await parishThatTyped();
    await importEvents(entry);

    await api.editOccurrence(mass.id, sunday, { cancelled: true });

    expect(await onSunday()).toMatchObject([{ cancelled: true }]);
  });
});

test.each([
  ['“No 9:00 Mass”', notice],
  ['“Canceled: Mass”', { ...single, SUMMARY: 'Canceled: Mass' }],
  ['a date removed from a series of both days', { ...weekend, EXDATE: '20270110T090000' }],
])('%s in a followed calendar calls off a typed Mass', async (_, entry) => {
  const { follow, onSunday } = await parishThatTyped();

  await follow(entry);

  expect(await onSunday()).toMatchObject([{ cancelled: true }]);
});

test('a separate entry calls off a date of its own calendar’s series', async () => {
  const { importEvents, occurrences } = await importingParish();

  await importEvents(sundayMass, notice);

  expect((await occurrences()).map(({ cancelled }) => cancelled)).toEqual([true, false, false]);
});

test('near me leaves out a Mass that a calendar called off', async () => {
  await given.noParishes();
  const { api, parish, importEvents, mass } = await parishThatTyped();
  const { lat, lng } = parish;
  const search = async () =>
    (await api.findNearby({ lat, lng, after: `${sunday}:00-06:00`, days: 1 })).occurrences.filter(
      ({ eventId }) => eventId === mass.id,
    );
  expect(await search()).toHaveLength(1);

  await importEvents(notice);

  expect(await search()).toEqual([]);
});

test('staff can restore a Mass that a calendar called off', async () => {
  const { api, importEvents, mass, onSunday } = await parishThatTyped();
  await importEvents(notice);

  await api.editOccurrence((await onSunday())[0].eventId, sunday, { cancelled: false });

  expect(await onSunday()).toMatchObject([{ eventId: mass.id, cancelled: false }]);
});

test.each([
  ['at another place', { ...notice, LOCATION: 'Hall' }],
  ['in another language', { ...single, SUMMARY: 'Canceled: Spanish Mass' }],
  ['with a title of its own', { ...single, SUMMARY: 'Canceled: School Mass' }],
])('a cancelled Mass %s leaves the typed one on', async (_, entry) => {
  const { importEvents, mass, onSunday } = await parishThatTyped({ location: 'Church' });

  await importEvents(entry);

  expect(await onSunday()).toContainEqual(
    expect.objectContaining({ eventId: mass.id, cancelled: false }),
  );
});

test('a Mass with a title of its own stays on in place of a cancelled one', async () => {
  const { api, importEvents, mass, onSunday } = await parishThatTyped();
  await importEvents({ ...single, SUMMARY: 'Confirmation Mass' });

  await api.editOccurrence(mass.id, sunday, { cancelled: true });

  expect(await onSunday()).toContainEqual(
    expect.objectContaining({ title: 'Confirmation Mass', cancelled: false }),
  );
});

test('a typed Mass with no place does not hide Masses in two places', async () => {
  const { importEvents, onSunday } = await parishThatTyped();

  await importEvents(
    { ...single, LOCATION: 'Church' },
    { ...single, UID: 'hall', LOCATION: 'Hall' },
  );

  expect((await onSunday()).map(({ location }) => location)).toEqual(
    expect.arrayContaining(['Church', 'Hall']),
  );
});

test('Holy Thursday’s Mass is on at the hour of a regular one', async () => {
  const { api, parish, importEvents } = await importingParish();
  const day = { parishIds: [parish.id], from: '2027-03-25', to: '2027-03-25' };
  await given.event(parish, { start: '2027-01-07T19:00', rrule: 'FREQ=WEEKLY' });

  await importEvents({ UID: 'supper', SUMMARY: 'Evening Mass', DTSTART: '20270325T190000' });

  expect((await api.listOccurrences(day)).occurrences).toContainEqual(
    expect.objectContaining({ title: 'Evening Mass', cancelled: false }),
  );
});
