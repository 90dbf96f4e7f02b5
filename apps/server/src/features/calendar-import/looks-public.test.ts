import { expect, test } from 'vitest';
import { looksPublic } from './looks-public';

test.each([
  'Confessions',
  'Sacrament of Reconciliation (Chapel)',
  'Saturday Confessions 3:30–4:30 p.m.',
  'Confessions before the 5pm Mass',
  'Lenten Penance Service',
  'Confesiones en español',
  'Family Mass',
  'Ash Wednesday',
])('“%s” looks public', (title) => {
  expect(looksPublic(title)).toBe(true);
});

test.each([
  'Confession – John Smith',
  'Confession (J.S.)',
  'Confession 555-0123',
  'Confession: 김민준',
  'Confession after Mass: April',
  'Mass and Confession for Mrs. Ruiz',
  'Confesión de Ramón',
  'Visit to Mrs. Ruiz',
])('“%s” does not look public', (title) => {
  expect(looksPublic(title)).toBe(false);
});
