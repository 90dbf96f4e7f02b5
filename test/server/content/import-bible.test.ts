import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importContent } from '@parish/server/features/library/content-folder/import-content';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

// A Bible belongs to no parish, so each test starts with no Spanish one, stored or in a cached reply.
beforeEach(async () => {
  await server.context.db.deleteFrom('bibleVerses').where('language', '=', 'es').execute();
  await server.context.db.deleteFrom('bibles').where('language', '=', 'es').execute();
  server.clock.skipDays(1);
});

function markSaying(words: string) {
  return `\\id MRK\n\\c 1\n\\p\n\\v 7-11 ${words}\n`;
}

async function importSpanishBible(files: Record<string, string | Buffer>) {
  const folder = await mkdtemp(join(tmpdir(), 'content-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  await mkdir(join(folder, 'bible/es'), { recursive: true });
  for (const [name, usfm] of Object.entries(files)) {
    await writeFile(join(folder, 'bible/es', name), usfm);
  }

  return importContent(server.context, folder);
}

async function spanishGospel() {
  const { sets } = await server.guest.getReadings('2027-01-10', { language: 'es' });

  return sets[0]?.readings.at(-1);
}

test('a Bible in the folder gives the readings their text, as it is read aloud', async () => {
  await importSpanishBible({ 'MRK.usfm': markSaying('El camino de Yahvé.') });

  expect(await spanishGospel()).toMatchObject({
    text: 'El camino del Señor.',
    translation: 'Biblia de dominio público',
  });
});

test('an unchanged Bible is not stored again', async () => {
  await importSpanishBible({ 'MRK.usfm': markSaying('Antes.') });

  const report = await importSpanishBible({ 'MRK.usfm': markSaying('Antes.') });

  expect(report).toEqual(['bible/es: 1 of 73 books, unchanged']);
});

test('a changed Bible replaces the old one', async () => {
  await importSpanishBible({ 'MRK.usfm': markSaying('Antes.') });

  await importSpanishBible({ 'MRK.usfm': markSaying('Después.') });

  expect(await spanishGospel()).toMatchObject({ text: 'Después.' });
});

test('a preface and a licence are passed over', async () => {
  const files = { 'MRK.usfm': markSaying('Sí.'), 'FRT.usfm': '\\id FRT', LICENSE: 'CC0' };

  expect(await importSpanishBible(files)).toEqual(['bible/es: 1 of 73 books, imported']);
});

test.each([
  ['has no \\id line', 'Not a Bible'],
  ['has no verses', '\\id LUK'],
  ['has an unnumbered verse', '\\id LUK\n\\c 1\n\\v Uno.'],
  ['has verse 1:1 twice', '\\id LUK\n\\c 1\n\\v 1 Uno.\n\\v 1 Dos.'],
  ['has a NUL character', '\\id LUK\0'],
  ['is a second Mark', markSaying('Otra vez.')],
  ['is not UTF-8 text', Buffer.from('\\id LUK Señor', 'latin1')],
])('a file that %s is refused by name', async (fault, usfm) => {
  const files = { 'MRK.usfm': markSaying('Sí.'), 'bad.usfm': usfm };

  await expect(importSpanishBible(files)).rejects.toThrow(`bad.usfm ${fault}`);
});

test('a refused folder leaves the old Bible in place', async () => {
  await importSpanishBible({ 'MRK.usfm': markSaying('Antes.') });

  const files = { 'MRK.usfm': markSaying('Después.'), 'bad.usfm': '' };
  await expect(importSpanishBible(files)).rejects.toThrow('bad.usfm');

  expect(await spanishGospel()).toMatchObject({ text: 'Antes.' });
});

test('a folder that does not exist is refused', async () => {
  await expect(importContent(server.context, 'nowhere')).rejects.toThrow('not a content folder');
});
