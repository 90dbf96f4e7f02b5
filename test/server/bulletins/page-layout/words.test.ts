import { toRuns } from '@parish/server/features/bulletins/page-layout/to-runs';
import { expect, test } from 'vitest';
import { bold, box, read, run } from './typesetting';

const upright = { transform: [1, 0, 0, -1, 0, 792] };

function runOf(str: string, { font = 'Arial', drawn = '', transform = [10, 0, 0, 10, 50, 692] }) {
  return toRuns([{ str, width: 40, fontName: 'f1', transform }], upright, () => font, drawn)[0];
}

test('a run is measured from the top left corner of the page', () => {
  expect(runOf('Mass', {})).toMatchObject({ left: 50, right: 90, top: 92, bottom: 102, size: 10 });
});

test('text that runs up the page has an angle of 270 degrees', () => {
  expect(runOf('Mass', { transform: [0, 10, -10, 0, 50, 100] })?.angle).toBe(270);
});

test('a font’s name tells that it is bold', () => {
  expect(runOf('Mass', { font: 'ABCDEF+Arial-BoldMT' })?.isBold).toBe(true);
});

test.each([
  ['Arial', 'oﬃce', 'office'],
  ['Calibri', 'AdoraƟon aŌer Mass', 'Adoration after Mass'],
  ['SymbolMT', '\uf0b7', '•'],
  ['ABCDEF+Wingdings-Regular', '\uf055', '†'],
])('in %s, %j reads as %j', (font, text, expected) => {
  expect(runOf(text, { font })?.text).toBe(expected);
});

test('a letter-spaced heading gets the spaces that were typed', () => {
  expect(runOf('M A S S T I M E S', { drawn: 'WelcomeMASS TIMESSunday' })?.text).toBe('MASS TIMES');
});

test('kerning does not split a word', () => {
  expect(runOf('feel qual i-', { drawn: 'feel quali-' })?.text).toBe('feel quali-');
});

test('the gap between two justified words stays a space', () => {
  expect(runOf('and go to Mass', { drawn: 'and goto Mass' })?.text).toBe('and go to Mass');
});

test('a narrow tab stays a space', () => {
  expect(runOf('1. Take a card', { drawn: '1.Take a card' })?.text).toBe('1. Take a card');
});

test('words stay apart in a file that draws no spaces', () => {
  expect(runOf('All are welcome', { drawn: 'Allarewelcome' })?.text).toBe('All are welcome');
});

test('letters that are set far apart make words', () => {
  const letters = [...'OUR PARISH'].map((letter, index) => run(letter, 50 + 12 * index, 100));

  expect(read(letters.filter(({ text }) => text !== ' '))).toEqual(['OUR PARISH']);
});

test('a raised "th" joins its number, even from the end of the file', () => {
  const runs = [run('March 8', 50, 100), run('at noon', 94, 100), run('th', 85, 98, { size: 6 })];

  expect(read(runs)).toEqual(['March 8th at noon']);
});

test('small capitals make whole words', () => {
  const small = { size: 8 };
  const runs = [
    run('M', 50, 100),
    run('ASS', 55, 102, small),
    run('T', 67, 100),
    run('IMES', 72, 102, small),
  ];

  expect(read(runs)).toEqual(['MASS TIMES']);
});

test('a space that is missing after a bold label is put back', () => {
  expect(read([run('Lectors:', 50, 100, bold), run('Ann Lee', 90, 100)])).toEqual([
    'Lectors: Ann Lee',
  ]);
});

test('raised cents do not multiply a price', () => {
  expect(read([run('Dinner $12', 50, 100), run('50', 100, 99, { size: 6 })])).toEqual([
    'Dinner $12.50',
  ]);
});

test('text with a shadow is read once', () => {
  expect(read([run('Fish Fry', 51, 101), run('Fish Fry', 50, 100)])).toEqual(['Fish Fry']);
});

test.each([
  ['dvent begins with the', 'Advent begins with the lighting of a candle.'],
  ['vigil begins with the', 'A vigil begins with the lighting of a candle.'],
])('a drop capital A goes before "%s"', (first, expected) => {
  const runs = [...box(66, 100, [first, 'lighting of a candle.']), run('A', 50, 96, { size: 30 })];

  expect(read(runs)).toEqual([expected]);
});

test.each([
  ['cele-', 'bration', 'celebration'],
  ['grand-', 'parents', 'grandparents'],
  ['comu-', 'nión', 'comunión'],
  ['Hart-', 'man', 'Hartman'],
  ['second-', 'graders', 'second-graders'],
  ['mother-in-', 'law', 'mother-in-law'],
  ['Baker-', 'Ruiz', 'Baker-Ruiz'],
  ['555-010-', '4472', '555-010-4472'],
  ['www.saint-', 'anne.org', 'www.saint-anne.org'],
  ['office@', 'example.org', 'office@example.org'],
  ['first-', 'and second-graders', 'first- and second-graders'],
])('"%s" at the end of a line, then "%s", is "%s"', (end, start, expected) => {
  const opening = 'Please ask at the office about';

  expect(read(box(50, 100, [`${opening} ${end}`, start]))).toEqual([`${opening} ${expected}`]);
});
