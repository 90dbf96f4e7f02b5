import type { Language } from '@parish/liturgy/vocabulary';
import { acclamationWords } from './acclamation-words';
import { refrainWords } from './refrain-words';

export const listedWords = { response: refrainWords, acclamation: acclamationWords };

/** The part of a verse that is sung as a psalm's refrain or an acclamation, set as a sentence. */
export function sungWordsIn(
  verse: string,
  use: keyof typeof listedWords,
  citation: string,
  language: Language,
): string {
  const text = verse.replace(/\s+/g, ' ');
  const listed = listedWords[use][citation.replace('cf. ', '')]?.[language];
  const parts = listed?.split(' + ').map((words) => findPart(text, words));

  // Another edition of the Bible may lack the listed words.
  if (!parts?.every((part) => part !== undefined)) return asSentence(withoutOuterQuotes(text));

  return parts.map(asSentence).join(' ');
}

function findPart(text: string, words: string): string | undefined {
  const [first = '', last = first] = words.split(' … ');
  const start = text.indexOf(first);
  const lastStart = text.indexOf(last, start);
  if (start === -1 || lastStart === -1) return undefined;

  return text.slice(start, lastStart + last.length);
}

function withoutOuterQuotes(text: string): string {
  return text.replace(/^“([^“”]*)”\.?$/, '$1');
}

function asSentence(words: string): string {
  const sentence = words.charAt(0).toUpperCase() + words.slice(1).replace(/[,;:— ]+$/, '');

  return /[.!?]”?$/.test(sentence) ? sentence : `${sentence}.`;
}
