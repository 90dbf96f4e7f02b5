import { englishWordsAmong } from './english-words';
import { pairsOf } from './lists';
import { firstWord, lastWord } from './wording';

/** In lower case. */
export interface Vocabulary {
  /** The words that the bulletin prints whole. */
  printed: Set<string>;
  /** Those of its broken words, and of their halves, that are English words. */
  english: Set<string>;
}

/** These begin or end a compound far more often than they are a syllable of a name. */
const compoundStart = /^(all|non|one|two|six|ten|mid|day|low)$/;
const compoundEnd = /^(old|up|off|out|day|law)$/;

/** Shorter halves of a name or a Spanish word are often English words by chance. */
const shortestHalf = 4;
const shortestHalfAfterName = 6;

const webAddress = /@|^\(?(https?:|www\.)|\w\.(com|org|net|edu|gov)\b/i;

export function vocabularyOf(lines: string[]): Vocabulary {
  const printed = lines.flatMap((line, index) => {
    const words = line.toLowerCase().match(/\p{L}+(-\p{L}+)*/gu) ?? [];
    const startsBroken = lines[index - 1]?.endsWith('-');

    return words.slice(startsBroken ? 1 : 0, line.endsWith('-') ? -1 : undefined);
  });

  const halves = pairsOf(lines)
    .filter(([line]) => line.endsWith('-'))
    .map(([line, next]) => halvesOf(line.toLowerCase(), next.toLowerCase()));
  const english = englishWordsAmong(halves.flatMap(([head, tail]) => [head, tail, head + tail]));

  return { printed: new Set(printed), english };
}

/** Joins the lines of a paragraph, and mends the words and addresses that were broken between them. */
export function joinLines(lines: string[], vocabulary: Vocabulary): string {
  const parts = lines.map((line, index) => {
    const next = lines[index + 1];
    if (next === undefined) return line;

    const [end, start] = [lastWord(line), firstWord(next)];

    // "first- and second-graders"
    if (/^(and|or) \S+-\S/.test(next)) return `${line} `;
    if (/.-$/.test(end)) return isTrueHyphen(end, start, vocabulary) ? line : line.slice(0, -1);

    return areOneWord(end, start) ? line : `${line} `;
  });

  return parts.join('');
}

/** The letters on each side of a hyphen that ends a line. */
function halvesOf(end: string, start: string): [string, string] {
  return [end.slice(0, -1).split(/\P{L}/u).at(-1) ?? '', start.split(/\P{L}/u)[0] ?? ''];
}

function isTrueHyphen(end: string, start: string, { printed, english }: Vocabulary): boolean {
  const [head, tail] = halvesOf(end.toLowerCase(), start.toLowerCase());
  if (head.length < 2 || tail === '' || webAddress.test(end + start)) return true;

  if (printed.has(`${head}-${tail}`)) return true;
  if (printed.has(head + tail) || /^Ma?c-$/.test(end)) return false;

  const joinsNames = /\p{Ll}-$/u.test(end) && /^\p{Lu}/u.test(start);
  if (joinsNames) return true;

  const isInLongerCompound = /-./.test(end) || /-./.test(start);
  const areWords = english.has(head) && english.has(tail);
  if (isInLongerCompound && areWords) return true;
  if (english.has(head + tail)) return false;

  const shortestTail = /^\p{Lu}/u.test(end) ? shortestHalfAfterName : shortestHalf;
  const areLong = head.length >= shortestHalf && tail.length >= shortestTail;
  if (areLong && [head, tail].every((half) => english.has(half) || printed.has(half))) return true;

  return english.has(tail) && (compoundStart.test(head) || (areWords && compoundEnd.test(tail)));
}

/** A line may also break after a dash or a slash, or within a web address. */
function areOneWord(end: string, start: string): boolean {
  if (!webAddress.test(end)) return /.[–—/]$/.test(end);
  if (!/[./@_=?]$/.test(end)) return false;
  if (/(@|\/\/|www\.)$/.test(end)) return true;

  return /^[a-z\d]\S*[./_=-]\w|^(com|org|net|edu|gov)\b/.test(start) && !/^www\.|@/.test(start);
}
