import { limits, NewBulletin } from '@parish/contract';
import { readEdition } from '@parish/server/features/bulletins/word/read-word';
import { openWordFile } from '@parish/server/features/bulletins/word/word-file';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bold,
  listItem,
  paragraph,
  paragraphOf,
  part,
  run,
  table,
  textBox,
  wordDocument,
} from '../../support/word-document';

const editionOf = async (body, related = []) =>
  readEdition(await openWordFile(wordDocument(body, related)), {
    name: 'St. Odo',
    today: '2027-03-10',
  });
const blocksOf = async (body, related = []) => (await editionOf(body, related)).blocks;
const textsOf = async (body, related = []) =>
  (await blocksOf(body, related)).map(({ text }) => text);
const cells = (...texts) => texts.map(paragraph);

const sentence =
  'All are welcome in the hall after the 10:30 Mass, where the Knights will serve coffee and pancakes until the last family has gone home.';

test.each([
  ['bold', bold('Parish news')],
  ['in capitals', paragraph('PARISH NEWS')],
  ['larger', paragraphOf(run('Parish news', '<w:sz w:val="32"/>'))],
])('a short line that is %s is a heading', async (_look, line) => {
  expect(await blocksOf([line, paragraph(sentence)])).toMatchObject([
    { type: 'heading' },
    { type: 'paragraph' },
  ]);
});

test('a heading style is known in a Spanish copy of Word', async () => {
  const styles = part(
    'styles',
    'w:styles',
    '<w:style w:styleId="Ttulo1"><w:name w:val="heading 1"/></w:style>',
  );

  const blocks = await blocksOf(
    [paragraphOf(run('Avisos'), '<w:pStyle w:val="Ttulo1"/>')],
    [styles],
  );

  expect(blocks).toEqual([{ type: 'heading', text: 'Avisos' }]);
});

test('a bold first line is a heading above the rest of its paragraph', async () => {
  const blocks = await blocksOf([
    paragraphOf(`${run('Breakfast', '<w:b/>')}<w:r><w:br/></w:r>${run(sentence)}`),
  ]);

  expect(blocks).toEqual([
    { type: 'heading', text: 'Breakfast' },
    { type: 'paragraph', text: sentence },
  ]);
});

test.each([
  ['a bold sentence', bold('Please bring a dish to share.')],
  ['a line that only begins in bold', paragraphOf(run('Note: ', '<w:b/>') + run('no choir'))],
  ['a time in prose with two spaces after a full stop', paragraph('We meet at 7:00.  Do come.')],
])('%s stays a paragraph', async (_kind, line) => {
  expect(await blocksOf([line])).toMatchObject([{ type: 'paragraph' }]);
});

test.each([
  ['a table', table([cells('Sunday', '8:00 AM')])],
  ['tabs', paragraph('Sunday\t\t8:00 AM')],
  ['spaces', paragraph('Sunday      8:00 AM')],
  ['dots', paragraph('Sunday..........8:00 AM')],
  ['spaced dots', paragraph('Sunday . . . . . 8:00 AM')],
  ['ellipses', paragraph('Sunday………..8:00 AM')],
  ['a colon', paragraph('Sunday: 8:00 AM')],
])('times lined up with %s are a schedule', async (_means, markup) => {
  expect(await blocksOf([markup])).toEqual([
    { type: 'schedule', rows: [{ label: 'Sunday', value: '8:00 AM' }] },
  ]);
});

test('a day is known though its accent is a separate character', async () => {
  const [{ rows }] = await blocksOf(cells('Sábado: 5:00'.normalize('NFD')));

  expect(rows).toEqual([{ label: 'Sábado', value: '5:00' }]);
});

test('an indented time belongs to the day above it', async () => {
  const [{ rows }] = await blocksOf(cells('Domingo\t8:00\t† Ana Ruiz', '\t10:30\tPro populo'));

  expect(rows).toEqual([{ label: 'Domingo', value: '8:00 · † Ana Ruiz\n10:30 · Pro populo' }]);
});

test('a day on its own line labels the times beneath it', async () => {
  const blocks = await blocksOf([bold('Monday, March 15'), paragraph('8:00 am\tVocations')]);

  expect(blocks).toEqual([
    { type: 'schedule', rows: [{ label: 'Monday, March 15', value: '8:00 am · Vocations' }] },
  ]);
});

test("in a table of several churches, a time keeps its church's name", async () => {
  const [{ rows }] = await blocksOf([
    table([cells('', 'St. Anne', 'St. Paul'), cells('Monday', '', '8:00')]),
  ]);

  expect(rows).toContainEqual({ label: 'Monday', value: 'St. Paul: 8:00' });
});

test('in a table of intentions, each Mass is one line', async () => {
  const [{ rows }] = await blocksOf([
    table([['Day', 'Time', 'Intention'].map(bold), cells('Monday', '8:00', '† Ana Ruiz')]),
  ]);

  expect(rows).toContainEqual({ label: 'Monday', value: '8:00 · † Ana Ruiz' });
});

test('a table that lays out the page is read cell by cell', async () => {
  const left = bold('Masses') + table([cells('Sunday', '8:00')]);
  const right = bold('News') + paragraph(sentence);

  const blocks = await blocksOf([table([[left, right]])]);

  expect(blocks.map(({ type }) => type)).toEqual(['heading', 'schedule', 'heading', 'paragraph']);
});

function numberingIn(format) {
  return part(
    'numbering',
    'w:numbering',
    `<w:abstractNum w:abstractNumId="7"><w:lvl><w:numFmt w:val="${format}"/></w:lvl></w:abstractNum>
    <w:num w:numId="1"><w:abstractNumId w:val="7"/></w:num>`,
  );
}

test.each([
  ['bullet', '• Rice\n• Beans'],
  ['decimal', '1. Rice\n2. Beans'],
])('a %s list is one paragraph, with its markers', async (format, text) => {
  const items = [listItem('Rice'), listItem('Beans')];

  expect(await textsOf(items, [numberingIn(format)])).toEqual([text]);
});

test("a line in LibreOffice's list of headings gets no number", async () => {
  expect(await textsOf([listItem('News')], [numberingIn('none')])).toEqual(['News']);
});

const wingdings = '<w:rFonts w:ascii="Wingdings"/>';

test.each([
  ['inserted in Word', '<w:r><w:sym w:font="Wingdings" w:char="F055"/></w:r>'],
  ['inserted in LibreOffice', run('\uf055', wingdings)],
  ['typed as a letter', run('V', wingdings)],
])('a Wingdings cross that was %s still marks the dead', async (_how, cross) => {
  expect(await textsOf([paragraphOf(cross + run(' Ana Ruiz'))])).toEqual(['† Ana Ruiz']);
});

test('a text box is read once, though Word writes it twice', async () => {
  expect(await textsOf([textBox(paragraph('Fish fry'))])).toEqual(['Fish fry']);
});

test('a repeated header comes first and once', async () => {
  const headers = ['odd', 'even'].map((id) => part('header', 'w:hdr', paragraph('St. Anne'), id));

  expect(await textsOf(cells('News'), headers)).toEqual(['St. Anne', 'News']);
});

test('a footer comes last, without its page number', async () => {
  const footer = part('footer', 'w:ftr', paragraph('12 Elm Street') + paragraph('Page 2 of 4'));

  expect(await textsOf(cells('News'), [footer])).toEqual(['News', '12 Elm Street']);
});

test.each(['Page 2', '- 2 -'])('"%s" is left out of a footer that it shares', async (number) => {
  const footer = part('footer', 'w:ftr', paragraph(`12 Elm Street\t${number}`));

  expect(await textsOf([], [footer])).toEqual(['12 Elm Street']);
});

test('a footnote follows the body, under the number that marks its place', async () => {
  const body = paragraphOf(`${run('Rejoice')}<w:r><w:footnoteReference w:id="5"/></w:r>`);
  const notes = part(
    'footnotes',
    'w:footnotes',
    `<w:footnote w:id="5">${paragraph('St. Paul')}</w:footnote>`,
  );

  expect(await textsOf([body], [notes])).toEqual(['Rejoice[1]', '[1] St. Paul']);
});

test.each([
  ['Give online', 'Give online (https://example.org/give)'],
  ['example.org/give', 'example.org/give'],
])('a link that reads "%s" shows its address once', async (words, text) => {
  const link = { id: 'link', type: 'hyperlink', target: 'https://example.org/give' };

  expect(
    await textsOf([paragraphOf(`<w:hyperlink r:id="link">${run(words)}</w:hyperlink>`)], [link]),
  ).toEqual([text]);
});

test('a link that is written as a field keeps its address', async () => {
  const mark = (type) => `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;
  const code = '<w:r><w:instrText> HYPERLINK "mailto:ana@example.org" </w:instrText></w:r>';

  const texts = await textsOf([
    paragraphOf(mark('begin') + code + mark('separate') + run('Ana') + mark('end')),
  ]);

  expect(texts).toEqual(['Ana (ana@example.org)']);
});

test('text that Word hides is left out', async () => {
  const note = run(' Ask Ann about her surgery.', '<w:vanish/>');

  expect(await textsOf([paragraphOf(run('Pray for the sick.') + note)])).toEqual([
    'Pray for the sick.',
  ]);
});

test('tracked changes are read as accepted', async () => {
  const changes = `<w:del><w:r><w:delText>hall</w:delText></w:r></w:del><w:moveFrom>${run('old ')}</w:moveFrom><w:ins>${run('gym')}</w:ins>`;

  expect(await textsOf([paragraphOf(run('In the ') + changes)])).toEqual(['In the gym']);
});

test.each([
  ['Fifth Sunday of Lent', 'March 14th, 2027'],
  ['V Domingo de Cuaresma', '14 de marzo de 2027'],
  ['V Domingo de Cuaresma', '14 de marzo del 2027'],
  ['V Domingo de Cuaresma', '14 - 20 de marzo de 2027'],
  ['V Domingo de Cuaresma', 'Núm. 11 - 14 de marzo de 2027'],
  ['Fifth Sunday of Lent', 'March 14 - March 20, 2027'],
  ['Fifth Sunday of Lent', 'Week of March 14 – April 3, 2027'],
  ['Fifth Sunday of Lent', 'Vol. 3 - 14 March 2027'],
  ['Fifth Sunday of Lent', 'March 14 - 20, 2027'],
])('"%s" and "%s" at the top are the title and the date', async (title, date) => {
  const edition = await editionOf([bold('St. Anne'), paragraph(`${title}\t${date}`)]);

  expect(edition).toMatchObject({ title, editionDate: '2027-03-14' });
});

test('a week that spans the new year begins in the old one', async () => {
  const { editionDate } = await editionOf(cells('December 27 - January 2, 2027'));

  expect(editionDate).toBe('2026-12-27');
});

test.each(['3/4/2027', 'March 14', 'March 2027'])('no date is guessed from "%s"', async (date) => {
  expect((await editionOf(cells(date))).editionDate).toBeNull();
});

test("the parish's name in Word's Title style is not the edition's title", async () => {
  const name = paragraphOf(run('St. Odo Parish'), '<w:pStyle w:val="Title"/>');

  expect((await editionOf([name])).title).toBe('');
});

test.each([
  ['line by line', cells("Saint Odo's Catholic Church", 'Palm Sunday', 'Sunday, March 21st, 2027')],
  ['on one line', cells('ST. ODO - PALM SUNDAY - MARCH 21, 2027')],
  ['in a table', [table([cells('Parroquia St. Odo', 'Domingo, 21 de marzo del 2027')])]],
])('a masthead that is set %s is not repeated among the blocks', async (_how, masthead) => {
  expect(await textsOf([...masthead, paragraph(sentence)])).toEqual([sentence]);
});

test("a footer of the parish's name and the date is left out", async () => {
  const news = Array(8).fill(sentence);
  const footer = part('footer', 'w:ftr', paragraph('St. Odo\tMarch 21, 2027'));

  expect(await textsOf(cells('March 21, 2027', ...news), [footer])).toEqual(news);
});

test.each([
  'St. Odo School',
  'St. Odo • 12 Elm Street',
  'March 21, 2027 - Bake sale',
  'March 21, 2027 at 7:00 PM',
  'March 21-27, 2027',
])('"%s" says more than the masthead, and stays', async (line) => {
  expect(await textsOf(cells(line))).toEqual([line]);
});

test("the edition's date stays where it labels times", async () => {
  const [{ rows }] = await blocksOf(cells('Sunday, March 21, 2027', '8:00 am\tVocations'));

  expect(rows).toEqual([{ label: 'Sunday, March 21, 2027', value: '8:00 am · Vocations' }]);
});

test.each([
  ['on a line', cells('Saturday 5:00 PM')],
  ['under their day', cells('Saturday', '5:00 PM')],
  ['in a table', [table([cells('Saturday', '5:00 PM')])]],
])("the church's name stays above times that are %s", async (_how, times) => {
  const chapel = cells('St. Anne Chapel', 'Sunday 9:00 AM');

  const texts = await textsOf([bold('St. Odo Church'), ...times, ...chapel]);

  expect(texts[0]).toBe('St. Odo Church');
});

test("text past a block's limit goes on in the next block", async () => {
  const letter = Array(100).fill(sentence).join(' ');

  const texts = await textsOf(cells(letter));

  expect(texts).toHaveLength(2);
  expect(texts.join(' ')).toBe(letter);
});

test('more paragraphs than an edition has blocks are joined', async () => {
  const lines = Array.from({ length: limits.bulletinBlocks + 1 }, (_, index) => `Line ${index}`);

  expect(await textsOf(cells(...lines))).toEqual([lines.join('\n\n')]);
});

test('whatever the layout, every word arrives in a draft that can be saved', async () => {
  // A repeat elsewhere cannot hide the loss of a rare word.
  const rare = fc.uuid().map((id) => `word${id.slice(-8)}`);
  const common = fc.constantFrom(
    'Sunday',
    'MISA',
    '8:00',
    '7 pm',
    'Señor',
    '$40',
    '<b>',
    'Q&A',
    'of',
  );
  const gap = fc.constantFrom(' ', ' ', '\t', '    ', '.....', ': ');
  const text = fc
    .array(fc.tuple(fc.oneof(common, rare), gap), { maxLength: 5 })
    .map((words) => words.flat().join(''));
  const line = fc
    .tuple(fc.constantFrom(paragraph, bold, listItem), text)
    .map(([make, words]) => make(words));
  const holding = (content) => {
    const cell = fc.array(content, { maxLength: 2 }).map((parts) => parts.join(''));
    const rows = fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 3 });

    return fc.oneof(line, rows.map(table), cell.map(textBox));
  };

  await fc.assert(
    fc.asyncProperty(fc.array(holding(holding(line))), async (parts) => {
      const body = parts.join('');
      const written = body.replaceAll(/<[^>]*>|&\w+;/g, ' ');

      const { title, blocks } = NewBulletin.parse(await editionOf([body]));

      const texts = blocks.flatMap((block) => [
        block.text,
        ...(block.rows ?? []).flatMap(Object.values),
      ]);
      expect(wordsIn([title, ...texts].join(' '))).toEqual(wordsIn(written));
    }),
    { seed: 1 },
  );
});

function wordsIn(text) {
  return new Set(text.match(/[\p{L}\d]+/gu));
}
