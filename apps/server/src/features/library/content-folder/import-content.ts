import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { books } from '@parish/liturgy/scripture';
import { languages } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { changeLibrary, saveArtwork, type NewArtwork } from '../art/library';
import { readBibleFolder } from '../bible/read-bible-folder';
import { storeBible } from '../bible/store-bible';
import { shelves } from './shelves';
import { storeShelf } from './store-shelf';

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
    report.push(`${shelf.name}: ${stored.length} in the library`);
  }

  await changeLibrary(context, async (transaction) => {
    for (const artwork of artworks) await saveArtwork(transaction, artwork);
  });

  for (const { language, bible } of bibles) {
    const outcome = await storeBible(context.db, language, bible);
    report.push(`bible/${language}: ${bible.size} of ${books.length} books, ${outcome}`);
  }

  return report;
}
