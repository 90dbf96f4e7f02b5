import { partsKept, type Cut } from './cuts/cut';
import { withCapital, withFullStop } from './sentences';

/** The part of a verse that is sung as a psalm's refrain or an acclamation, set as a sentence. */
export function sungWordsIn(verse: string, cut: Cut | undefined): string {
  const text = verse.replace(/\s+/g, ' ');
  const parts = cut === undefined ? undefined : partsKept(text, cut);

  return (parts ?? [withoutOuterQuotes(text)]).map(asSentence).join(' ');
}

/** A verse may be all of a speech, or only its start or end. */
export function withoutOuterQuotes(text: string): string {
  return text.replace(/^“([^“”]*)$|^“?([^“”]*)”\.?$/, '$1$2');
}

export function asSentence(words: string): string {
  return withFullStop(withCapital(words));
}
