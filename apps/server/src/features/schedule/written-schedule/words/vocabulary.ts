import { dayTerms } from './day-terms';
import { doubtTerms } from './doubt-terms';
import { grammarTerms } from './grammar-terms';
import type { Meaning } from './meaning';
import { languageTerms, placeTerms } from './name-terms';
import { subjectTerms } from './subject-terms';

const allTerms = [dayTerms, subjectTerms, doubtTerms, languageTerms, placeTerms, grammarTerms];

const meanings = new Map<string, Meaning>();
/** The first words of the longer terms: "holy" and "holy days of", among others. */
const beginnings = new Set<string>();

for (const [terms, meaning] of allTerms.flat()) {
  for (const term of terms.split(',')) {
    const words = term.trim().split(/[ /]/);

    meanings.set(words.join(' '), meaning);
    for (let count = 1; count < words.length; count++) {
      beginnings.add(words.slice(0, count).join(' '));
    }
  }
}

const nextWord = /[ /-]?(\d+(?:st|nd|rd|th|er|ro|do|to|o)\b|\d+|&|\p{L}+(?:'\p{L}+)?)/uy;

/** The longest known term that starts at this place in a folded line. */
export function termAt(folded: string, from: number): { meaning: Meaning; to: number } | undefined {
  let longest;
  let term = '';
  nextWord.lastIndex = from;

  do {
    const word = nextWord.exec(folded)?.[1];
    if (word === undefined) break;

    term = `${term} ${word.replace("'", '').replace('&', 'and')}`.trimStart();
    const meaning = meanings.get(term);
    if (meaning) longest = { meaning, to: nextWord.lastIndex };
  } while (beginnings.has(term));

  return longest;
}
