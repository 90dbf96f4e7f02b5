import { expect, test } from 'vitest';
import { missingParts } from './editions';

const edition = {
  title: 'Epiphany',
  editionDate: '2027-01-03',
  coverArtId: 'art-magi',
  blocks: [{ type: 'paragraph', text: 'Welcome.' }],
};

test('a complete edition lacks nothing', () => {
  expect(missingParts(edition)).toEqual([]);
});

test('spaces are no title', () => {
  expect(missingParts({ ...edition, title: '  ' })).toEqual(['title']);
});

test.each([
  { type: 'heading' },
  { type: 'paragraph', text: ' \n' },
  { type: 'announcement', title: '', text: '' },
  { type: 'schedule', title: '', rows: [{ label: '', value: ' ' }] },
  { type: 'image', text: 'A caption' },
])('a blank $type block does not count', (block) => {
  expect(missingParts({ ...edition, blocks: [block] })).toEqual(['blocks']);
});

test('a schedule with a note and no rows counts', () => {
  const blocks = [{ type: 'schedule', text: 'No weekday Masses this week', rows: [] }];

  expect(missingParts({ ...edition, blocks })).toEqual([]);
});
