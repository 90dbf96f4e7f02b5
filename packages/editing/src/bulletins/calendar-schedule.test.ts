import { expect, test } from 'vitest';
import { editRow, fillSchedule, lastingRows, moveSchedule } from './calendar-schedule';

const week = (firstDay) => ({ firstDay, language: 'en' });
const mass = (label) => ({ label, value: '8:00 AM · Mass' });
const sunday = { ...mass('Sun, Jan 10'), origin: 'calendar' };
const rosary = { label: 'Rosary', value: 'Daily at 7' };
const schedule = (...rows) => ({ type: 'schedule', week: week('2027-01-10'), rows });

test('filling again keeps the rows that staff added', () => {
  const { rows } = fillSchedule(schedule(sunday, rosary), week('2027-01-10'), [
    mass('Mon, Jan 11'),
  ]);

  expect(rows).toMatchObject([mass('Mon, Jan 11'), rosary]);
});

test('a schedule that moved through an empty week is filled again in the next', () => {
  const emptied = moveSchedule(schedule(sunday, rosary), week('2027-01-17'), []);

  const { rows } = moveSchedule(emptied, week('2027-01-24'), [mass('Sun, Jan 24')]);

  expect(rows).toMatchObject([mass('Sun, Jan 24'), rosary]);
});

test('an edited day that is also in the new week keeps its edit', () => {
  const edited = editRow(sunday, { value: 'The bishop presides' });
  const fresh = [mass('Sat, Jan 9'), mass('Sun, Jan 10')];

  const { rows } = moveSchedule(schedule(edited), week('2027-01-09'), fresh);

  expect(rows).toMatchObject([mass('Sat, Jan 9'), edited]);
});

test('a schedule stays in its week rather than lose an edited day', () => {
  const block = schedule(editRow(sunday, { value: 'The bishop presides' }));

  expect(moveSchedule(block, week('2027-01-17'), [mass('Sun, Jan 17')])).toBe(block);
});

test.each(['Mon, Jan 11', 'Monday, January 11th', 'Jan. 9 vigil', 'Lunes 11 de enero', 'Mon 1/11'])(
  'a row for "%s" does not last into the week of 17 January',
  (label) => {
    expect(lastingRows(schedule(mass(label)), '2027-01-10', '2027-01-17')).toEqual([]);
  },
);

test.each(['Sunday 10:30', 'January 10:30 Mass', 'Jan 20', 'Room 11', 'Janet 11'])(
  'a row for "%s" lasts into the week of 17 January',
  (label) => {
    expect(lastingRows(schedule(mass(label)), '2027-01-10', '2027-01-17')).toEqual([mass(label)]);
  },
);

test('a printed week’s closing Sunday does not last into a week after it', () => {
  expect(lastingRows(schedule(mass('Sunday, January 17')), '2027-01-10', '2027-01-24')).toEqual([]);
});
