import { expect, test } from 'vitest';
import { addBlock, moveBlock, removeBlock, replaceBlock } from './block-edits';

const blocks = Object.freeze(['a', 'b', 'c']);

test('a block is added at the end', () => {
  expect(addBlock(blocks, 'x')).toEqual(['a', 'b', 'c', 'x']);
});

test('a replaced block keeps its place', () => {
  expect(replaceBlock(blocks, 1, 'x')).toEqual(['a', 'x', 'c']);
});

test('a removed block leaves no gap', () => {
  expect(removeBlock(blocks, 1)).toEqual(['a', 'c']);
});

test.each([
  [0, 1, 'bac'],
  [2, 0, 'cab'],
  [0, -1, 'abc'],
  [2, 3, 'abc'],
  [7, 0, 'abc'],
])('a move from %i to %i gives %s', (from, to, order) => {
  expect(moveBlock(blocks, from, to).join('')).toBe(order);
});
