import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { books, type BibleVerse } from '@parish/liturgy/scripture';
import { decodeText } from '../../../files/decode-text';
import { Refusal } from '../../../refusal';
import type { Bible } from './store-bible';
import { usfmBookCode, usfmVerses } from './usfm';

/** Reads a folder of USFM files, passing over prefaces, glossaries and books outside the canon. */
export async function readBibleFolder(folder: string): Promise<Bible> {
  const names = (await readdir(folder)).filter((name) => /^[^.].*\.usfm$/i.test(name));
  const bible: Bible = new Map();

  for (const name of names.sort()) {
    const path = join(folder, name);
    const usfm = decodeText(await readFile(path), `${path} is not UTF-8 text.`);
    if (usfm.includes('\0')) throw new Refusal('bad_input', `${path} has a NUL character.`);

    const code = usfmBookCode(usfm);
    if (!code) throw new Refusal('bad_input', `${path} has no \\id line to name its book.`);

    const book = books.find(({ id }) => id === code);
    if (!book) continue;
    if (bible.has(book.id)) throw new Refusal('bad_input', `${path} is a second ${book.name}.`);

    const verses = usfmVerses(usfm);
    checkNumbering(path, verses);
    bible.set(book.id, verses);
  }

  if (bible.size === 0) throw new Refusal('bad_input', `${folder} has no book in a .usfm file.`);

  return bible;
}

function checkNumbering(path: string, verses: BibleVerse[]): void {
  if (verses.length === 0) throw new Refusal('bad_input', `${path} has no verses.`);

  const places = new Set<string>();

  for (const { chapter, verse } of verses) {
    const place = [chapter, verse].join(':');
    if (!chapter || !verse) throw new Refusal('bad_input', `${path} has an unnumbered verse.`);
    if (places.has(place)) throw new Refusal('bad_input', `${path} has verse ${place} twice.`);

    places.add(place);
  }
}
