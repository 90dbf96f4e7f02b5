import { expect, test } from 'vitest';
import { packList, unpackList } from './packed-list';

test.each([0, 1, 1_000, 2_500])('a list of %i items is unpacked as it was', async (length) => {
  const items = Array.from({ length }, (_, row) => ({ row, name: 'Peña' }));

  expect(await unpackList(packList(items))).toEqual(items);
});

test('a list that would fill memory when unpacked is refused', () => {
  const rows = new Array(1_000).fill('x'.repeat(50_000));

  expect(() => packList(rows)).toThrow('too much memory');
});
