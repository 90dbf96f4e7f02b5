import { missingParts } from '@parish/contract';
import { expect, test } from 'vitest';
import { nextEditionFrom } from './next-edition';

const edition = {
  title: 'Epiphany',
  editionDate: '2027-01-03',
  coverArtId: 'art-magi',
  blocks: [{ type: 'paragraph', text: 'Welcome.' }],
};

test('the next edition keeps the blocks, and needs a title and a cover of its own', () => {
  const next = nextEditionFrom(edition, '2027-01-07');

  expect([next.blocks, missingParts(next)]).toEqual([edition.blocks, ['title', 'cover']]);
});

test.each([
  ['2027-01-01', '2027-01-10'],
  ['2027-01-10', '2027-01-10'],
  ['2027-01-11', '2027-01-17'],
  ['2027-03-03', '2027-03-07'],
])('on %s, the edition after that of 3 January is dated %s', (today, date) => {
  expect(nextEditionFrom(edition, today).editionDate).toBe(date);
});
