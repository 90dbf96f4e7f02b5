import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { books } from '@parish/liturgy/scripture';
import { languages } from '@parish/liturgy/vocabulary';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { readBibleFolder } from '../bible/read-bible-folder';
import { storeBible } from '../bible/store-bible';

/** Loads a content folder, and resolves to a line about each thing that it held. */
export async function importContent({ db }: Context, folder: string): Promise<string[]> {
  const present = languages.filter((language) => existsSync(join(folder, 'bible', language)));
  if (present.length === 0) {
    throw new Refusal(
      'bad_input',
      `${folder} is not a content folder: it has no bible/en or bible/es.`,
    );
  }

  // All is read before anything is stored, so that one bad file changes nothing.
  const bibles = await Promise.all(
    present.map(async (language) => ({
      language,
      bible: await readBibleFolder(join(folder, 'bible', language)),
    })),
  );

  const report: string[] = [];
  for (const { language, bible } of bibles) {
    const outcome = await storeBible(db, language, bible);
    report.push(
      `bible/${language}: ${String(bible.size)} of ${String(books.length)} books, ${outcome}`,
    );
  }

  return report;
}
