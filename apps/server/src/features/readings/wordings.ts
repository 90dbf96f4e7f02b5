import type { Translation } from '@parish/contract';
import { citationKey } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Database } from '../../db/database';
import { bibleCredits } from '../bible/credits';
import { findBiblePassages } from '../bible/find-bible-passages';
import type { CitedPassage } from './cited-passages';

interface Wording {
  text: string;
  translation: Translation;
}

export type WordingOf = (passage: CitedPassage) => Wording | undefined;

/** The best text at hand for each passage: licensed, else the language's Bible, else the English. */
export async function loadWordings(
  db: Database,
  language: Language,
  passages: CitedPassage[],
): Promise<WordingOf> {
  const citations = [...new Set(passages.map(({ citation }) => citation))];

  const [licensed, inBible] = await Promise.all([
    findLicensedPassages(db, language, citations),
    findBiblePassages(db, language, citations),
  ]);

  const lacking = citations.filter((citation) => !inBible.has(citation));
  const inEnglish = language === 'en' ? inBible : await findBiblePassages(db, 'en', lacking);

  return ({ citation, use }) => {
    const key = citationKey(citation);
    const row = licensed.find((passage) => passage.citation === key && passage.use === use);
    if (row) {
      const translation = { name: row.translation, notice: row.copyright, readAtMass: true };
      return { text: row.text, translation };
    }

    return credited(inBible.get(citation), language) ?? credited(inEnglish.get(citation), 'en');
  };
}

export function findLicensedPassages(db: Database, language: Language, citations: string[]) {
  return db
    .selectFrom('licensedPassages')
    .selectAll()
    .where('language', '=', language)
    .where('citation', 'in', citations.map(citationKey))
    .execute();
}

function credited(text: string | undefined, language: Language): Wording | undefined {
  return text === undefined ? undefined : { text, translation: bibleCredits[language] };
}
