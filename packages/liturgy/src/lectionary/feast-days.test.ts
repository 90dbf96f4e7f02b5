import { expect, test } from 'vitest';
import { citations, setsOn } from './test-lookups';

test.each([
  ['the Annunciation', '2024-04-08', 'Is 7:10-14; 8:10'],
  ['the Immaculate Conception', '2024-12-09', 'Gn 3:9-15, 20'],
  ['Saint Joseph', '2035-03-17', '2 Sm 7:4-5a, 12-14a, 16'],
])('the readings of %s move with it to %s', (_name, date, first) => {
  const [usual] = setsOn(date);

  expect(citations(usual, 'first')).toEqual([first]);
});

test.each([
  ['the Holy Cross', '2025-09-14', 'Jn 3:13-17'],
  ['All Souls', '2025-11-02', 'Jn 6:37-40'],
  ['the Lateran Basilica', '2025-11-09', 'Jn 2:13-22'],
])('%s displaces the readings of Sunday %s', (_name, date, gospel) => {
  const [usual] = setsOn(date);

  expect(citations(usual, 'gospel')[0]).toBe(gospel);
});

test('the Transfiguration has the Gospel of the year', () => {
  const [usual] = setsOn('2027-08-06');

  expect(citations(usual, 'gospel')).toEqual(['Mk 9:2-10']);
});

test("the Holy Family leads with Year A's first reading and offers the year's own", () => {
  const [usual] = setsOn('2027-12-26');

  expect(citations(usual, 'first')).toEqual(['Sir 3:2-6, 12-14', '1 Sm 1:20-22, 24-28']);
});

test('the Holy Family on a Friday has one reading before the Gospel', () => {
  const [usual] = setsOn('2022-12-30');

  expect(citations(usual, 'first')).toEqual(['Sir 3:2-6, 12-14', 'Col 3:12-21', 'Col 3:12-17']);
  expect(citations(usual, 'second')).toEqual([]);
});

test('the Baptism of the Lord on a Monday has the Gospel of the year', () => {
  const [usual] = setsOn('2024-01-08');

  expect(citations(usual, 'gospel')).toEqual(['Mk 1:7-11']);
});

test("the Presentation keeps both readings on a weekday, as the bishops' calendar prints it", () => {
  const [usual] = setsOn('2026-02-02');

  expect(citations(usual, 'second')).toEqual(['Heb 2:14-18']);
});

test("Easter Sunday offers the Vigil's Gospel of the year, and Emmaus", () => {
  const [usual] = setsOn('2027-03-28');

  expect(citations(usual, 'gospel')).toEqual(['Jn 20:1-9', 'Mk 16:1-7', 'Lk 24:13-35']);
});

test("Pentecost offers the year's own Gospel after the usual one", () => {
  const [usual] = setsOn('2027-05-16');

  expect(citations(usual, 'gospel')).toEqual(['Jn 20:19-23', 'Jn 15:26-27; 16:12-15']);
});

test('All Souls offers twelve Gospels', () => {
  const [usual] = setsOn('2027-11-02');

  expect(citations(usual, 'gospel')).toHaveLength(12);
});
