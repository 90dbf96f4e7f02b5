import { expect, test } from 'vitest';
import { scheduleRows } from './schedule-rows';

const sunday = '2027-03-14';

function at(time, fields = {}) {
  const start = `${time}:00-10:00`;

  return { title: 'Mass', start, end: start, localDate: time.slice(0, 10), ...fields };
}

test("each day is a row, with its times on the parish's clock", () => {
  const week = [at('2027-03-14T08:00'), at('2027-03-14T23:30'), at('2027-03-16T12:05')];

  expect(scheduleRows(week, sunday, 'en')).toEqual([
    { label: 'Sun, Mar 14', value: '8:00 AM · Mass\n11:30 PM · Mass' },
    { label: 'Tue, Mar 16', value: '12:05 PM · Mass' },
  ]);
});

test('a festival that began last week has a line on each day that is left', () => {
  const festival = at('2027-03-13T17:00', { title: 'Festival', end: '2027-03-15T18:00:00-10:00' });

  expect(scheduleRows([festival], sunday, 'en')).toEqual([
    { label: 'Sun, Mar 14', value: 'All day · Festival' },
    { label: 'Mon, Mar 15', value: 'Until 6:00 PM · Festival' },
  ]);
});

test('a festival that is off for one day is marked on that day alone', () => {
  const festival = at('2027-03-14T17:00', {
    title: 'Festival',
    end: '2027-03-15T18:00:00-10:00',
    cancelledDates: [sunday],
  });

  expect(scheduleRows([festival], sunday, 'en').map(({ value }) => value)).toEqual([
    '5:00 PM · Festival (cancelled)',
    'Until 6:00 PM · Festival',
  ]);
});

test.each([
  ['en', '(Sunday night)'],
  ['es', '(noche del domingo)'],
])('a Mass at midnight names its night, in %s', (language, night) => {
  const [row] = scheduleRows([at('2027-03-15T00:00')], sunday, language);

  expect(row.value).toContain(night);
});

test.each([
  ['Mass', 'en', 'Mass (Spanish)'],
  ['Mass', 'es', 'Misa (Español)'],
  ['Spanish Mass', 'en', 'Spanish Mass'],
])('“%s”, said in Spanish, is listed in %s as “%s”', (title, language, listed) => {
  const mass = at('2027-03-14T12:30', { title, category: 'mass', language: 'es' });

  const [row] = scheduleRows([mass], sunday, language);

  expect(row.value.split(' · ')[1]).toBe(listed);
});

test('a funeral has no line', () => {
  expect(scheduleRows([at('2027-03-15T10:00', { occasion: true })], sunday, 'en')).toEqual([]);
});

test('a cancelled Mass stays, marked as such', () => {
  const [row] = scheduleRows([at('2027-03-14T08:00', { cancelled: true })], sunday, 'en');

  expect(row.value).toBe('8:00 AM · Mass (cancelled)');
});

test('an all-day event says so in place of a time, in the language asked for', () => {
  const [row] = scheduleRows(
    [at('2027-03-14T00:00', { title: 'Kermés', allDay: true })],
    sunday,
    'es',
  );

  expect(row.value).toBe('Todo el día · Kermés');
});

test("a Mass away from the parish's main church names its church", () => {
  const [row] = scheduleRows(
    [at('2027-03-14T08:00', { church: { name: 'St. Anne' } })],
    sunday,
    'en',
  );

  expect(row.value).toBe('8:00 AM · Mass · St. Anne');
});
