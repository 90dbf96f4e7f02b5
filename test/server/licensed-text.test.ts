import { importLicensedText } from '@parish/server/features/library/readings/import-licensed-text';
import { lectionaryPassages } from '@parish/server/features/library/readings/lectionary-passages';
import { licensedTextTemplate } from '@parish/server/features/library/readings/licensed-text-file';
import { readSpreadsheet } from '@parish/server/files/spreadsheet';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { fillIn } from '../support/fill-in';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

// Licensed text belongs to no parish, so each test starts with none, stored or in a cached reply.
beforeEach(async () => {
  await server.context.db.deleteFrom('licensedPassages').execute();
  server.clock.skipDays(1);
});

const sunday = '2027-01-10';
const gospelRow = 'Mk 1:7-11,,en,Licensed words.,Lectionary,© The bishops';

function importRows(...rows: string[]) {
  const file = ['citation,use,language,text,translation,copyright', ...rows].join('\n');

  return importLicensedText(server.context, { source: Buffer.from(file), parishId: null });
}

async function sundayReading(kind: string, query = {}) {
  const { sets } = await server.guest.getReadings(sunday, query);

  return sets[0]?.readings.find((reading) => reading.kind === kind);
}

test('licensed text wins for its own reading alone', async () => {
  await importRows(gospelRow);

  expect(await sundayReading('gospel')).toMatchObject({ text: 'Licensed words.' });
  expect(await sundayReading('first')).toMatchObject({ translation: 'Public-domain Bible' });
});

test('the copyright line comes with the readings', async () => {
  await importRows(gospelRow);

  const { translations } = await server.guest.getReadings(sunday);

  expect(translations).toContainEqual({
    name: 'Lectionary',
    notice: '© The bishops',
    readAtMass: true,
  });
});

test('a later file’s copyright line replaces the earlier one', async () => {
  await importRows(gospelRow);
  await importRows('Jn 1:35-42,,en,Other words.,Lectionary,© Renewed');

  const { translations } = await server.guest.getReadings(sunday);

  expect(translations).toContainEqual(expect.objectContaining({ notice: '© Renewed' }));
});

test('each language has its own text', async () => {
  await importRows(gospelRow, 'Mk 1:7-11,,es,Palabras.,Leccionario,© Los obispos');

  expect(await sundayReading('gospel', { language: 'es' })).toMatchObject({ text: 'Palabras.' });
});

test('a refrain has its own wording', async () => {
  await importRows('Ps 29:11b,response,en,A refrain.,Lectionary,© The bishops');

  expect(await sundayReading('psalm')).toMatchObject({ response: { text: 'A refrain.' } });
});

test('a refrain that is not scripture is licensed under its Latin words', async () => {
  await importRows('Custodi animam meam,response,en,A refrain.,Lectionary,© The bishops');

  const { sets } = await server.guest.getReadings('2023-11-05');

  expect(sets[0]?.readings[1]?.response?.text).toBe('A refrain.');
});

test('a licensed psalm keeps its own stanzas', async () => {
  const text = 'one line,\n\nand another,\nand a third';
  await importRows(`"Ps 131:1, 2, 3",,en,"${text}",Lectionary,© The bishops`);

  const { sets } = await server.guest.getReadings('2023-11-05');

  expect(sets[0]?.readings[1]?.text).toBe(text);
});

test('a citation may name its book in full', async () => {
  await importRows('Mark 1:7–11,,en,Licensed words.,Lectionary,© The bishops');

  expect(await sundayReading('gospel')).toMatchObject({ text: 'Licensed words.' });
});

test('a correction shows within a minute', async () => {
  const aMinuteLater = new Date(server.clock.now().getTime() + 60_000);
  await importRows(gospelRow);
  await sundayReading('gospel');

  await importRows('Mk 1:7-11,,en,Corrected words.,Lectionary,© The bishops');
  server.clock.set(aMinuteLater);

  expect(await sundayReading('gospel')).toMatchObject({ text: 'Corrected words.' });
});

test('the report tells new rows from repeated ones and those that no Mass has', async () => {
  await importRows(gospelRow);

  const report = await importRows(
    gospelRow,
    'Jn 1:35-42,,en,Other words.,Lectionary,© The bishops',
    'Ob 1-2,,en,Unread words.,Lectionary,© The bishops',
  );

  expect(report).toMatchObject({
    added: 1,
    updated: 0,
    unchanged: 1,
    skipped: [{ row: 4, reason: 'No Mass has the reading Ob 1-2' }],
  });
});

test.each([
  ['Jn one,,en,Words.,Lectionary,© The bishops', 'citation must be written like'],
  ['Jn 1:35-42,,en,Words.,Psalter,', 'copyright is blank'],
  ['Jn 1:35-42,,es,Palabras.,,', 'translation is blank'],
  ['Jn 1:35-42,,fr,Words.,Lectionary,© The bishops', 'language must be one of: en, es'],
  ['Mark 1:7-11,,en,Words.,Lectionary,© The bishops', 'Mark 1:7-11 is already in row 2'],
  ['Jn 1:35-42,,en,Words.,Lectionary,© Others', 'the rows above give "Lectionary" another'],
])('a file is refused for the row %s', async (badRow, fault) => {
  await expect(importRows(gospelRow, badRow)).rejects.toThrow(`Row 3: ${fault}`);
});

test('a passage with new wording counts as updated', async () => {
  await importRows(gospelRow);

  const report = await importRows(gospelRow.replace('Licensed words', 'Better words'));

  expect(report).toMatchObject({ added: 0, updated: 1 });
});

test('a refused file changes nothing', async () => {
  await expect(importRows(gospelRow, 'Jn one,,en,Words.')).rejects.toThrow('Row 3');

  expect(await sundayReading('gospel')).toMatchObject({ translation: 'Public-domain Bible' });
});

test('every row of a filled-in template is taken', async () => {
  const passages = lectionaryPassages();
  const file = licensedTextTemplate(passages).replaceAll(',,,,', ',en,Words.,Lectionary,©');

  const report = await importLicensedText(server.context, {
    source: Buffer.from(file),
    parishId: null,
  });

  expect(report).toMatchObject({ added: passages.length, updated: 0, unchanged: 0, skipped: [] });
});

test('a row without text is passed over', async () => {
  const report = await importRows(gospelRow, 'Jn 1:35-42,reading,,,,');

  expect(report).toMatchObject({ added: 1, skipped: [] });
});

test('a row without text leaves its passage as it was', async () => {
  await importRows(gospelRow);

  await importRows('Mk 1:7-11,,en,,,', 'Jn 1:35-42,,en,Other words.,,');

  expect(await sundayReading('gospel')).toMatchObject({ text: 'Licensed words.' });
});

test('one row can give the language, translation and copyright for all', async () => {
  const { licences } = await importRows(
    'Mk 1:7-11,,,Words.,,',
    'Is 52:7-10,,English,,Lectionary,© Us',
    'Jn 1:35-42,,,Words.,,',
  );

  expect(licences).toEqual([
    { language: 'en', translation: 'Lectionary', copyright: '© Us', passages: 2 },
  ]);
});

test('a later file need not name the licence again', async () => {
  await importRows(gospelRow);

  const { licences } = await importRows('Jn 1:35-42,,en,Other words.,,');

  expect(licences).toMatchObject([{ translation: 'Lectionary', copyright: '© The bishops' }]);
});

test('a blank translation is not guessed where the file has two', async () => {
  const importing = importRows(
    gospelRow,
    'Ps 29:11b,response,en,Words.,Psalter,© Monks',
    'Jn 1:35-42,,en,Words.,,',
  );

  await expect(importing).rejects.toThrow('Row 4: translation is blank');
});

test('a removed passage has its public-domain text again within a minute', async () => {
  const { api } = await server.given.publisher();
  await importRows(gospelRow);
  await sundayReading('gospel');

  await api.removePassage({ citation: 'Mark 1:7-11', use: 'reading', language: 'en' });
  server.clock.set(new Date(server.clock.now().getTime() + 60_000));

  expect(await sundayReading('gospel')).toMatchObject({ translation: 'Public-domain Bible' });
});

test('removing a passage leaves its other language', async () => {
  const { api } = await server.given.publisher();
  await importRows(gospelRow, 'Mk 1:7-11,,es,Palabras.,Leccionario,© Los obispos');

  await api.removePassage({ citation: 'Mk 1:7-11', use: 'reading', language: 'es' });

  expect(await sundayReading('gospel')).toMatchObject({ text: 'Licensed words.' });
});

// The calendar's last week makes a short sheet.
async function lackingSheet(language = 'en') {
  const { api } = await server.given.publisher();

  return api.downloadLackingText({ from: '2040-12-26', language });
}

async function lackingRows(language = 'en') {
  const sheet = await lackingSheet(language);
  const rows = await readSpreadsheet(await sheet.bytes(), ['citation']);

  return rows.map(({ cells }) => cells);
}

test('the sheet of what is lacking starts with what is needed soonest', async () => {
  const [first] = await lackingRows();

  expect(first).toMatchObject({
    'needed on': '2040-12-26',
    celebration: expect.stringContaining('Stephen'),
    citation: expect.stringContaining('Acts 6:8'),
    language: 'en',
  });
});

test.each([
  ['en', false],
  ['es', true],
])('a passage with English text is on the sheet for %s: %s', async (language, isListed) => {
  await importRows('Mt 10:17-22,,en,Words.,Lectionary,©');

  const rows = await lackingRows(language);

  expect(rows.some(({ citation }) => citation === 'Mt 10:17-22')).toBe(isListed);
});

test('the sheet can be brought back with only one text typed', async () => {
  const { api } = await server.given.publisher();
  await importRows(gospelRow);

  const report = await api.importLicensedText(
    await fillIn(await lackingSheet(), 2, { Text: 'Stephen.' }),
  );

  expect(report).toMatchObject({
    added: 1,
    skipped: [],
    licences: [{ copyright: '© The bishops' }],
  });
});
