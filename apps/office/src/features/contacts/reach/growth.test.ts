import { expect, test } from 'vitest';
import { baselineOf, changeWords } from './growth';

const day = (date: string) => ({ date, people: 0, push: 0, email: 0, sms: 0 });
const today = day('2027-01-31');

test('today is compared with 30 days ago', () => {
  const earlier = ['2026-12-31', '2027-01-01', '2027-01-02'].map(day);

  expect(baselineOf({ today, earlier })?.date).toBe('2027-01-01');
});

test('a newer parish is compared with its first day', () => {
  const earlier = ['2027-01-29', '2027-01-30'].map(day);

  expect(baselineOf({ today, earlier })?.date).toBe('2027-01-29');
});

test.each([
  [10, 1_210, 'Up 1,200'],
  [10, 7, 'Down 3'],
  [10, 10, 'No change'],
])('from %i to %i is "%s"', (before, now, words) => {
  expect(changeWords(before, now)).toBe(words);
});
