import { expect, test } from 'vitest';
import { sundayMass } from '../../support/icalendar';
import { importingParish } from './importing-parish';

const holyThursday = '2027-03-25';

/** At 08:00 on the parish's clock in winter. In summer the import moves each date to 09:00. */
const dailyInUtc = { ...sundayMass, DTSTART: '20270110T140000Z', RRULE: 'FREQ=DAILY;COUNT=90' };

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
