import { summer } from '@parish/contract';
import { expect, test } from 'vitest';
import { newRow } from './draft';
import { rowForRestOfYear } from './rest-of-year';

const sunday = (start: string, season: string | null) =>
  newRow({ weekdays: ['SU'], start, season });

test('a Mass at another hour in summer keeps its old hour for the rest of the year', () => {
  const mass = sunday('09:00', null);

  const rest = rowForRestOfYear([mass], { ...mass, start: '08:30', season: summer });

  expect(rest).toMatchObject({ start: '09:00', season: '09-01/05-31' });
});

test('a Mass that is only given a season stops for the rest of the year', () => {
  const mass = sunday('09:00', null);

  expect(rowForRestOfYear([mass], { ...mass, season: summer })).toBeUndefined();
});

test('when the summer hour begins later, the usual hour lasts until then', () => {
  const early = sunday('08:30', summer);
  const usual = sunday('09:00', '09-01/05-31');

  const rest = rowForRestOfYear([early, usual], { ...early, season: '06-15/08-31' });

  expect(rest).toEqual({ ...usual, season: '09-01/06-14' });
});

test('new dates for an extra summer Mass change no other Mass', () => {
  const extra = sunday('19:00', summer);
  const rows = [sunday('08:30', summer), sunday('09:00', '09-01/05-31'), extra];

  expect(rowForRestOfYear(rows, { ...extra, season: '07-01/07-31' })).toBeUndefined();
});
