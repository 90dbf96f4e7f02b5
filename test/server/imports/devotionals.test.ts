import { readSpreadsheet } from '@parish/server/files/spreadsheet';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { fillIn } from '../../support/fill-in';
import { csv, xlsx } from '../../support/spreadsheets';
import { startTestServer } from '../../support/test-server';

const { context, given, stop } = await startTestServer();
const { api } = await given.publisher();
afterAll(stop);
beforeEach(() => context.db.deleteFrom('devotionals').execute());

const sunday = '2027-01-10';
const spanish = {
  theme: 'Calma',
  scripture: 'Quietos.',
  citation: 'Sal 46',
  reflection: 'Descansa.',
};

const importLines = (...lines) => api.importDevotionals(csv(...lines));
const importDates = (...dates) =>
  importLines(
    'Date,Scripture,Citation,Reflection',
    ...dates.map((date) => `${date},Be still.,Ps 46:11,Rest.`),
  );
const written = async () =>
  (await api.listDevotionals({ from: '2027-01-01', to: '2027-12-31' })).devotionals;
const template = (language = 'en') =>
  api.downloadDevotionalTemplate({ from: '2040-12-25', language });

test('a row becomes its day’s devotional', async () => {
  await importLines(
    'Date,Title,Verse,Reference,Reflection',
    `${sunday},Beloved,My Son.,Mk 1:11,"One.\n\nTwo."`,
  );

  expect(await written()).toMatchObject([
    {
      date: sunday,
      en: {
        theme: 'Beloved',
        scripture: 'My Son.',
        citation: 'Mk 1:11',
        reflection: 'One.\n\nTwo.',
      },
    },
  ]);
});

test('a reflection alone gets the theme and scripture that the editor starts from', async () => {
  const { theme, scripture, citation } = await api.getDevotionalStartingPoint(sunday);

  await importLines('Date,Reflection', `${sunday},Rest.`);

  expect(await written()).toMatchObject([{ en: { theme, scripture, citation } }]);
});

test('a workbook’s date cell is read', async () => {
  await api.importDevotionals(
    await xlsx([
      ['Date', 'Reflection'],
      [new Date(sunday), 'Rest.'],
    ]),
  );

  expect(await written()).toMatchObject([{ date: sunday }]);
});

test('a blank cell erases nothing', async () => {
  const photo = await given.artwork({ kind: 'photo' });
  const { en } = await given.devotional(sunday, { es: spanish, photoId: photo.id });

  await importLines('Date,Theme,Reflection,Photo', `${sunday},,New words.,`);

  expect(await written()).toMatchObject([
    { en: { ...en, reflection: 'New words.' }, es: spanish, photoId: photo.id },
  ]);
});

test('a preview says what would be replaced', async () => {
  await given.devotional(sunday, { theme: 'Be Still' });

  const report = await api.importDevotionals(
    csv('Date,Theme,Reflection', `${sunday},Beloved,New words.`),
    { dryRun: true },
  );

  expect(report).toMatchObject({
    added: 0,
    updated: 1,
    replaced: [
      { row: 2, date: sunday, language: 'en', theme: 'Be Still', fields: ['theme', 'reflection'] },
    ],
  });
});

test('a preview stores nothing', async () => {
  await api.importDevotionals(csv('Date,Reflection', `${sunday},Rest.`), { dryRun: true });

  expect(await written()).toEqual([]);
});

test('the report says how each column was read', async () => {
  const { columns } = await importLines('Date,Meditation,Author', `${sunday},Rest.,Ann`);

  expect(columns).toEqual([
    { heading: 'Date', readAs: 'date' },
    { heading: 'Meditation', readAs: 'reflection' },
    { heading: 'Author', readAs: null },
  ]);
});

test('the same file again changes nothing', async () => {
  await importDates(sunday);

  expect(await importDates(sunday)).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
});

test('a colleague who had the day open is told of an import', async () => {
  const opened = await given.devotional(sunday);

  await importDates(sunday);

  await expect(api.saveDevotional(sunday, opened)).rejects.toMatchObject({
    code: 'edited_meanwhile',
  });
});

test.each([
  [
    'in rows of their own',
    ['Date,Language,Reflection', `${sunday},Español,Descansa.`, `${sunday},en,Rest.`],
  ],
  ['side by side', ['Date,Reflection,Reflection (Spanish)', `${sunday},Rest.,Descansa.`]],
])('a file may have both languages %s', async (_layout, lines) => {
  await importLines(...lines);

  expect(await written()).toMatchObject([
    { en: { reflection: 'Rest.' }, es: { reflection: 'Descansa.' } },
  ]);
});

test('a file with Spanish headings leaves the English alone', async () => {
  const { en } = await given.devotional(sunday);

  await importLines('Fecha;Tema;Reflexión', `${sunday};Calma;Descansa.`);

  expect(await written()).toMatchObject([{ en, es: { theme: 'Calma', reflection: 'Descansa.' } }]);
});

test('one date that has the day first settles the others', async () => {
  await importDates('2/3/2027', '13/3/2027');

  expect(await written()).toMatchObject([{ date: '2027-03-02' }, { date: '2027-03-13' }]);
});

test('dates that could be read either way are questioned', async () => {
  const report = await importDates('2/3/2027');

  expect(report).toMatchObject({
    spans: [{ from: '2027-02-03' }],
    leftOut: [{ row: 2, column: 'Date', reason: expect.stringContaining('month first') }],
  });
});

test('a file that has dates both ways round is refused', async () => {
  await expect(importDates('3/13/2027', '14/3/2027')).rejects.toThrow(
    'Row 3: its date has the day first, but row 2 has the month first',
  );
});

test.each([
  ['11-Jan,en,,,Rest.', 'with its year'],
  ['1/11/2072,en,,,Rest.', 'from 2020-01-01 to 2040-12-31'],
  ['1/10/2027,en,,,Rest.', 'Row 2 has the same date and language'],
  ['1/11/2027,fr,,,Rest.', 'language must be one of: en, es'],
  ['1/11/2027,en,Beloved,,', 'reflection is blank'],
  [`1/11/2027,en,${'a'.repeat(151)},,Rest.`, 'theme is over 150 characters long'],
  ['1/11/2027,en,,Mk 1:11,Rest.', 'scripture and citation must be given together'],
  ['1/11/2027,es,,,Descansa.', 'needs its English'],
])('a bad row (%#) is skipped, and the rest are taken', async (line, reason) => {
  const report = await importLines(
    'Date,Language,Theme,Citation,Reflection',
    `${sunday},en,,,Rest.`,
    line,
  );

  expect(report).toMatchObject({
    added: 1,
    skipped: [{ row: 3, reason: expect.stringContaining(reason) }],
  });
});

test('a photograph is chosen by its title', async () => {
  const photo = await given.artwork({ kind: 'photo', title: 'Dawn at Mérida' });

  await importLines('Date,Reflection,Photo', `${sunday},Rest.,dawn at merida`);

  expect(await written()).toMatchObject([{ photoId: photo.id }]);
});

test('an unknown photograph costs its cell and not its row', async () => {
  const report = await importLines('Date,Reflection,Picture', `${sunday},Rest.,Nowhere`);

  expect(report).toMatchObject({ added: 1, leftOut: [{ row: 2, column: 'Picture' }] });
});

test('the template has each date’s celebration', async () => {
  const rows = await readSpreadsheet(await (await template('es')).bytes(), ['date']);

  expect(rows[1].cells).toMatchObject({
    date: '2040-12-26',
    celebration: expect.stringContaining('Esteban'),
    language: 'es',
  });
});

test('the template’s unwritten days are passed over', async () => {
  const cells = { Scripture: 'Be still.', Citation: 'Ps 46:11', Reflection: 'Rest.' };

  const report = await api.importDevotionals(await fillIn(await template(), 2, cells));

  expect(report).toMatchObject({ added: 1, skipped: [] });
});

test('words that look like a formula come back from the template unchanged', async () => {
  await given.devotional('2040-12-25', {
    theme: '=1+1',
    reflection: '-Lord, <b> & "you"\n\n@ peace',
  });

  expect(await api.importDevotionals(await template())).toMatchObject({ updated: 0, unchanged: 1 });
});

test('the template tells apart photographs that share a title', async () => {
  await given.artwork({ kind: 'photo', title: 'Sunset' });
  const { id } = await given.artwork({ kind: 'photo', title: 'Sunset' });
  await given.devotional('2040-12-25', { photoId: id });

  const [first] = await readSpreadsheet(await (await template()).bytes(), ['date']);

  expect(first.cells.photo).toBe(id);
});
