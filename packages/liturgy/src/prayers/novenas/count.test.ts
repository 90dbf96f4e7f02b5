import { expect, test } from 'vitest';
import { datesBetween } from '../../dates';
import { reminderDatesOf, stageOf } from './count';

const prayed = (...prayedOn) => ({ startsOn: '2027-03-10', prayedOn });

test.each([
  ['before its first day', 'waiting', prayed(), '2027-03-09'],
  ['on its first day', 'due', prayed(), '2027-03-10'],
  ['once the day is prayed', 'upToDate', prayed('2027-03-10'), '2027-03-10'],
  ['after a flight back into yesterday', 'upToDate', prayed('2027-03-10'), '2027-03-09'],
  ['after a month without prayer', 'due', prayed('2027-03-10'), '2027-04-10'],
  ['with a missed day to make up', 'behind', prayed('2027-03-11'), '2027-03-11'],
  ['with the missed day made up', 'upToDate', prayed('2027-03-11', '2027-03-11'), '2027-03-11'],
])('%s, a novena is %s', (_when, stage, count, today) => {
  expect(stageOf(count, today)).toBe(stage);
});

test('a missed day puts the last reminder off by a day', () => {
  const dates = reminderDatesOf(prayed('2027-03-10'), '2027-03-12');

  expect(dates).toEqual(datesBetween('2027-03-12', '2027-03-19'));
});

test('a novena that was left for nine days has no more reminders', () => {
  expect(reminderDatesOf(prayed('2027-03-10'), '2027-03-20')).toEqual([]);
});
