import { guessCategory, plainTitle } from '@parish/contract';
import { namesByCode } from '../../written-schedule/words/name-terms';

// Short abbreviations are left out, since in a title they may be anything.
const languages = Object.entries(namesByCode).map(([code, names]) => {
  const inFull = names.split(', ').filter((name) => name.length > 3);

  return { code, sign: new RegExp(`\\b(${inFull.join('|')})\\b(?! american)`) };
});

const whomItIsFor = /\b(for|por|with|con|followed by)\b.*/;

/** The one language that a title gives its worship. A Mass that is called a Misa is in Spanish. */
export function guessLanguage(title: string): string | null {
  const plain = plainTitle(title).replace(whomItIsFor, '');
  if (guessCategory(title) === 'event' || /\bbilingu/.test(plain)) return null;

  const [named, another] = languages.filter(({ sign }) => sign.test(plain));
  if (another) return null;

  return named?.code ?? (/\bmisas?\b/.test(plain) ? 'es' : null);
}
