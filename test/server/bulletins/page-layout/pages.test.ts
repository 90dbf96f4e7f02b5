import type { Run } from '@parish/server/features/bulletins/page-layout/page';
import { readLayout } from '@parish/server/features/bulletins/page-layout/read-layout';
import { expect, test } from 'vitest';
import { box, heading, page, readPages, run } from './typesetting';

const notice = run('The office is closed on Monday.', 50, 200);

function faultOf(runs: Run[]) {
  return readLayout([page([notice]), page(runs)]).pages[1]?.fault;
}

test('a repeated header and the page numbers are left out', () => {
  const pages = [1, 2].map((number) =>
    page([run('St. Anne', 50, 30), notice, run(`Page ${number}`, 290, 760)]),
  );

  expect(readPages(pages)).toEqual([[notice.text], [notice.text]]);
});

test('a later page’s header is offered for the date', () => {
  const pages = [page([notice]), page([run('March 7, 2027', 250, 30), notice])];

  expect(readLayout(pages).runningHeads).toEqual(['March 7, 2027']);
});

test('a footer with the phone number is kept once', () => {
  const footed = page([notice, run('Call 555-010-4472', 50, 760)]);

  expect(readPages([footed, footed])).toEqual([[notice.text, 'Call 555-010-4472'], [notice.text]]);
});

test('a word that is broken between pages is made whole', () => {
  const pages = [
    page([run('All are invited to the cele-', 50, 600)]),
    page([run('bration in the parish hall.', 50, 100)]),
  ];

  expect(readPages(pages)).toEqual([
    ['All are invited to the celebration'],
    ['in the parish hall.'],
  ]);
});

test('a page without text is at fault', () => {
  expect(faultOf([])).toBe('noText');
});

test.each([
  ['control characters', '\u0001\u0002\u0003\u0004 \u0005\u0006'],
  ['private-use characters', '\ue001\ue002\ue003\ue004\ue005'],
  ['a lost ligature that two words would fit', 'Bring a \u0000le to the hall.'],
  ['letters that spell nothing', 'Wkh sdulvk fkxufk zhofrphv doo ylvlwruv'],
])('a page with %s is garbled', (_, text) => {
  expect(faultOf([notice, run(text, 50, 300)])).toBe('garbled');
});

test.each([
  'Mass for Ann Schwartzschild',
  'Msza Święta, chrzest i spowiedź',
  'Thánh Lễ Chúa Nhật',
  '¿Quién irá a la peregrinación?',
  'RCIA, CCD and USCCB news',
])('"%s" is not garbled', (text) => {
  expect(faultOf([notice, run(text, 50, 300)])).toBeUndefined();
});

test('a lost ligature is restored where only one word fits', () => {
  const spoiled = page([run('O\u0000ce hours are di\u0000erent for sta\u0000.', 50, 300)]);

  expect(readPages([spoiled])).toEqual([['Office hours are different for staff.']]);
});

test('a month’s calendar is a grid', () => {
  const names = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
  const days = Array.from({ length: 30 }, (_, index) => String(index + 1));
  const runs = [...names, ...days].map((text, index) =>
    run(text, 40 + 75 * (index % 7), 100 + 70 * Math.floor(index / 7)),
  );

  expect(faultOf(runs)).toBe('grid');
});

function cards(names: string[]): Run[] {
  return names.flatMap((name, index) => [
    run(name, 50, 100 + 80 * index, heading),
    ...box(50, 120 + 80 * index, ['Ann Lee', `555-010-100${index}`]),
  ]);
}

test('a page of tradesmen’s cards is advertisements', () => {
  const trades = ['Plumbing', 'Roofing', 'Realty', 'Funeral Home', 'Pizza', 'Florist', 'Bakery'];

  expect(faultOf(cards(trades))).toBe('advertisements');
});

test('a directory of ministries is not advertisements', () => {
  const ministries = ['Choir', 'Lectors', 'Ushers', 'Youth', 'Pantry', 'Knights', 'Quilters'];

  expect(faultOf(cards(ministries))).toBeUndefined();
});

test('a page with thousands of scattered words is not laid out', () => {
  const runs = Array.from({ length: 3_000 }, (_, index) =>
    run(`w${index}`, 20 * (index % 30), 100 + 3 * Math.floor(index / 30), { size: 2 }),
  );

  expect(faultOf(runs)).toBe('grid');
});
