import { expect, test } from 'vitest';
import { setsOn } from './test-lookups';

function readingsOn(date: string) {
  return setsOn(date)[0]?.readings ?? [];
}

test('a Sunday has five readings in the order they are read', () => {
  const kinds = readingsOn('2027-01-17').map((reading) => reading.kind);

  expect(kinds).toEqual(['first', 'psalm', 'second', 'acclamation', 'gospel']);
});

test("Palm Sunday opens with the procession's Gospel and ends with the Passion", () => {
  const readings = readingsOn('2027-03-21');

  expect(readings.at(0)).toMatchObject({ citation: 'Mk 11:1-10', procession: true });
  expect(readings.at(-1)).toMatchObject({ citation: 'Mk 14:1-15:47' });
});

test('the Easter Vigil answers seven readings and the epistle with a psalm each', () => {
  const kinds = readingsOn('2027-03-27').map((reading) => reading.kind);
  const sevenLessons = Array.from({ length: 7 }, () => ['first', 'psalm']).flat();

  expect(kinds).toEqual([...sevenLessons, 'second', 'psalm', 'gospel']);
});

test('a psalm carries the full citation of its response', () => {
  const [, psalm] = readingsOn('2026-11-29');

  expect(psalm).toMatchObject({ citation: 'Ps 80:2-3, 15-16, 18-19', response: 'Ps 80:4' });
});

test('an acclamation that is not scripture has an empty citation', () => {
  expect(readingsOn('2027-12-25')).toContainEqual({
    kind: 'acclamation',
    citation: '',
    alternatives: [],
  });
});

test('a shorter form is told apart from a different passage', () => {
  const gospel = readingsOn('2023-01-06').at(-1);

  expect(gospel?.alternatives).toEqual([
    { citation: 'Lk 3:23-38', shorterForm: false },
    { citation: 'Lk 3:23, 31-34, 36, 38', shorterForm: true },
  ]);
});
