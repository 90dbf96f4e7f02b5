import { expect, test } from 'vitest';
import { textsOf } from '../../support/read-word';
import { paragraph, paragraphOf, part, section } from '../../support/word-document';

const header = (type, text) => part('header', 'w:hdr', paragraph(text), type);
const footer = (text) => part('footer', 'w:ftr', paragraph(text), 'default');

const news = paragraph('News');
const pageBreak = paragraphOf('<w:r><w:br w:type="page"/></w:r>');
const firstDiffers = '<w:titlePg/>';
const evenDiffers = part('settings', 'w:settings', '<w:evenAndOddHeaders/>');

test.each(['first', 'even'])(
  'a header for the %s page that is switched off is left out',
  async (type) => {
    const headers = [header(type, 'Old')];

    expect(await textsOf([news, pageBreak, section(headers)], headers)).toEqual(['News']);
  },
);

test('a footer that no section uses is left out', async () => {
  expect(await textsOf([news, section([])], [footer('Old')])).toEqual(['News']);
});

test('a single page with its own header shows no other', async () => {
  const headers = [header('default', 'Inside'), header('first', 'Cover')];

  expect(await textsOf([news, section(headers, firstDiffers)], headers)).toEqual(['Cover', 'News']);
});

test("the first page's header comes before those of later pages", async () => {
  const headers = [header('even', 'Left'), header('default', 'Right'), header('first', 'Cover')];
  const body = [news, pageBreak, section(headers, firstDiffers)];

  expect(await textsOf(body, [...headers, evenDiffers])).toEqual([
    'Cover',
    'Right',
    'Left',
    'News',
  ]);
});

test('a section shows the first-page header that it inherits', async () => {
  const headers = [header('first', 'Insert')];
  const body = [news, section(headers), section([], firstDiffers)];

  expect(await textsOf(body, headers)).toEqual(['Insert', 'News']);
});

test('a repeated header comes once', async () => {
  const headers = [header('default', 'St. Anne'), header('even', 'St. Anne')];
  const body = [news, pageBreak, section(headers)];

  expect(await textsOf(body, [...headers, evenDiffers])).toEqual(['St. Anne', 'News']);
});

test.each(['Page 2', '- 2 -', 'Page 2 of 4'])(
  'a footer comes last, without "%s"',
  async (number) => {
    const footers = [footer(`12 Elm Street\t${number}`)];

    expect(await textsOf([news, section(footers)], footers)).toEqual(['News', '12 Elm Street']);
  },
);
