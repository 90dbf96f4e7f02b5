import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { books } from '@parish/liturgy/scripture';
import { languages } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { changeLibrary, type NewArtwork } from '../art/library';
import { readBibleFolder } from '../bible/read-bible-folder';
import { storeBible } from '../bible/store-bible';
import { storeImage, usualFocalPoint } from '../images/store-image';
import { loadArtwork } from './load-artwork';
import { readManifest } from './manifest';
import { type Shelf, shelves } from './shelves';

/** Loads a content folder, and resolves to a line about each thing that it held. */
export async function importContent(context: Context, folder: string): Promise<string[]> {
  const itsLanguages = languages.filter((language) => existsSync(join(folder, 'bible', language)));
  const itsShelves = shelves.filter(({ name }) => existsSync(join(folder, name)));
  if (itsLanguages.length === 0 && itsShelves.length === 0) {
    throw new Refusal(
      'bad_input',
      `${folder} is not a content folder: it has no bible/en, bible/es, art or photos.`,
    );
  }

  // All is read before anything is shown, so that one bad file changes nothing for readers.
  const bibles = await Promise.all(
    itsLanguages.map(async (language) => ({
      language,
      bible: await readBibleFolder(join(folder, 'bible', language)),
    })),
  );

  const report: string[] = [];
  const artworks: NewArtwork[] = [];

  for (const shelf of itsShelves) {
    const stored = await storeShelf(context, folder, shelf);
    artworks.push(...stored);
    report.push(`${shelf.name}: ${stored.length} in the manifest`);
  }

  await changeLibrary(context, async (transaction) => {
    for (const artwork of artworks) {
      const remark = await loadArtwork(transaction, artwork);
      if (remark) report.push(`${artwork.id}: ${remark}`);
    }
  });

  for (const { language, bible } of bibles) {
    const outcome = await storeBible(context.db, language, bible);
    report.push(`bible/${language}: ${bible.size} of ${books.length} books, ${outcome}`);
  }

  return report;
}

/** Stores a shelf's pictures. Nobody sees them until the artworks that it returns are saved. */
async function storeShelf(context: Context, contentFolder: string, shelf: Shelf) {
  const folder = join(contentFolder, shelf.name);
  const entries = await withFile(join(folder, 'manifest.csv'), (csv) => readManifest(csv, shelf));

  const artworks: NewArtwork[] = [];
  for (const { file, focalX, focalY, facts } of entries) {
    const stored = await withFile(join(folder, file), (bytes) => storeImage(context, null, bytes));
    const usual = usualFocalPoint(stored);
    const picture = { ...stored, focalX: focalX ?? usual.focalX, focalY: focalY ?? usual.focalY };

    artworks.push({ ...facts, picture });
  }

  return artworks;
}

/** Any refusal names the file. */
async function withFile<Result>(path: string, read: (bytes: Buffer) => Result | Promise<Result>) {
  if (!existsSync(path)) throw new Refusal('bad_input', `${path} is missing.`);

  try {
    return await read(await readFile(path));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;

    throw new Refusal(error.code, `${path}: ${error.message}`);
  }
}
