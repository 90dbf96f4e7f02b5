import { createHash } from 'node:crypto';
import type { BibleVerse, BookId } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Database } from '../../../db/database';
import { adaptForLiturgy } from './adapt-for-liturgy';

export type Bible = Map<BookId, BibleVerse[]>;

/** Adapts a Bible for the liturgy and puts it in place of that language's, all at once. */
export function storeBible(
  db: Database,
  language: Language,
  bible: Bible,
): Promise<'imported' | 'unchanged'> {
  const rowsByBook = [...bible].map(([book, verses]) =>
    adaptForLiturgy(language, book, verses).map((verse) => ({ language, book, ...verse })),
  );
  const fingerprint = createHash('sha256').update(JSON.stringify(rowsByBook)).digest('hex');

  return db.transaction().execute(async (transaction) => {
    // This also locks the language's row, so that a second import waits.
    const changed = await transaction
      .insertInto('bibles')
      .values({ language, fingerprint })
      .onConflict((conflict) =>
        conflict
          .column('language')
          .doUpdateSet({ fingerprint })
          .where('bibles.fingerprint', '!=', fingerprint),
      )
      .returning('language')
      .executeTakeFirst();
    if (!changed) return 'unchanged';

    await transaction.deleteFrom('bibleVerses').where('language', '=', language).execute();
    for (const rows of rowsByBook) {
      await transaction.insertInto('bibleVerses').values(rows).execute();
    }

    return 'imported';
  });
}

export async function hasBible(db: Database, language: Language): Promise<boolean> {
  const bibles = await db
    .selectFrom('bibles')
    .selectAll()
    .where('language', '=', language)
    .execute();

  return bibles.length > 0;
}
