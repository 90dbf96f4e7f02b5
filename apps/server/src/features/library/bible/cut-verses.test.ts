import { joinVerses } from '@parish/liturgy/scripture';
import { expect, test } from 'vitest';
import { cutVerses } from './cut-verses';

/** Cuts "Ps 1:1a, 1b", which cites the two halves of one verse. */
function cutHalves(cuts: Record<string, string>) {
  const verse = { place: 'PSA 1:1', separator: ' ', text: 'Sing aloud. Play well.' };
  const ranges = [[{ ...verse, cited: 'Ps 1:1a' }], [{ ...verse, cited: 'Ps 1:1b' }]];

  return cutVerses(ranges, ({ cited }) => cuts[cited]).map(joinVerses);
}

test('each half of a verse is read where it is cited', () => {
  const halves = cutHalves({ 'Ps 1:1a': 'Sing aloud.', 'Ps 1:1b': 'Play well.' });

  expect(halves).toEqual(['Sing aloud.', 'Play well.']);
});

test('a verse is read whole, and once, if the cut of either half does not fit', () => {
  const halves = cutHalves({ 'Ps 1:1a': 'Sing aloud.', 'Ps 1:1b': 'Play skillfully.' });

  expect(halves).toEqual(['Sing aloud. Play well.']);
});
