import { fetchWeekRows } from '@parish/editing';
import { expect, test } from 'vitest';
import { eveningMass } from '../events/parish-office';
import { halfHourAt, rose, startIntentionsServer } from './booked-parish';

const { server, given, bookedParish } = await startIntentionsServer();

const firstDay = '2027-01-17';
const officeHours = { label: 'Office', value: '9 to 5' };

/** Its schedule was filled from the calendar, and then changed by `edit`. */
async function publishedWeek(edit = (rows) => rows) {
  const office = await bookedParish();
  const { api, parish } = office;

  const filled = await fetchWeekRows(api, { parishId: parish.id, firstDay }, 'en');
  const rows = edit(filled.map((row) => ({ ...row, origin: 'calendar' })));
  const bulletin = await given.bulletin(parish, {
    editionDate: firstDay,
    blocks: [{ type: 'schedule', title: 'This week', week: { firstDay, language: 'en' }, rows }],
  });

  return { ...office, bulletin };
}

const rowsOf = async ({ id }) => (await server.guest.getBulletin(id)).blocks[0].rows;

test('a published schedule shows an intention at the hour that its Mass moved to', async () => {
  const { bulletin, editDate } = await publishedWeek();
  await rowsOf(bulletin);

  await editDate(halfHourAt('2027-01-20T12:00'));

  const [wednesday] = await rowsOf(bulletin);
  expect(wednesday.value).toMatch(new RegExp(`^12:00\\sPM.*\nIntention: ${rose}$`));
});

test('an intention that is corrected after publishing is corrected in the schedule', async () => {
  const { bulletin, book } = await publishedWeek();
  await rowsOf(bulletin);

  await book('2027-01-20T18:00', '† Rosa Delaney');

  const [wednesday] = await rowsOf(bulletin);
  expect(wednesday.value).toContain('† Rosa Delaney');
});

test('a day whose only Mass has moved to another week is left out', async () => {
  const { bulletin, editDate } = await publishedWeek((rows) => [...rows, officeHours]);

  await editDate(halfHourAt('2027-02-02T09:00'));

  expect(await rowsOf(bulletin)).toEqual([officeHours]);
});

test('a day that staff edited stays as they wrote it', async () => {
  const { bulletin, editDate } = await publishedWeek(([wednesday]) => [
    { ...wednesday, value: 'Mass in the hall', origin: 'edited' },
  ]);

  await editDate(halfHourAt('2027-01-20T12:00'));

  expect(await rowsOf(bulletin)).toMatchObject([{ value: 'Mass in the hall' }]);
});

test('a day that staff removed stays out', async () => {
  const { bulletin } = await publishedWeek(() => [officeHours]);

  expect(await rowsOf(bulletin)).toEqual([officeHours]);
});

test('a copy has its own parish’s Masses, and the rows that staff added', async () => {
  const { api, bulletin } = await publishedWeek((rows) => [...rows, officeHours]);
  const other = await given.parish();
  const grant = { userId: (await api.getMe()).id, parishId: other.id, role: 'editor' };
  await server.context.db.insertInto('grants').values(grant).execute();
  await given.event(other, { ...eveningMass, ...halfHourAt('2027-01-22T08:00'), rrule: null });

  const { copies } = await api.copyBulletin(bulletin.id, { parishIds: [other.id] });

  const copy = await api.getStaffBulletin(other.id, copies[0].id);
  expect(copy.blocks[0].rows.map(({ label }) => label)).toEqual(['Fri, Jan 22', 'Office']);
});
