import { readFileSync } from 'node:fs';
import wordListPath from 'word-list';

/** Takes words in lower case. The list is read anew for each call, so ask for many at once. */
export function englishWordsAmong(candidates: string[]): Set<string> {
  const wanted = new Set(candidates);
  if (wanted.size === 0) return wanted;

  const words = readFileSync(wordListPath, 'utf8').split('\n');
  return new Set(words.filter((word) => wanted.has(word)));
}
