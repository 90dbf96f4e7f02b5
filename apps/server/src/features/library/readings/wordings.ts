import type { Translation } from '@parish/contract';
import { citationKey } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Database } from '../../../db/database';
import { findBiblePassages } from '../bible/find-bible-passages';
import type { PassageAtMass } from './cited-passages';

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

export type WordingOf = (passage: PassageAtMass) => Wording | undefined;

/** The best text at hand for each passage: licensed, else the language's Bible, else the English. */
export async function loadWordings(
  db: Database,
  language: Language,
  passages: PassageAtMass[],
): Promise<WordingOf> {
  const citations = [...new Set(passages.map(({ citation }) => citation))];

  const [licensed, inBible] = await Promise.all([
    findLicensedPassages(db, language, citations),
    findBiblePassages(db, language, passages),
  ]);

  const lacking = passages.filter((passage) => inBible(passage) === undefined);
  const inEnglish = language === 'en' ? inBible : await findBiblePassages(db, 'en', lacking);

  return (passage) => {
    const key = citationKey(passage.citation);
    const row = licensed.find(({ citation, use }) => citation === key && use === passage.use);
    if (row) {
      const translation = { name: row.translation, notice: row.copyright, readAtMass: true };
      return { text: row.text, translation };
    }

    return fromBible(inBible(passage), language) ?? fromBible(inEnglish(passage), 'en');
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

function fromBible(text: string | undefined, language: Language): Wording | undefined {
  return text === undefined ? undefined : { text, translation: bibleCredits[language] };
}
