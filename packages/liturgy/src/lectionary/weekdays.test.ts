import { describe, expect, test } from 'vitest';
import { datesBetween } from '../dates';
import { citations, setsOn } from './test-lookups';

describe('a weekday does not repeat the day before', () => {
  test.each([
    ['2025-12-01', 'A', 'Is 4:2-6'],
    ['2024-12-02', 'C', 'Is 2:1-5'],
  ])('the first reading of %s, in Year %s, is %s', (date, _year, first) => {
    const [usual] = setsOn(date);

    expect(citations(usual, 'first')).toEqual([first]);
  });

  test.each([
    ['2025-04-07', 'C', 'Jn 8:12-20'],
    ['2026-03-23', 'A', 'Jn 8:1-11'],
    ['2026-04-27', 'A', 'Jn 10:11-18'],
    ['2027-04-19', 'B', 'Jn 10:1-10'],
    ['2026-08-03', 'A', 'Mt 14:22-36'],
    ['2026-08-04', 'A', 'Mt 15:1-2, 10-14'],
    ['2027-08-02', 'B', 'Mt 14:13-21'],
    ['2027-08-03', 'B', 'Mt 14:22-36'],
  ])('the Gospel of %s, in Year %s, is %s', (date, _year, gospel) => {
    const [usual] = setsOn(date);

    expect(citations(usual, 'gospel')[0]).toBe(gospel);
  });
});

describe('Advent', () => {
  test('December 16 still goes by the day of the week', () => {
    const [friday] = setsOn('2033-12-16');

    expect(citations(friday, 'gospel')).toEqual(['Jn 5:33-36']);
  });

  test('December 17 goes by the date', () => {
    const [friday] = setsOn('2027-12-17');

    expect(citations(friday, 'gospel')).toEqual(['Mt 1:1-17']);
  });

  test('December 24 has the morning Mass', () => {
    const [usual] = setsOn('2027-12-24');

    expect(citations(usual, 'gospel')).toEqual(['Lk 1:67-79']);
  });
});

describe('the Christmas season', () => {
  test('January 7 before a late Epiphany has the wedding at Cana', () => {
    const [usual] = setsOn('2023-01-07');

    expect(citations(usual, 'gospel')).toEqual(['Jn 2:1-11']);
  });

  test('January 3 after an early Epiphany is already the Monday after it', () => {
    const [usual] = setsOn('2028-01-03');

    expect(citations(usual, 'gospel')).toEqual(['Mt 4:12-17, 23-25']);
  });

  test('where the Epiphany is January 6, the days around it go by the date', () => {
    const gospels = datesBetween('2027-01-02', '2027-01-09').map(
      (date) => citations(setsOn(date, 'general')[0], 'gospel')[0],
    );

    expect(gospels).toEqual([
      'Jn 1:19-28',
      'Jn 1:1-18',
      'Jn 1:35-42',
      'Jn 1:43-51',
      'Mt 2:1-12',
      'Mt 4:12-17, 23-25',
      'Mk 6:34-44',
      'Mk 6:45-52',
    ]);
  });

  test('January 12 is the last day that can follow the Epiphany', () => {
    const [usual] = setsOn('2030-01-12', 'general');

    expect(citations(usual, 'gospel')).toEqual(['Jn 3:22-30']);
  });
});

describe('Ordinary Time', () => {
  test('it resumes after Pentecost with the week that the calendar names', () => {
    const [usual] = setsOn('2026-05-26');

    expect(citations(usual, 'first')).toEqual(['1 Pt 1:10-16']);
  });

  test('Tuesday may take in the Monday that the Baptism of the Lord displaced', () => {
    const [usual] = setsOn('2024-01-09');

    expect(citations(usual, 'first')).toEqual(['1 Sm 1:9-20', '1 Sm 1:1-20']);
    expect(citations(usual, 'gospel')).toEqual(['Mk 1:21-28', 'Mk 1:14-28']);
  });

  test('the same Tuesday stands alone where Monday was not displaced', () => {
    const [usual] = setsOn('2024-01-09', 'general');

    expect(citations(usual, 'gospel')).toEqual(['Mk 1:21-28']);
  });
});
