export type PrayerLine =
  | { kind: 'plain'; words: string }
  | { kind: 'versicle' | 'response'; mark: string; words: string }
  | { kind: 'invocation'; words: string; response: string };

// Only after punctuation, so that a middle initial starts no response.
const invocationAndResponse = /^(.*[,.;:!?]) R\. (.+)$/;

/** "V." and "R." open a versicle and its response. In a litany, "R." follows the invocation. */
export function readPrayerLine(line: string): PrayerLine {
  if (line.startsWith('V. ')) return { kind: 'versicle', mark: 'V.', words: line.slice(3) };
  if (line.startsWith('R. ')) return { kind: 'response', mark: 'R.', words: line.slice(3) };

  const [, words, response] = invocationAndResponse.exec(line) ?? [];

  return words && response
    ? { kind: 'invocation', words, response }
    : { kind: 'plain', words: line };
}

/** Only the words that are said. */
export function withoutMarks(text: string): string {
  return text
    .split('\n')
    .map(readPrayerLine)
    .map((line) => (line.kind === 'invocation' ? `${line.words} ${line.response}` : line.words))
    .join('\n');
}
