import {
  chaptersCited,
  cutPassage,
  parseCitation,
  type BibleExcerpt,
  type BibleVerse,
  type Citation,
} from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';

/** The text under each citation. One that this language's Bible lacks is left out. */
export async function findBiblePassages(
  db: Database,
  language: Language,
  citations: string[],
): Promise<Map<string, string>> {
  const parsed = new Map(citations.map((written) => [written, parseCitation(written)]));
  const understood = [...parsed.values()].filter((citation) => citation !== null);
  const excerpt = await readExcerpt(db, language, understood);

  const passages = new Map<string, string>();
  for (const [written, citation] of parsed) {
    const text = citation && cutPassage(citation, excerpt);
    if (text) passages.set(written, text);
  }

  return passages;
}

async function readExcerpt(
  db: Database,
  language: Language,
  citations: Citation[],
): Promise<BibleExcerpt> {
  const excerpt = new Map<string, BibleVerse[]>();
  const cited = citations.flatMap(chaptersCited);
  if (cited.length === 0) return excerpt;

  const books = cited.map(({ book }) => book);
  const chapters = cited.map(({ chapter }) => chapter);

  const verses = await db
    .selectFrom('bibleVerses')
    .select(['book', 'chapter', 'verse', 'through', 'separator', 'text'])
    .where('language', '=', language)
    .where(
      sql<boolean>`(book, chapter) in (select * from unnest(${books}::text[], ${chapters}::int[]))`,
    )
    .orderBy('chapter')
    .orderBy('verse')
    .execute();

  for (const book of books) excerpt.set(book, []);
  for (const verse of verses) excerpt.get(verse.book)?.push(verse);

  return excerpt;
}
