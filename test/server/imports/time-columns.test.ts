import { afterAll, beforeEach, expect, test } from 'vitest';
import { csv } from '../../support/spreadsheets';
import { startTestServer } from '../../support/test-server';
import { weekOf } from '../regular-times/week';

const { guest, given, stop } = await startTestServer();
const { api } = await given.publisher();
beforeEach(given.noParishes);
afterAll(stop);

const send = (heading, cell, options) =>
  api.importDirectory(csv(`Name,ZIP,${heading}`, `St. Ann,62704,"${cell}"`), options);

const theParish = async () => (await api.listDirectory()).parishes[0];
const theWeek = async () => weekOf(guest, await theParish());

test.each([
  ['Sunday Masses', '8, 10:30 (Spanish)', ['Sun 08:00 mass', 'Sun 10:30 mass']],
  ['Saturday Vigil', '5:00', ['Sat 17:00 mass']],
  ['Mass Times', 'Sat 4pm\nSun 9am', ['Sun 09:00 mass', 'Sat 16:00 mass']],
  ['Weekday Mass', 'Tue & Thu 7am', ['Tue 07:00 mass', 'Thu 07:00 mass']],
  ['Wednesday', '6:30 PM', ['Wed 18:30 mass']],
  ['Confessions', 'Sat 3-4 or by appt', ['Sat 15:00 confession']],
  ['Eucharistic Adoration', 'Fri 9am-5pm', ['Fri 09:00 adoration']],
  ['Holy Day Masses', '8am, 7pm', []],
  ['Sunday Masses', 'N/A', []],
])('under "%s", "%s" is read', async (heading, cell, week) => {
  await send(heading, cell);

  expect(await theWeek()).toEqual(week);
});

test('a cell that is not understood is reported, and its church is kept', async () => {
  const report = await send('Sunday Masses', 'Office 9am-5pm');

  expect(report).toMatchObject({ added: 1, leftOut: [{ row: 2, column: 'Sunday Masses' }] });
});

test('a preview counts the times of a parish that is not there yet', async () => {
  expect(await send('Sunday Masses', '8am, 10am', { dryRun: true })).toMatchObject({
    timesRead: 2,
  });
});

test('a column of Sunday Masses leaves the weekdays as they were', async () => {
  await send('Mass Times', 'Sun 8am; Tue 7am');

  await send('Sunday Masses', '9am');

  expect(await theWeek()).toEqual(['Sun 09:00 mass', 'Tue 07:00 mass']);
});

test('a cell that is not understood takes no Mass away', async () => {
  await send('Sunday Masses', '8am');

  await send('Sunday Masses,Confessions', 'Office 9am-5pm","Sat 3-4pm');

  expect(await theWeek()).toEqual(['Sun 08:00 mass', 'Sat 15:00 confession']);
});

test('the same cells again change nothing', async () => {
  await send('Sunday Masses', '8am');

  expect(await send('Sunday Masses', '8am')).toMatchObject({ updated: 0, unchanged: 1 });
});

test('a parish whose times alone have changed counts as updated', async () => {
  await send('Sunday Masses', '8am');

  expect(await send('Sunday Masses', '9am')).toMatchObject({ updated: 1, unchanged: 0 });
});

test('a file of holy days alone leaves the weekly Masses', async () => {
  await send('Sunday Masses', '8am');

  await send('Holy Days', '7pm');

  expect(await theWeek()).toEqual(['Sun 08:00 mass']);
});

test('newer holy-day times replace the older', async () => {
  await send('Holy Days', '6pm');

  await send('Holy Days', '7pm');

  const { standingNotes } = await guest.getParish((await theParish()).id);
  expect(standingNotes).toMatchObject([{ text: expect.stringContaining('7') }]);
});

test('times that staff confirmed are left alone', async () => {
  await send('Sunday Masses', '8am');
  const parish = await theParish();
  await (await given.staff(parish)).api.confirmTimes(parish.id);

  await send('Sunday Masses', '9am');

  expect(await theWeek()).toEqual(['Sun 08:00 mass']);
});
