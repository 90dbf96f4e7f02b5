import {
  chaptersCited,
  parseCitation,
  type BibleExcerpt,
  type BibleVerse,
  type Citation,
} from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { passageText, type BiblePassage } from './passage-text';

/** Looks up a passage's text, which is undefined if this language's Bible lacks it. */
export type BibleTextOf = (passage: BiblePassage) => string | undefined;

export async function findBiblePassages(
  db: Database,
  language: Language,
  passages: BiblePassage[],
): Promise<BibleTextOf> {
  const citations = passages.flatMap((passage) => parseCitation(passage.citation) ?? []);
  const excerpt = await readExcerpt(db, language, citations);

  const keyOf = ({ form, citation }: BiblePassage) => `${form} ${citation}`;
  const texts = new Map(
    passages.map((passage) => [keyOf(passage), passageText(passage, excerpt, language)]),
  );

  return (passage) => texts.get(keyOf(passage));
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
