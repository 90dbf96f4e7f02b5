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

test('the next edition has neither the last one’s printed pages nor their numbers', () => {
  const pages = [{ number: 2, imageUrl: '/v1/images/page', shownAs: 'picture', setAside: [] }];
  const blocks = [
    { type: 'paragraph', text: 'Welcome.', page: 1 },
    { type: 'image', imageUrl: '/v1/images/page', page: 2 },
  ];

  const next = nextEditionFrom({ ...edition, blocks, pages }, '2027-01-07');

  expect([next.blocks, next.pages]).toEqual([edition.blocks, undefined]);
});

test('the next edition has none of the last one’s intentions', () => {
  const blocks = [{ type: 'schedule', rows: [{ label: 'Sunday', value: '8:00\nIntention: Ann' }] }];

  const next = nextEditionFrom({ ...edition, blocks }, '2027-01-07');

  expect(next.blocks[0].rows).toEqual([{ label: 'Sunday', value: '8:00' }]);
});
