import { expect, test } from 'vitest';
import { checkParishCount } from './parish-count';

const megabyte = 1024 * 1024;

test('a directory of the whole world is refused by a small server', () => {
  expect(() => checkParishCount(230_000, 256 * megabyte)).toThrow('memory');
});

test('a server of the usual size takes it', () => {
  expect(() => checkParishCount(230_000, 512 * megabyte)).not.toThrow();
});
