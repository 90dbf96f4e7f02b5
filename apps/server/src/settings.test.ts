import { expect, test } from 'vitest';
import { readSettings } from './settings';

const DATABASE_URL = 'postgres://parish@localhost/parish';

test('the database is the only setting without a default', () => {
  expect(readSettings({ DATABASE_URL })).toMatchObject({ PORT: 4000, LOG_LEVEL: 'info' });
});

test('a missing database address is named', () => {
  expect(() => readSettings({})).toThrow('DATABASE_URL is required');
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/parish'],
  ['PORT', 'eighty'],
  ['PORT', ''],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'loud'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'loopback, everyone'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(`${name} must`);
});
