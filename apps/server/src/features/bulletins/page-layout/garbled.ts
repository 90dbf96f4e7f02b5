import { contactDetail } from './wording';

/** Control characters, private-use characters and the mark for an unknown one. */
const unreadable = /[\p{Cc}\p{Co}\p{Cn}\p{Cs}\ufffd]/gu;

/** One or two odd words may be names or abbreviations. */
const fewestNonsenseWords = 3;

/** About two letters in five are vowels in real text. */
const leastVowelShare = 0.2;
const fewestLettersToJudge = 25;

export function withoutUnreadable(text: string): string {
  return text.replaceAll(unreadable, '').trim();
}

/** A font with a wrong table of characters gives signs, or letters that spell nothing. */
export function isGarbled(lines: string[]): boolean {
  return lines.some(hasSpoiledWord) || lines.flatMap(nonsenseIn).length >= fewestNonsenseWords;
}

/** One unknown character by itself is an icon or a bullet, and no loss. */
function hasSpoiledWord(line: string): boolean {
  const marked = line.replaceAll(unreadable, '\ufffd');

  return /\ufffd\p{Ll}|[\p{L}\d]\ufffd+[\p{L}\d]|(\ufffd ?){4}/u.test(marked);
}

function nonsenseIn(line: string): string[] {
  const words = line.split(' ').filter((word) => !contactDetail.test(word));
  const long = words.filter((word) => /^([a-z]{5,}|[A-Z]{6,})$/.test(word));
  if (lacksVowels(long.join(''))) return long;

  const nonsense = words.filter(isNonsense);
  return nonsense.join('').length > line.length / 4 ? nonsense : [];
}

function lacksVowels(letters: string): boolean {
  const vowels = letters.match(/[aeiouy]/gi) ?? [];

  return letters.length >= fewestLettersToJudge && vowels.length < leastVowelShare * letters.length;
}

function isNonsense(word: string): boolean {
  const hasNoVowels = /[b-df-hj-np-tv-xz]{6}|^[b-df-hj-np-tv-xz]{5}$/i.test(word);
  const hasSignsWithin = /\p{L}[\\^`{}[\]<>=#$%¤¦¨¬¯±¶¸]+\p{L}/u.test(word);
  const isAllAccents = /[\u00c0-\u024f]{5}/.test(word);

  return hasNoVowels || hasSignsWithin || isAllAccents;
}
