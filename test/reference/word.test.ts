import { readFileSync } from 'node:fs';
import { readWord } from '@parish/server/features/bulletins/word/read-word';
import { previewImage } from '@parish/server/features/library/images/prepare-image';
import { expect, test } from 'vitest';
import { stOdo } from '../support/read-word';
import { referencePath } from './reference-table';

// The right answers are model-written, from each file's markup.

const read = (name) =>
  readWord(readFileSync(referencePath(`samples/word/${name}.docx`)), stOdo, previewImage);

const paragraphs = (...texts) => texts.map((text) => ({ type: 'paragraph', text }));
const schedule = (rows) => ({
  type: 'schedule',
  rows: Object.entries(rows).map(([label, value]) => ({ label, value })),
});

test('struck-out Masses are left out and reported', async () => {
  expect(await read('struck-through')).toMatchObject({
    blocks: [schedule({ Monday: '', Tuesday: '9:00 AM Mass' })],
    struckOut: ['8:00 AM Mass', '8:00 AM'],
  });
});

test('a header that is switched off leaves no trace', async () => {
  expect(await read('unshown-header')).toMatchObject({
    title: 'Second Sunday in Ordinary Time',
    editionDate: '2027-01-17',
    blocks: paragraphs('Coffee follows Mass in the hall.'),
  });
});

test('the masthead is found between a founding date and a notice', async () => {
  expect(await read('tables')).toMatchObject({
    title: 'Christ the King',
    editionDate: '2027-11-21',
  });
});

test.each([
  [
    'Mass Times',
    { Saturday: '5:00 PM', Sunday: '8:00 AM\n10:30 AM\n12:30 PM (Spanish)', Weekdays: '7:00 AM' },
  ],
  [
    'Mass Times bold header',
    { Saturday: '5:00 PM', Sunday: '8:00 AM\n10:30 AM', Weekdays: '7:00 AM' },
  ],
  [
    'Ministers',
    { 'Sat 5:00 PM': 'Lector: Ann\nUsher: Bob', 'Sun 8:00 AM': 'Server: Carl\nUsher: Dee' },
  ],
  [
    'Two column layout',
    {
      Confessions: 'Saturday 3:30 PM',
      Adoration: 'Friday 9:00 AM',
      Baptisms: 'Sunday 1:00 PM',
      'Office Hours': 'Mon-Fri 9:00-4:00',
    },
  ],
  [
    'Parish Staff',
    { Pastor: 'Fr. Tom Nolan · x101', Secretary: 'Mary Ruiz · x102', DRE: 'Jane Doe · x103' },
  ],
])('the table under "%s" has each entry under its label', async (heading, rows) => {
  const { blocks } = await read('tables');

  const place = blocks.findIndex(({ text }) => text === heading);

  expect(blocks[place + 1]).toEqual(schedule(rows));
});

test.each([
  'We gather',
  'Tuesday at 7:00 PM',
  'Phone ☎',
  'ages ≥ 16',
  '9:00 → 9:30',
  '†John',
  '🙏',
])('a paragraph has "%s"', async (words) => {
  const { blocks } = await read('tables');

  expect(blocks).toContainEqual({ type: 'paragraph', text: expect.stringContaining(words) });
});

test.each([
  ['comments', paragraphs('Ouch.')],
  ['footnotes', paragraphs('Ouch[1].[2]', expect.stringMatching(/^\[1] A tachyon/), '[2] Fin.')],
  ['simple-list', paragraphs('• Apple\n• Banana')],
  ['strict-format', paragraphs('Test')],
  ['strikethrough', paragraphs('Sold out')],
  ['tables', paragraphs('Above', 'Top left', 'Top right', 'Bottom left', 'Bottom right', 'Below')],
  ['text-box', paragraphs('Datum plane')],
  ['tiny-picture', [{ type: 'image', imageUrl: expect.stringMatching(/^data:image/) }]],
])('%s.docx, which Word itself saved, is read whole', async (name, blocks) => {
  expect(await read(`saved-by-word/${name}`)).toMatchObject({ blocks, skipped: [] });
});
