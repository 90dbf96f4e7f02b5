import { plainWords } from '../plain-words';
import { occasionDetails, type Occasion } from './occasions';
import { withoutMarks } from './responses';
import { findInBook, traditionalWording } from './traditional-prayers';

interface Searchable {
  id: string;
  title: string;
  text: string;
  occasions: Occasion[];
  /** For an entry that is not in the prayer book, which has these for its own prayers. */
  otherNames?: string[];
}

// "The prayer to Saint Michael" and "Saint Michael prayer" ask for the same thing.
const wordsForPrayer = ['pray', 'prayer', 'prayers', 'oracion', 'oraciones'];
const smallWords = {
  en: ['a', 'an', 'and', 'at', 'for', 'in', 'my', 'o', 'of', 'oh', 'the', 'to'],
  es: ['al', 'de', 'del', 'el', 'en', 'la', 'las', 'los', 'mi', 'para', 'por', 'un', 'una', 'y'],
};
// "How to say the Rosary" asks for the Rosary, and "for a friend who is sick" for the sick.
const askingWords = {
  en: ['how', 'do', 'say', 'when', 'i', 'am', 'im', 'who', 'is', 'has', 'someone', 'friend'],
  es: ['como', 'se', 'reza', 'rezar', 'cuando', 'mis', 'alguien', 'que', 'amigo', 'amiga'],
};
const ignoredWords = new Set(
  [wordsForPrayer, smallWords.en, smallWords.es, askingWords.en, askingWords.es].flat(),
);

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

/** A prayer with all that it is found by, as plain words. */
interface Entry<Prayer> {
  prayer: Prayer;
  title: string;
  names: string[][];
  occasionWords: string[];
  sourceWords: string[];
  /** Each starts with a space, so that a phrase is matched only from the start of a word. */
  texts: string[];
}

/** This reads every text, which is too slow to repeat for each letter that is typed. */
export function indexPrayers<Prayer extends Searchable>(prayers: Prayer[]): Entry<Prayer>[] {
  return prayers.map((prayer) => {
    const latin = traditionalWording(prayer.id, 'la')?.text ?? '';

    return {
      prayer,
      title: wordsOf(prayer.title).join(' '),
      names: namesOf(prayer).map(keyWordsOf),
      occasionWords: [...occasionWordsOf(prayer), ...(latin ? ['latin'] : [])],
      sourceWords: sourceWordsOf(prayer),
      texts: [prayer.text, latin].map((text) => ` ${wordsOf(withoutMarks(text)).join(' ')}`),
    };
  });
}

/** Best first. Prayers that match equally well keep their order. */
export function searchPrayers<Prayer>(index: Entry<Prayer>[], typed: string): Prayer[] {
  const phrase = wordsOf(typed).join(' ');
  const words = keyWordsOf(typed).filter((word) => !isUnfinishedWordForPrayer(word, phrase));

  return index
    .map((entry) => ({ prayer: entry.prayer, rank: rankOf(entry, words, phrase) }))
    .filter(({ rank }) => rank !== -1)
    .sort((a, b) => a.rank - b.rank)
    .map(({ prayer }) => prayer);
}

/** The place of the best way in which the prayer matches, or -1. */
function rankOf(entry: Entry<unknown>, words: string[], phrase: string): number {
  const { title, names, occasionWords, sourceWords, texts } = entry;

  // Without its spaces, "Padre nuestro" is also found as "padrenuestro".
  const runTogether = words.join('');
  const isNamed = names.some((name) => name.join('') === runTogether);
  const hasEveryWord = (known: string[]) =>
    words.every((word) => known.some((each) => each.startsWith(word)));

  return [
    isNamed && title.includes(phrase),
    isNamed,
    names.some((name) => name.join('').startsWith(runTogether)),
    names.some(hasEveryWord),
    texts.some((text) => text.startsWith(` ${phrase}`)),
    hasEveryWord([...names.flat(), ...occasionWords]),
    words.every((word) => sourceWords.includes(word)),
    texts.some((text) => text.includes(` ${phrase}`)),
  ].indexOf(true);
}

/** "Our Father (The Lord’s Prayer)" is also known by each of its halves. */
function namesOf({ id, title, otherNames = [] }: Searchable): string[] {
  const inBook = findInBook(id);
  const titles = [title, inBook?.en.title, inBook?.es.title, inBook?.la?.title];

  return [
    ...titles.flatMap((each) => (each ? [each, ...each.split('(')] : [])),
    ...(inBook?.otherNames ?? otherNames),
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

/** Without a final s, "Michael's" is "Michael" and "novenas" is "novena". */
function keyWordsOf(text: string): string[] {
  return wordsOf(text)
    .filter((word) => word !== '' && !ignoredWords.has(word))
    .map((word) => word.replace(/(...)s$/, '$1'));
}
