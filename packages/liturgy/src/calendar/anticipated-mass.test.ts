import { expect, test } from 'vitest';
import { addDays } from '../dates';
import { anticipatedMass, calendarDay } from './index';

function massAt(date, time, region = 'us') {
  return anticipatedMass(
    calendarDay(date, region, 'en'),
    calendarDay(addDays(date, 1), region, 'en'),
    time,
  );
}

test("a Saturday Mass at 16:00 is Sunday's", () => {
  expect(massAt('2027-01-16', '16:00')).toEqual({ date: '2027-01-17', mass: 'day' });
});

test("a Saturday Mass at 15:59 is Saturday's own", () => {
  expect(massAt('2027-01-16', '15:59')).toBeUndefined();
});

test('a plain weekday does not begin on its eve', () => {
  expect(massAt('2027-01-12', '19:00')).toBeUndefined();
});

test('a holy day of obligation begins on its eve', () => {
  expect(massAt('2026-12-07', '19:00')).toEqual({ date: '2026-12-08', mass: 'day' });
});

test('the Ascension begins on Wednesday evening where it is kept on Thursday', () => {
  expect(massAt('2026-05-13', '19:00', 'us-ascension-thursday')?.date).toBe('2026-05-14');
});

test('that Wednesday keeps its evening where the Ascension is on Sunday', () => {
  expect(massAt('2026-05-13', '19:00', 'us')).toBeUndefined();
});

test('the eve of Pentecost has the vigil Mass', () => {
  expect(massAt('2026-05-23', '17:00')).toEqual({ date: '2026-05-24', mass: 'vigil' });
});

test('the Baptist has his vigil though he carries no obligation', () => {
  expect(massAt('2026-06-23', '19:00')).toEqual({ date: '2026-06-24', mass: 'vigil' });
});

test.each([
  ['16:00', 'vigil'],
  ['20:59', 'vigil'],
  ['21:00', 'night'],
])('Christmas Eve at %s has the %s Mass', (time, mass) => {
  expect(massAt('2026-12-24', time)).toEqual({ date: '2026-12-25', mass });
});

test('Christmas takes the evening of the Fourth Sunday of Advent', () => {
  expect(massAt('2023-12-24', '17:00')).toEqual({ date: '2023-12-25', mass: 'vigil' });
});

test('Christmas on a Saturday keeps its evening', () => {
  expect(massAt('2027-12-25', '17:00')).toBeUndefined();
});

test('the Immaculate Conception on a Saturday yields its evening to the Sunday of Advent', () => {
  expect(massAt('2029-12-08', '17:00')).toEqual({ date: '2029-12-09', mass: 'day' });
});

test('a Sunday of Advent keeps its evening from the Immaculate Conception', () => {
  expect(massAt('2025-12-07', '17:00')).toBeUndefined();
});

test('a Saturday solemnity with no obligation yields its evening to Sunday', () => {
  expect(massAt('2026-08-15', '17:00')).toEqual({ date: '2026-08-16', mass: 'day' });
});

test('a Sunday keeps its evening from a solemnity with no obligation', () => {
  expect(massAt('2026-06-28', '17:00')).toBeUndefined();
});

test('Holy Saturday, which has the Easter Vigil itself, points to no other day', () => {
  expect(massAt('2026-04-04', '20:00')).toBeUndefined();
});
