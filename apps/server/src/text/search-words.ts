// Stored names and typed queries are normalized by the same rules, so that they match. A change to
// these rules needs a migration that rewrites the stored columns and keys, so rules for the typed
// side alone belong in features/parishes/search.
import type { Parish } from '@parish/contract';
import { stateNames } from './states';

const abbreviations = new Map([
  ['st', 'saint'],
  ['ste', 'saint'],
  ['sainte', 'saint'],
  ['sts', 'saint'],
  ['ss', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['ntra', 'nuestra'],
  ['sra', 'senora'],
]);

/** People add these to a parish's name, or leave them out, as they please. */
export const fillers = [
  'the',
  'of',
  'and',
  'in',
  'near',
  'roman',
  'catholic',
  'church',
  'parish',
  'iglesia',
  'parroquia',
];

// PostgreSQL refuses to count the edits between very long words.
const longestWord = 50;

/** "St. Mary's, Cañon City" gives st, mary, canon, city. */
export function plainWords(text: string): string[] {
  const plain = text
    .replace(/['‘’ʼʻ`´](s\b)?/gi, '')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();

  const words = plain.match(/[\p{Letter}\d]+/gu) ?? [];
  return words.map((word) => withoutFinalS(word.slice(0, longestWord)));
}

/** "Marys" becomes "mary". "James" loses its s too, but in both stored and typed text. */
function withoutFinalS(word: string): string {
  return word.length > 3 && /[^s]s$/.test(word) ? word.slice(0, -1) : word;
}

export function spelledOut(word: string): string {
  return abbreviations.get(word) ?? word;
}

export function phraseOf(words: string[]): string {
  return words.map(spelledOut).join(' ');
}

/** A town's name without its spaces, since La Crosse is also written LaCrosse. */
export function townKeyOf(name: string): string {
  return plainWords(name).map(spelledOut).join('');
}

/** Keeps a final "in", which is Indiana, and keeps everything when there are only fillers. */
export function withoutFillers(words: string[]): string[] {
  const kept = words.filter(
    (word, index) => !fillers.includes(word) || (word === 'in' && index === words.length - 1),
  );
  return kept.length > 0 ? kept : words;
}

/** To be written whenever the name, city or state of a parish or a church is. */
export function searchColumnsOf({ name, city, region }: Pick<Parish, 'name' | 'city' | 'region'>) {
  return {
    searchName: phraseOf(withoutFillers(plainWords(name))),
    searchPlace: searchPlaceOf({ city, region }),
  };
}

export function searchPlaceOf({ city, region }: Pick<Parish, 'city' | 'region'>): string {
  const state = plainWords(`${region} ${stateNames[region] ?? ''}`).join(' ');

  return `${phraseOf(plainWords(city))} ${state}`;
}
