import { calendarDay } from '@parish/liturgy/calendar';
import { addDays } from '@parish/liturgy/dates';
import { guessMasthead } from '@parish/server/features/bulletins/pieces/masthead';
import { plainLine } from '@parish/server/features/bulletins/pieces/pieces';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blocksOf, editionOf, stOdo, textsOf } from '../../support/read-word';
import {
  bold,
  paragraph,
  paragraphOf,
  part,
  run,
  section,
  table,
} from '../../support/word-document';

const cells = (...texts) => texts.map(paragraph);

const sentence = 'All are welcome in the hall after Mass.';

test.each([
  'March 14th, 2027',
  '14 de marzo de 2027',
  '14 de marzo del 2027',
  '14 - 20 de marzo de 2027',
  'Núm. 11 - 14 de marzo de 2027',
  'March 14 - March 20, 2027',
  'Week of March 14 – April 3, 2027',
  'Vol. 3 - 14 March 2027',
  'March 14 - 20, 2027',
  'March 13 & 14, 2027',
  'Mar. 13/14, 2027',
  'March 14 th , 2027',
  'March 14',
  '3/14/27',
  '13 y 14 de marzo de 2027',
  'Marzo 14, 2027',
])('"%s" at the top is the date', async (date) => {
  const { editionDate } = await editionOf([bold('St. Anne'), paragraph(date)]);

  expect(editionDate).toBe('2027-03-14');
});

test('a week that spans the new year begins in the old one', async () => {
  const { editionDate } = await editionOf(cells('December 27 - January 2, 2027'));

  expect(editionDate).toBe('2026-12-27');
});

test.each(['3/4/2027', 'March 16', 'March 2027', 'Founded June 5, 1921'])(
  'no date is guessed from "%s"',
  async (date) => {
    expect((await editionOf(cells(date))).editionDate).toBeNull();
  },
);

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
  const footer = part('footer', 'w:ftr', paragraph('St. Odo\tMarch 21, 2027'), 'default');
  const body = [...cells('March 21, 2027', ...news), section([footer])];

  expect(await textsOf(body, [footer])).toEqual(news);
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

test.each([
  ['The 5th Sunday in Lent', '2027-03-14'],
  ['FOURTH SUNDAY OF LENT (LAETARE)', '2027-03-07'],
  ['Quinto Domingo de Cuaresma, Ciclo B', '2027-03-14'],
  ['Domingo de Ramos', '2027-03-21'],
  ['Easter Sunday', '2027-03-28'],
  ['Divine Mercy Sunday', '2027-04-04'],
  ['3er Domingo de Pascua', '2027-04-11'],
  ['Corpus Christi', '2027-05-30'],
])('with no date, "%s" is dated by the calendar', async (title, editionDate) => {
  expect(await editionOf(cells(title, sentence))).toMatchObject({ title, editionDate });
});

test("each Sunday's name leads back to its date", () => {
  const sunday = fc.integer({ min: 0, max: 500 }).map((week) => addDays('2026-01-04', week * 7));

  fc.assert(
    fc.property(sunday, fc.constantFrom('en', 'es'), (date, language) => {
      const [{ title }] = calendarDay(date, 'us', language).celebrations;

      const guess = guessMasthead([plainLine(title)], { ...stOdo, today: addDays(date, -4) });

      expect(guess).toMatchObject({ title, editionDate: date });
    }),
    { seed: 1 },
  );
});

test.each([
  ['March 14, 2027', 'Fifth Sunday of Lent'],
  ['14 de marzo de 2027', 'V Domingo de Cuaresma'],
  ['March 16, 2027', ''],
])('with no title, an edition of %s is titled "%s"', async (date, title) => {
  expect((await editionOf(cells(date, sentence))).title).toBe(title);
});

test.each([
  ['Christ the King', 'November 21, 2027'],
  ['Cristo Rey', '21 de noviembre de 2027'],
  ['Twenty-third Sunday of Ordinary Time', 'September 5, 2027'],
  ['Vigésimo Tercer Domingo Ordinario', '5 de septiembre de 2027'],
])('"%s" is kept in the parish’s own words', async (title, date) => {
  expect((await editionOf(cells(title, date))).title).toBe(title);
});

test.each([
  ['Fifth Sunday of Lent, March 14, 2027', 'Fifth Sunday of Lent'],
  ['Palm Sunday March 21, 2027', 'Palm Sunday'],
  ['March 14 - 5th Sunday of Lent', '5th Sunday of Lent'],
])('the title is parted from the date in "%s"', async (line, title) => {
  expect(await editionOf(cells(line))).toMatchObject({ title, blocks: [] });
});

test('a title on two lines is joined', async () => {
  const edition = await editionOf(cells('Fifth Sunday', 'of Lent'));

  expect(edition).toMatchObject({ title: 'Fifth Sunday of Lent', blocks: [] });
});

test.each(['Coffee and donuts this Sunday in the hall', 'Third Sunday of the month', 'Easter'])(
  '"%s" is no title',
  async (line) => {
    expect((await editionOf(cells(line))).title).toBe('');
  },
);

test.each([
  ['the dedication of the church', ['Dedicated', 'June 7, 2015', 'March 14, 2027']],
  ['an event', ['Fish fry on March 19, 2027', 'Fifth Sunday of Lent']],
  [
    'an old masthead',
    ['First Sunday of Advent | November 29, 2026', 'Fifth Sunday of Lent | March 14, 2027'],
  ],
])("the date of %s is not taken for the edition's", async (_what, lines) => {
  expect(await editionOf(cells(...lines))).toMatchObject({
    title: 'Fifth Sunday of Lent',
    editionDate: '2027-03-14',
  });
});

test('the title settles a date that has two readings', async () => {
  const { editionDate } = await editionOf(cells('XXIII Domingo del Tiempo Ordinario', '5/9/2027'));

  expect(editionDate).toBe('2027-09-05');
});

test('a large title is found after a side column', async () => {
  const sideColumn = cells(...Array(20).fill(sentence));
  const large = paragraphOf(run('Palm Sunday', '<w:sz w:val="48"/>'));

  expect((await editionOf([...sideColumn, large])).title).toBe('Palm Sunday');
});
