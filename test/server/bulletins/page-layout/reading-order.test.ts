import fc from 'fast-check';
import { expect, test } from 'vitest';
import { box, heading, page, read, readPages, run } from './typesetting';

/** Eight lines of prose, 180 points wide and 94 high, that begin with `name`. */
function article(name: string, left: number, top: number) {
  const filler = 'and so the notice goes on for a line';

  return box(left, top, [
    `${name} ${filler}`.slice(0, filler.length),
    ...Array<string>(6).fill(filler),
    'until it ends.',
  ]);
}

function firstWords(texts: string[]): string[] {
  return texts.map((text) => text.split(' ')[0] ?? '');
}

test('columns are read one after another, though their gaps line up', () => {
  const runs = [
    ...article('Four', 320, 250),
    ...article('One', 50, 100),
    ...article('Three', 320, 100),
    ...article('Two', 50, 250),
  ];

  expect(firstWords(read(runs))).toEqual(['One', 'Two', 'Three', 'Four']);
});

test.each([
  ['across the columns', 'News from all around the parish this week'],
  ['too short to cross the gutter', 'News'],
])('a heading %s parts the columns above from those below', (_, text) => {
  const runs = [
    ...article('One', 50, 100),
    ...article('Two', 320, 100),
    run(text, 50, 220, heading),
    ...article('Three', 50, 250),
    ...article('Four', 320, 250),
  ];

  expect(firstWords(read(runs))).toEqual(['One', 'Two', 'News', 'Three', 'Four']);
});

test('two headings that follow each other in the file stay with their own columns', () => {
  const runs = [
    run('Choir', 50, 100, heading),
    run('Youth', 320, 100, heading),
    ...article('Two', 320, 124),
    ...article('One', 50, 124),
  ];

  expect(firstWords(read(runs))).toEqual(['Choir', 'One', 'Youth', 'Two']);
});

test('columns that the file writes straight across are read down', () => {
  const runs = [...article('One', 50, 100), ...article('Two', 320, 100)].sort(
    (a, b) => a.top - b.top,
  );

  expect(firstWords(read(runs))).toEqual(['One', 'Two']);
});

test('a sentence runs on into the next column', () => {
  const left = ['The choir sings again on Sunday after', 'a long rest, and it would gladly wel-'];
  const right = ['come more tenors, as well as anyone', 'who can turn pages.'];

  expect(read([...box(320, 100, right), ...box(50, 100, left)])).toEqual([
    expect.stringContaining('gladly welcome more tenors'),
  ]);
});

test('an article in two columns is finished before the boxes beneath it', () => {
  const columns = [...article('One', 50, 100).slice(0, -1), ...article('onward', 320, 100)];
  const boxes = [...article('Two', 50, 206), ...article('Three', 320, 206)];

  expect(firstWords(read([...columns, ...boxes]))).toEqual(['One', 'Two', 'Three']);
});

test('a picture is read at its place in its column', () => {
  const runs = [
    ...article('One', 50, 100),
    ...article('Two', 50, 320),
    ...article('Three', 320, 100),
  ];
  const photo = { part: 'photo', left: 50, top: 210, right: 230, bottom: 300 };

  expect(firstWords(read(runs, [photo]))).toEqual(['One', '[photo]', 'Two', 'Three']);
});

test('turned text does not break into the lines beside it', () => {
  const runs = [...article('One', 50, 100), run('Welcome home', -180, 30, { angle: 270 })];

  expect(firstWords(read(runs))).toEqual(['Welcome', 'One']);
});

test('a folded sheet is read from its cover', () => {
  const runs = [
    ...article('Back', 50, 100),
    run('Cover', 450, 100, { size: 30 }),
    ...article('Front', 450, 150),
  ];

  const [texts = []] = readPages([{ ...page(runs), width: 792, height: 612 }]);

  expect(firstWords(texts)).toEqual(['Cover', 'Front', 'Back']);
});

test('the order of boxes in the file does not matter', () => {
  const boxes = [20, 215, 410].flatMap((left) =>
    [120, 260, 400].flatMap((top) => [
      [run(`Title${left}x${top}`, left, top, heading)],
      article(`Text${left}x${top}`, left, top + 22),
    ]),
  );
  const all = [
    [run('The week ahead in our parish and our school', 60, 85, { size: 22 })],
    ...boxes,
  ];
  const expected = firstWords(all.map(([first]) => first?.text ?? ''));

  fc.assert(
    fc.property(fc.shuffledSubarray(all, { minLength: all.length }), (shuffled) => {
      expect(firstWords(read(shuffled.flat()))).toEqual(expected);
    }),
    { seed: 1 },
  );
});

/** Runs on a coarse grid, so that many line up or collide. Each ends with a word of its own. */
function scatteredRuns(openings: string[]) {
  const place = fc.record({
    opening: fc.constantFrom('', ...openings),
    column: fc.nat(8),
    line: fc.nat(14),
    style: fc.record({
      size: fc.constantFrom(6, 10, 10, 10, 18),
      isBold: fc.boolean(),
      angle: fc.constantFrom(0, 0, 0, 0, 90),
    }),
  });
  const anyOrder = fc.array(place, { maxLength: 40, size: 'max' });
  const byLine = anyOrder.map((places) =>
    places.toSorted((a, b) => a.line - b.line || a.column - b.column),
  );

  return fc
    .oneof(anyOrder, byLine)
    .map((places) =>
      places.map(({ opening, column, line, style }, index) =>
        run(`${opening}w${index}w`, 40 + 60 * column, 100 + 12 * line, style),
      ),
    );
}

function ownWords(texts: string[]): string[] {
  return texts.flatMap((text) => text.match(/w\d+w/g) ?? []).sort();
}

test('no word is lost or doubled, wherever the runs lie', () => {
  fc.assert(
    fc.property(scatteredRuns(['• ', 'And then the ']), (runs) => {
      expect(ownWords(read(runs))).toEqual(ownWords(runs.map(({ text }) => text)));
    }),
    { seed: 1 },
  );
});

// A schedule repeats a column's name in each row, so here words may be doubled.
test('no word is lost among days, times and sums', () => {
  fc.assert(
    fc.property(scatteredRuns(['Monday ', '8:00 ', '$5 ', 'Lectors: ']), (runs) => {
      expect([...new Set(ownWords(read(runs)))]).toEqual(ownWords(runs.map(({ text }) => text)));
    }),
    { seed: 1 },
  );
});
