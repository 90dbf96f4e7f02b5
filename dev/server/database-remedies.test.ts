import { expect, test } from 'vitest';
import { remedyFor } from './database-remedies';

const connection = { host: 'localhost', port: 5432, user: 'ana' };
const errorWith = (code) => Object.assign(new Error('refused'), { code });

test.each([
  ['no server', 'ECONNREFUSED', 'No PostgreSQL server answers at localhost:5432'],
  ['no role', '28000', 'createuser --createdb ana'],
  ['a wrong password', '28P01', 'the right password for "ana"'],
  ['no right to create a database', '42501', 'alter role "ana" createdb'],
])('a developer with %s is told the remedy', (_fault, code, remedy) => {
  expect(remedyFor(errorWith(code), connection)).toContain(remedy);
});

test('any other error is left to speak for itself', () => {
  expect(remedyFor(errorWith('53100'), connection)).toBeUndefined();
});
