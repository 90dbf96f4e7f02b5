import { expect, test } from 'vitest';
import { Bulletin } from './bulletins';

test('a type of block from a newer server is skipped', () => {
  const heading = { type: 'heading', text: 'News' };

  expect(Bulletin.shape.blocks.parse([{ type: 'video', rows: 3 }, heading])).toEqual([heading]);
});
