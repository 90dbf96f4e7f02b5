import { limits, NewBulletin } from '@parish/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blocksOf, editionOf, textsOf } from '../../support/read-word';
import {
  bold,
  listItem,
  paragraph,
  paragraphOf,
  part,
  run,
  table,
  textBox,
} from '../../support/word-document';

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
  ['a time in prose with a stray second space', paragraph('We meet on Tuesday  at 7:00 PM')],
  ['a sentence that begins with a day and a time', paragraph('Sunday 10:30 Mass will be sung.')],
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
  ['a dash', paragraph('Sunday – 8:00 AM')],
  ['one space', paragraph('Sunday 8:00 AM')],
])('times lined up with %s are a schedule', async (_means, markup) => {
  expect(await blocksOf([markup])).toEqual([
    { type: 'schedule', rows: [{ label: 'Sunday', value: '8:00 AM' }] },
  ]);
});

test.each([
  ['Monday, March 15', '8:00 AM † Ana Ruiz'],
  ['Sábado 16 de enero', '5:00 p.m.'],
  ['Mon-Fri', '9-4:30'],
  ['Saturday', '3 to 4 PM'],
])('the day "%s" is parted from its hours, "%s"', async (label, value) => {
  const [{ rows }] = await blocksOf(cells(`${label} ${value}`));

  expect(rows).toEqual([{ label, value }]);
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

test('a day without a Mass keeps its row', async () => {
  const [{ rows }] = await blocksOf([bold('Thursday:'), paragraph('No Mass')]);

  expect(rows).toEqual([{ label: 'Thursday', value: 'No Mass' }]);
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

test.each([
  ['Symbol', 'F0B3', '≥'],
  ['Wingdings', 'F028', '☎'],
  ['Wingdings', 'F0E0', '→'],
  ['Wingdings 2', 'F085', '†'],
  ['Wingdings', 'F096', '•'],
  ['An unknown font', 'F041', '•'],
])('the sign of %s at %s is shown as %s', async (font, code, sign) => {
  const symbol = `<w:r><w:sym w:font="${font}" w:char="${code}"/></w:r>`;

  expect(await textsOf([paragraphOf(symbol + run(' 16'))])).toEqual([`${sign} 16`]);
});

test('an emoji is kept', async () => {
  const emoji = `<w:r><mc:AlternateContent>
    <mc:Choice Requires="w16se"><w16se:symEx w16se:char="1F64F"/></mc:Choice>
    <mc:Fallback><w:t>🙏</w:t></mc:Fallback>
  </mc:AlternateContent></w:r>`;

  expect(await textsOf([paragraphOf(run('Thanks ') + emoji)])).toEqual(['Thanks 🙏']);
});

test.each([
  ['W', 'e gather.', 'We gather.'],
  ['A', ' new year begins.', 'A new year begins.'],
])('the drop capital %s begins its paragraph', async (capital, rest, text) => {
  const dropped = paragraphOf(run(capital), '<w:framePr w:dropCap="drop"/>');

  expect(await textsOf([dropped, paragraph(rest)])).toEqual([text]);
});

test('a text box is read once, though Word writes it twice', async () => {
  expect(await textsOf([textBox(paragraph('Fish fry'))])).toEqual(['Fish fry']);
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

test("text past a block's limit goes on in the next block", async () => {
  const letter = Array(100).fill(sentence).join(' ');

  const texts = await textsOf(cells(letter));

  expect(texts).toHaveLength(2);
  expect(texts.join(' ')).toBe(letter);
});

test('more paragraphs than an edition has blocks are joined', async () => {
  const lines = Array.from({ length: limits.bulletinBlocks + 1 }, (_, index) => `Line ${index}`);

  const texts = await textsOf(cells(...lines));

  expect(texts.length).toBeLessThan(limits.bulletinBlocks);
  expect(texts.join('\n\n')).toBe(lines.join('\n\n'));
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
