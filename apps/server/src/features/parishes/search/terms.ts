// Words in PostgreSQL's text search language. Plain words hold none of its operators.
// A stored word's weight says where it is from: A the name, B the address, C the name's initials.
import { sql } from 'kysely';
import { plainWords, spelledOut } from '../../../text/search-words';
import { isNameWord, spellingsOf } from './name-words';
import { cityNicknamed } from './nicknames';

/** The word in a church's name, however it is spelled. */
export function nameTerm(word: string): string {
  const full = spelledOut(word);

  return anyOf([...spellingsOf(full).map((spelling) => `${spelling}:A`), ...asInitials(full)]);
}

/** The word in a name or an address. As typed too, since "Mt" may be Montana. */
export function wholeTerm(word: string): string {
  return anyOf([nameTerm(word), `${spelledOut(word)}:B`, `${word}:B`, ...asNickname(word)]);
}

/** A term for each word, which may also be only the beginning of one. */
export function beginningTerms(words: string[]): string[] {
  return words.map((word, index) => {
    // "St" is Saint, except at the very end, where it may yet become Stephen or Stockton.
    const isWhole = index < words.length - 1 && isNameWord(spelledOut(word));

    return isWhole ? wholeTerm(word) : anyOf([wholeTerm(word), `${word}:*AB`]);
  });
}

/** Stored initials leave out "of" and "the" but keep "de". People also write OLOL, CTK and SVP. */
function asInitials(word: string): string[] {
  if (!/^[a-z]{3,6}$/.test(word) || isNameWord(word)) return [];

  const withoutOf = word.replace(/^olot?(?=.)/, 'ol');
  const withoutThe = word.replace(/^([^aeiou]+)t(?=[^aiou]$)/, '$1');
  const withDe = word.replace(/^(s.)(?=.$)/, '$1d');

  return [word, withoutOf, withoutThe, withDe].map((initials) => `${initials}:*C`);
}

function asNickname(word: string): string[] {
  const city = cityNicknamed(word);
  if (!city) return [];

  const { name, region, zips = [] } = city;
  const address = plainWords(`${name} ${region}`).map((each) => `${spelledOut(each)}:B`);

  return [address.join(' <-> '), ...zips.map((zip) => `${zip}:*B`)];
}

export function anyOf(terms: string[]): string {
  return [...new Set(terms)].join(' | ');
}

/** True where there are no terms. The cast lets that stand in an `order by` too. */
export function matchesAll(terms: string[]) {
  if (terms.length === 0) return sql<boolean>`true::boolean`;

  return matches([...new Set(terms)].map((term) => `(${term})`).join(' & '));
}

export function matches(query: string) {
  return sql<boolean>`search_words @@ ${query}::tsquery`;
}
