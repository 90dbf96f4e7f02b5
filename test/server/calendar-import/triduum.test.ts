import { expect, test } from 'vitest';
import { sundayMass } from '../../support/icalendar';
import { startImportingServer } from './importing-parish';

const { given, importingParish } = await startImportingServer();

const holyThursday = '2027-03-25';

/** At 08:00 on the parish's clock in winter. In summer the import moves each date to 09:00. */
const dailyInUtc = { ...sundayMass, DTSTART: '20270110T140000Z', RRULE: 'FREQ=DAILY;COUNT=90' };
const dailyOnParishClock = { ...dailyInUtc, DTSTART: '20270110T080000' };

test('a Mass that is moved only by its time zone yields to the Triduum', async () => {
  const { importEvents, calendar } = await importingParish();

  await importEvents(dailyInUtc);

  expect(await calendar('2027-03-24', holyThursday)).toEqual([
    '03-24 09:00',
    '03-25 09:00 cancelled',
  ]);
});

test('a Mass that is moved only by its time zone is still routine', async () => {
  const { importEvents, occurrences } = await importingParish();

  await importEvents(dailyInUtc);

  expect(await occurrences('2027-03-19', '2027-03-19')).toMatchObject([{ routine: true }]);
});

test('a time that the outside calendar gives Holy Thursday itself shows as entered', async () => {
  const { importEvents, calendar } = await importingParish();

  await importEvents(dailyInUtc, {
    ...dailyInUtc,
    RRULE: undefined,
    'RECURRENCE-ID': '20270325T140000Z',
    DTSTART: '20270326T000000Z',
  });

  expect(await calendar(holyThursday, holyThursday)).toEqual(['03-25 19:00']);
});

test('an imported Mass that staff restore stays restored at the next import', async () => {
  const { api, importEvents, firstEvent, calendar } = await importingParish();
  await importEvents(dailyInUtc);
  await api.editOccurrence((await firstEvent()).id, `${holyThursday}T08:00`, { cancelled: false });

  await importEvents({ ...dailyInUtc, SUMMARY: 'Daily Mass' });

  expect(await calendar(holyThursday, holyThursday)).toEqual(['03-25 09:00']);
});

test("a restored Mass on the parish's own clock stays restored too", async () => {
  const { api, importEvents, firstEvent, calendar } = await importingParish();
  await importEvents(dailyOnParishClock);
  await api.editOccurrence((await firstEvent()).id, `${holyThursday}T08:00`, { cancelled: false });

  await importEvents({ ...dailyOnParishClock, SUMMARY: 'Daily Mass' });

  expect(await calendar(holyThursday, holyThursday)).toEqual(['03-25 08:00']);
});

test('a Holy Thursday Mass that staff moved takes place after an import shifts its series', async () => {
  const { importEvents, firstEvent, calendar } = await importingParish();
  await importEvents(dailyOnParishClock);
  await given.movedOccurrence(await firstEvent(), `${holyThursday}T08:00`, `${holyThursday}T19:00`);

  await importEvents(dailyInUtc);

  expect(await calendar(holyThursday, holyThursday)).toEqual(['03-25 19:00']);
});

/** Imports the series, and gives a way to edit one of its shifted dates. */
async function shiftedMass() {
  const { api, importEvents, firstEvent } = await importingParish();
  await importEvents(dailyInUtc);
  const { id } = await firstEvent();

  return { edit: (change) => api.editOccurrence(id, '2027-03-19T08:00', change) };
}

test('a shifted Mass that is given only a note is still routine', async () => {
  const { edit } = await shiftedMass();
  const sameTimes = { start: '2027-03-19T09:00', end: '2027-03-19T10:00' };

  const { occurrence } = await edit({ ...sameTimes, notes: 'Use the side door' });

  expect(occurrence.routine).toBe(true);
});

test('a shifted Mass that is cancelled and restored is still routine', async () => {
  const { edit } = await shiftedMass();
  await edit({ cancelled: true });

  const { occurrence } = await edit({ cancelled: false });

  expect(occurrence.routine).toBe(true);
});

test('a shifted Mass that staff give another time is no longer routine', async () => {
  const { edit } = await shiftedMass();

  const { occurrence } = await edit({ start: '2027-03-19T19:00', end: '2027-03-19T20:00' });

  expect(occurrence.routine).toBe(false);
});
