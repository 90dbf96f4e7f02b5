import { expect, test } from 'vitest';
import { movedRecurrence } from './repeat-choices';

const usual = { interval: 1, ending: { kind: 'never' } };
const weekly = (...weekdays) => ({ ...usual, kind: 'weekly', weekdays });
const monthly = (week, weekday) => ({ ...usual, kind: 'monthlyByWeekday', weekday, weeks: [week] });

test('a first Friday that is moved to a second Saturday repeats on second Saturdays', () => {
  expect(movedRecurrence(monthly(1, 'FR'), '2027-02-05T09:00', '2027-02-13T09:00')).toEqual(
    monthly(2, 'SA'),
  );
});

test('a last Sunday stays the last when it is moved to a month of four Sundays', () => {
  const lastSunday = monthly(-1, 'SU');

  expect(movedRecurrence(lastSunday, '2027-01-31T09:00', '2027-02-28T09:00')).toEqual(lastSunday);
});

test('a series on several days of the week keeps them', () => {
  const twiceAWeek = weekly('WE', 'FR');

  expect(movedRecurrence(twiceAWeek, '2027-01-08T09:00', '2027-01-09T09:00')).toEqual(twiceAWeek);
});

test('a day that was chosen apart from the first date is kept', () => {
  const sundays = weekly('SU');

  expect(movedRecurrence(sundays, '2027-01-07T09:00', '2027-02-01T09:00')).toEqual(sundays);
});
