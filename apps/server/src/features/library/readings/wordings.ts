import type { Translation } from '@parish/contract';
import { citationKey } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Database } from '../../../db/database';
import { findBiblePassages } from '../bible/find-bible-passages';
import { sungWordsIn } from '../bible/sung-words';
import type { CitedPassage } from './cited-passages';

/** eBible.org gives its Bibles away, and asks only that an altered text not carry their names. */
const bibleCredits: Record<Language, Translation> = {
  en: {
    name: 'Public-domain Bible',
    notice: 'Adapted from a public-domain translation by eBible.org.',
    readAtMass: false,
  },
  es: {
    name: 'Biblia de dominio público',
    notice: 'Adaptada de una traducción de dominio público de eBible.org.',
    readAtMass: false,
  },
};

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
  const bibleCitations = citations.map(citationInBible);

  const [licensed, inBible] = await Promise.all([
    findLicensedPassages(db, language, citations),
    findBiblePassages(db, language, bibleCitations),
  ]);

  const lacking = bibleCitations.filter((citation) => !inBible.has(citation));
  const inEnglish = language === 'en' ? inBible : await findBiblePassages(db, 'en', lacking);

  return (passage) => {
    const key = citationKey(passage.citation);
    const row = licensed.find(({ citation, use }) => citation === key && use === passage.use);
    if (row) {
      const translation = { name: row.translation, notice: row.copyright, readAtMass: true };
      return { text: row.text, translation };
    }

    return fromBible(passage, inBible, language) ?? fromBible(passage, inEnglish, 'en');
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

/** The lectionary cites the acclamation "This is my beloved Son" by its number in the Vulgate. */
function citationInBible(citation: string): string {
  return citation === 'Mk 9:6' ? 'Mk 9:7' : citation;
}

function fromBible(
  passage: CitedPassage,
  texts: Map<string, string>,
  language: Language,
): Wording | undefined {
  const citation = citationInBible(passage.citation);
  const verses = texts.get(citation);
  if (verses === undefined) return undefined;

  return {
    text: passage.use === 'reading' ? verses : sungWordsIn(verses, passage.use, citation, language),
    translation: bibleCredits[language],
  };
}
