import { joinVerses, type PassageVerse } from '@parish/liturgy/scripture';
import type { Language } from '@parish/liturgy/vocabulary';
import { cutVerses } from './cut-verses';
import { applyCut } from './cuts/cut';
import { joins } from './cuts/joins';
import { openings } from './cuts/openings';
import { readingParts } from './cuts/reading-parts';
import { endsSentence, withCapital, withFullStop } from './sentences';

/** A reading in whole sentences, as a lector would read it. */
export function readingText(
  citation: string,
  ranges: PassageVerse[][],
  language: Language,
): string {
  const [first = [], ...others] = cutVerses(
    ranges,
    ({ cited }) => joins[citation]?.[cited]?.[language] ?? readingParts[cited]?.[language],
  );

  let text = withCapital(joinVerses(withOpening(first, language)));
  for (const verses of others) text = readOn(text, joinVerses(verses));

  return withFullStop(text);
}

/** An opening that does not fit this edition is left out. */
function withOpening([verse, ...others]: PassageVerse[], language: Language): PassageVerse[] {
  if (!verse) return [];

  const opening = openings[verse.cited]?.[language];
  const opened = opening === undefined ? undefined : applyCut(verse.text, opening);

  return [{ ...verse, text: opened ?? verse.text }, ...others];
}

/** A gap in the citation begins a paragraph, unless a sentence runs across it. */
function readOn(before: string, after: string): string {
  // With no new speaker named, a listener hears two speeches as one.
  if (/”\.?$/.test(before) && /^“(?!‘)/.test(after)) {
    return readOn(before.replace(/”(?=\.?$)/, ''), after.slice(1));
  }

  const carriesOnSentence = !endsSentence(before) && /^\p{Ll}/u.test(after);
  const opensSpeech = /[,:]$/.test(before) && /^[“‘]/.test(after);
  if (carriesOnSentence || opensSpeech) return `${before} ${after}`;

  return `${withFullStop(before)}\n\n${withCapital(after)}`;
}
