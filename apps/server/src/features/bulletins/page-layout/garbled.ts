import { contactDetail } from './wording';

/** Control characters, private-use characters and the mark for an unknown one. */
const unreadable = /[\p{Cc}\p{Co}\p{Cn}\p{Cs}\ufffd]/gu;

/** One or two odd words may be names or abbreviations. */
const fewestNonsenseWords = 3;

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
  const nonsense = line.split(' ').filter((word) => isNonsense(word) && !contactDetail.test(word));

  return nonsense.join('').length > line.length / 4 ? nonsense : [];
}

function isNonsense(word: string): boolean {
  const hasNoVowels = /[b-df-hj-np-tv-xz]{6}|^[b-df-hj-np-tv-xz]{5}$/i.test(word);
  const hasSignsWithin = /\p{L}[\\^`{}[\]<>=#$%¤¦¨¬¯±¶¸]+\p{L}/u.test(word);
  const isAllAccents = /[\u00c0-\u024f]{5}/.test(word);

  return hasNoVowels || hasSignsWithin || isAllAccents;
}
