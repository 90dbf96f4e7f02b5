import { expect, test } from 'vitest';
import { icalendar, sundayMass } from '../../support/icalendar';
import { startImportingServer } from '../calendar-import/importing-parish';
import { editOf } from './sheet-desk';

const { importingParish, parishFollowing } = await startImportingServer();

const easter = '2027-03-28';

test.each([true, false])(
  'kept: %s follows a series that is imported with a new hour',
  async (kept) => {
    const { api, parish, importEvents } = await importingParish();
    await importEvents({ ...sundayMass, RRULE: 'FREQ=WEEKLY' });
    const sheet = await api.getDaySheet(parish.id, easter);
    await api.saveDaySheet(parish.id, easter, editOf(sheet, { answer: { kept } }));

    await importEvents({ ...sundayMass, RRULE: 'FREQ=WEEKLY', DTSTART: '20270110T100000' });

    expect((await api.getDaySheet(parish.id, easter)).times).toMatchObject([
      { kept, suggested: false, occurrence: { originalStart: `${easter}T10:00` } },
    ]);
  },
);

test.each([
  ['a series', sundayMass],
  ['a single Mass', { ...sundayMass, RRULE: undefined }],
])('%s that a calendar brings later is off on a closed day', async (_, event) => {
  const { api, parish, importEvents, calendar } = await importingParish();
  await api.cancelDay(parish.id, '2027-01-10');

  await importEvents(event);

  expect(await calendar()).toContain('01-10 09:00 cancelled');
});

test('a sheet’s cancellation outlasts a new title that waited for approval', async () => {
  const { api, parish, anHourLater, held, calendar } = await parishFollowing(sundayMass);
  const sheet = await api.getDaySheet(parish.id, '2027-01-17');
  await api.saveDaySheet(parish.id, sheet.date, editOf(sheet, { answer: { kept: false } }));
  await anHourLater(icalendar({ ...sundayMass, SUMMARY: 'Sunday Liturgy' }));

  await api.approveEvent((await held())[0].id, { category: 'mass' });

  expect(await calendar()).toContain('01-17 09:00 cancelled');
});
