import { expect, test } from 'vitest';
import { doubtAbout, readDays, readLanguage } from './read-schedule';
import { reasons } from './reasons';

test.each([
  ['Sun', 'SU'],
  ['domingo', 'SU'],
  ['Th', 'TH'],
  ['Mon-Wed', 'MO TU WE'],
  ['Saturday Vigil', 'SA'],
  ['weekdays except Wed', 'MO TU TH FR'],
  ['first friday of the month', '1FR'],
  ['1st & 3rd Sunday', '1SU 3SU'],
  ['Sunday (2nd and 4th)', '2SU 4SU'],
])('%j names the days %s', (text, expected) => {
  const days = readDays(text)?.map(({ week, weekday }) => `${week ?? ''}${weekday}`);

  expect(days?.join(' ')).toBe(expected);
});

test.each([
  '',
  'weekend',
  'Ash Wednesday',
  'every other Sunday',
  'monthly Friday',
  'Sunday picnic',
  'thursday (before first friday)',
])('%j is not understood as days', (text) => {
  expect(readDays(text)).toBeUndefined();
});

test.each([
  ['spanish', 'es'],
  ['en Español', 'es'],
  ['ENGLISH', 'en'],
  ['bilingual', undefined],
  ['English/Spanish', undefined],
  ['', undefined],
])('the language of %j is %s', (text, code) => {
  expect(readLanguage(text)).toBe(code);
});

test.each([
  ['during Lent', reasons.season],
  ['summer', reasons.season],
  ['Holy Day Mass', reasons.holyDay],
  ['Assumption', reasons.holyDay],
  ['Ash Wednesday', reasons.feast],
  ['no Mass', reasons.notHeld],
  ['suspended', reasons.notHeld],
  ['every other week', reasons.irregular],
  ['Thursday (before First Friday)', reasons.irregular],
])('%j puts a time in doubt', (text, reason) => {
  expect(doubtAbout(text)).toBe(reason);
});

test.each(['', 'vigil; livestream', 'or by appointment', 'no music', 'Holy Hour'])(
  '%j raises no doubt',
  (text) => {
    expect(doubtAbout(text)).toBeUndefined();
  },
);
