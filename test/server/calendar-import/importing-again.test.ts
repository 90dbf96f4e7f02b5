import { expect, test } from 'vitest';
import { fishFry, sundayMass } from '../../support/icalendar';
import { startImportingServer } from './importing-parish';

const { importingParish } = await startImportingServer();

const atTen = { ...sundayMass, DTSTART: '20270110T100000' };

async function parishWith(...events) {
  const office = await importingParish();
  await office.importEvents(...events);

  return { ...office, event: await office.firstEvent() };
}

test('the same file again adds and updates nothing', async () => {
  const events = [
    { ...sundayMass, EXDATE: '20270117T090000' },
    { ...fishFry, UID: undefined },
  ];
  const { importEvents } = await parishWith(...events);

  expect(await importEvents(...events)).toEqual({
    added: 0,
    updated: 0,
    unchanged: 2,
    removed: 0,
    skipped: [],
  });
});

test('an event that has turned private counts as removed', async () => {
  const { importEvents } = await parishWith(fishFry);

  expect(await importEvents({ ...fishFry, CLASS: 'PRIVATE' })).toMatchObject({ removed: 1 });
});

test('two imports at once make no twins', async () => {
  const { importEvents, calendar } = await importingParish();

  await Promise.all([importEvents(fishFry), importEvents(fishFry)]);

  expect(await calendar()).toEqual(['01-29 17:00']);
});

test('an event that is exported under a new UID makes no twin', async () => {
  const { importEvents, calendar } = await parishWith(fishFry);

  await importEvents({ ...fishFry, UID: 'another' });

  expect(await calendar()).toEqual(['01-29 17:00']);
});

test("staff's cancellation and move survive a new time for the series", async () => {
  const { api, event, importEvents, calendar } = await parishWith(sundayMass);
  await api.editOccurrence(event.id, '2027-01-17T09:00', { cancelled: true });
  await api.editOccurrence(event.id, '2027-01-24T09:00', {
    start: '2027-01-24T12:00',
    end: '2027-01-24T13:00',
  });

  await importEvents(atTen);

  expect(await calendar()).toEqual(['01-10 10:00', '01-17 10:00 cancelled', '01-24 12:00']);
});

test('a corrected category survives a new title', async () => {
  const { api, event, importEvents, firstEvent } = await parishWith(fishFry);
  await api.editEvent(event.id, { ...event, category: 'adoration' });

  await importEvents({ ...fishFry, SUMMARY: 'Night Watch' });

  expect(await firstEvent()).toMatchObject({ title: 'Night Watch', category: 'adoration' });
});

test('a date that staff restored stays restored', async () => {
  const EXDATE = '20270117T090000';
  const { api, event, importEvents, calendar } = await parishWith({ ...sundayMass, EXDATE });
  await api.editOccurrence(event.id, '2027-01-17T09:00', { cancelled: false });

  await importEvents({ ...sundayMass, EXDATE, LOCATION: 'Chapel' });

  expect(await calendar()).toContain('01-17 09:00');
});

test('a date that the file no longer removes comes back', async () => {
  const { importEvents, calendar } = await parishWith({ ...sundayMass, EXDATE: '20270117T090000' });

  await importEvents(sundayMass);

  expect(await calendar()).toContain('01-17 09:00');
});

test('a cancelled day can still be undone after an import', async () => {
  const { api, parish, importEvents, calendar } = await parishWith(sundayMass);
  await api.cancelDay(parish.id, '2027-01-17');
  await importEvents(atTen);

  await api.restoreDay(parish.id, '2027-01-17');

  expect(await calendar()).toContain('01-17 10:00');
});

test('an added date survives an edit of its series', async () => {
  const { api, event, calendar } = await parishWith({ ...sundayMass, RDATE: '20270112T190000' });

  await api.editEvent(event.id, { ...event, title: 'Family Mass' });

  expect(await calendar()).toContain('01-12 19:00');
});

test('an event that staff deleted does not come back', async () => {
  const { api, event, importEvents, calendar } = await parishWith(sundayMass);
  await api.deleteEvent(event.id, event.version);

  await importEvents(atTen);

  expect(await calendar()).toEqual([]);
});

test("a second calendar's file leaves the first one's events alone", async () => {
  const { importEvents, calendar } = await parishWith(fishFry);

  await importEvents(sundayMass);

  expect(await calendar()).toContain('01-29 17:00');
});
