import { expect, test } from 'vitest';
import { scheduleRows } from './schedule-rows';

function at(time, fields = {}) {
  return { title: 'Mass', start: `${time}:00-10:00`, localDate: time.slice(0, 10), ...fields };
}

test("each day is a row, with its times on the parish's clock", () => {
  const week = [at('2027-03-14T08:00'), at('2027-03-14T23:30'), at('2027-03-16T12:05')];

  expect(scheduleRows(week, 'en')).toEqual([
    { label: 'Sun, Mar 14', value: '8:00 AM · Mass\n11:30 PM · Mass' },
    { label: 'Tue, Mar 16', value: '12:05 PM · Mass' },
  ]);
});

test('a cancelled Mass stays, marked as such', () => {
  const [row] = scheduleRows([at('2027-03-14T08:00', { cancelled: true })], 'en');

  expect(row.value).toBe('8:00 AM · Mass (cancelled)');
});

test('an all-day event says so in place of a time, in the language asked for', () => {
  const [row] = scheduleRows([at('2027-03-14T00:00', { title: 'Kermés', allDay: true })], 'es');

  expect(row.value).toBe('Todo el día · Kermés');
});

test("a Mass away from the parish's main church names its church", () => {
  const [row] = scheduleRows([at('2027-03-14T08:00', { church: { name: 'St. Anne' } })], 'en');

  expect(row.value).toBe('8:00 AM · Mass · St. Anne');
});
