import { expect, test } from 'vitest';
import { datesBetween } from '../dates';
import { setsOn } from './test-lookups';

const year = datesBetween('2027-01-01', '2027-12-31');

test('only the day Masses of Easter and Pentecost must have a sequence', () => {
  const required = year.flatMap((date) =>
    setsOn(date)
      .filter(({ sequence }) => sequence?.optional === false)
      .map(({ mass, sequence }) => [date, mass, sequence?.hymn]),
  );

  expect(required).toEqual([
    ['2027-03-28', 'day', 'victimae-paschali'],
    ['2027-05-16', 'day', 'veni-sancte-spiritus'],
  ]);
});

test('a sequence is optional from Easter Monday through the next Sunday', () => {
  const optional = year.filter((date) => setsOn(date).some(({ sequence }) => sequence?.optional));

  expect(optional).toEqual(datesBetween('2027-03-29', '2027-04-04'));
});
