import { plainWords } from './alphabet';
import { occasionDetails, type Occasion } from './occasions';
import { withoutMarks } from './responses';
import { findInBook, traditionalWording } from './traditional-prayers';

interface Searchable {
  id: string;
  title: string;
  text: string;
  occasions: Occasion[];
}

// "The prayer to Saint Michael" and "Saint Michael prayer" ask for the same thing.
const wordsForPrayer = ['pray', 'prayer', 'prayers', 'oracion', 'oraciones'];
const smallWords = {
  en: ['a', 'an', 'and', 'at', 'for', 'in', 'my', 'o', 'of', 'oh', 'the', 'to'],
  es: ['al', 'de', 'del', 'el', 'en', 'la', 'las', 'los', 'mi', 'para', 'por', 'un', 'una', 'y'],
};
const ignoredWords = new Set([...wordsForPrayer, ...smallWords.en, ...smallWords.es]);

// The prayers say "Thee" and "Thy" where many people remember "you" and "your".
const sameWords = new Map([
  ['st', 'saint'],
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['thee', 'you'],
  ['thou', 'you'],
  ['thy', 'your'],
  ['thine', 'your'],
]);

/** Best first. Prayers that match equally well keep their order. */
export function searchPrayers<Prayer extends Searchable>(
  prayers: Prayer[],
  typed: string,
): Prayer[] {
  const phrase = wordsOf(typed).join(' ');
  const words = keyWordsOf(typed).filter((word) => !isUnfinishedWordForPrayer(word, phrase));
  if (words.length === 0) return prayers;

  return prayers
    .map((prayer) => ({ prayer, rank: rankOf(prayer, words, phrase) }))
    .filter(({ rank }) => rank !== -1)
    .sort((a, b) => a.rank - b.rank)
    .map(({ prayer }) => prayer);
}

/** The place of the best way in which the prayer matches, or -1. */
function rankOf(prayer: Searchable, words: string[], phrase: string): number {
  const names = namesOf(prayer).map(keyWordsOf);
  const sourceWords = sourceWordsOf(prayer);
  const latin = traditionalWording(prayer.id, 'la')?.text ?? '';
  const texts = [prayer.text, latin].map((text) => ` ${wordsOf(withoutMarks(text)).join(' ')}`);

  // Without its spaces, "Padre nuestro" is also found as "padrenuestro".
  const runTogether = words.join('');
  const hasEveryWord = (known: string[]) =>
    words.every((word) => known.some((each) => each.startsWith(word)));

  return [
    names.some((name) => name.join('') === runTogether),
    names.some((name) => name.join('').startsWith(runTogether)),
    names.some(hasEveryWord),
    texts.some((text) => text.startsWith(` ${phrase}`)),
    hasEveryWord([...names.flat(), ...occasionWordsOf(prayer)]),
    words.every((word) => sourceWords.includes(word)),
    texts.some((text) => text.includes(` ${phrase}`)),
  ].indexOf(true);
}

/** "Our Father (The Lord’s Prayer)" is also known by each of its halves. */
function namesOf({ id, title }: Searchable): string[] {
  const inBook = findInBook(id);
  const titles = [title, inBook?.en.title, inBook?.es.title, inBook?.la?.title];

  return [
    ...titles.flatMap((each) => (each ? [each, ...each.split('(')] : [])),
    ...(inBook?.otherNames ?? []),
  ];
}

function occasionWordsOf({ occasions }: Searchable): string[] {
  return occasions.flatMap((occasion) => {
    const { name, otherWords } = occasionDetails[occasion];

    return keyWordsOf(`${name.en} ${name.es} ${otherWords}`);
  });
}

function sourceWordsOf({ id }: Searchable): string[] {
  const inBook = findInBook(id);

  return [inBook?.en.source, inBook?.es.source].flatMap((source) => keyWordsOf(source ?? ''));
}

/** So that the results for "Saint Michael" stay while "prayer" is typed after it. */
function isUnfinishedWordForPrayer(word: string, phrase: string): boolean {
  return phrase.endsWith(` ${word}`) && wordsForPrayer.some((each) => each.startsWith(word));
}

function wordsOf(text: string): string[] {
  return plainWords(text)
    .split(' ')
    .map((word) => sameWords.get(word) ?? word);
}

function keyWordsOf(text: string): string[] {
  return wordsOf(text).filter((word) => word !== '' && !ignoredWords.has(word));
}
