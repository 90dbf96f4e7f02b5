import { readFileSync } from 'node:fs';
import wordListPath from 'word-list';

/** Takes words in lower case. The list is read anew for each call, so ask for many at once. */
export function englishWordsAmong(candidates: string[]): Set<string> {
  const wanted = new Set(candidates.filter((word) => /^[a-z]+$/.test(word)));
  if (wanted.size === 0) return wanted;

  const anyWanted = new RegExp(`^(?:${[...wanted].join('|')})$`, 'gm');
  return new Set(readFileSync(wordListPath, 'utf8').match(anyWanted));
}
