import type { Language } from '@parish/liturgy/vocabulary';
import { adaptForLiturgy } from '@parish/server/features/library/bible/adapt-for-liturgy';
import { readBibleFolder } from '@parish/server/features/library/bible/read-bible-folder';
import { referencePath } from './reference-table';

/** Both Bibles, as the server stores them. */
export async function readWholeBibles() {
  return { en: await readWholeBible('en'), es: await readWholeBible('es') };
}

async function readWholeBible(language: Language) {
  const bible = await readBibleFolder(referencePath(`content/bible/${language}`));

  return new Map(
    [...bible].map(([book, verses]) => [book, adaptForLiturgy(language, book, verses)]),
  );
}
