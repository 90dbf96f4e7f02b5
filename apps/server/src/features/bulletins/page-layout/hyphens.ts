import { firstWord, lastWord } from './wording';

/** The words that a bulletin prints whole, in lower case. */
export type Vocabulary = Set<string>;

/** These begin or end a compound far more often than they are a syllable. */
const compoundStart =
  /^(all|half|non|self|well|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|one|two|three|five)$/;
const compoundEnd = /^(based|free|old|filled|owned|related|friendly|known|up|year|week|grade)$/;
const shortestCompoundPart = 4;

const webAddress = /@|^\(?(https?:|www\.)|\w\.(com|org|net|edu|gov)\b/i;

export function vocabularyOf(lines: string[]): Vocabulary {
  const wholeWords = lines.flatMap((line, index) => {
    const words = line.toLowerCase().match(/\p{L}+(-\p{L}+)*/gu) ?? [];

    return words.slice(
      lines[index - 1]?.endsWith('-') ? 1 : 0,
      line.endsWith('-') ? -1 : undefined,
    );
  });

  return new Set(wholeWords);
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

function isTrueHyphen(end: string, start: string, vocabulary: Vocabulary): boolean {
  const before = end.slice(0, -1).split(/\P{L}/u).at(-1) ?? '';
  const [after = ''] = start.split(/\P{L}/u);
  if (before.length < 2 || after === '' || webAddress.test(end + start)) return true;

  const [head, tail] = [before.toLowerCase(), after.toLowerCase()];
  if (vocabulary.has(head + tail)) return false;
  if (vocabulary.has(`${head}-${tail}`)) return true;

  const isWord = (part: string) => part.length >= shortestCompoundPart && vocabulary.has(part);
  const joinsNames = /\p{Ll}$/u.test(before) && /^\p{Lu}/u.test(after);
  const isInLongerCompound = /-./.test(end) || /-./.test(start);

  return (
    joinsNames ||
    isInLongerCompound ||
    compoundStart.test(head) ||
    compoundEnd.test(tail) ||
    (isWord(head) && isWord(tail))
  );
}

/** A line may also break after a dash or a slash, or within a web address. */
function areOneWord(end: string, start: string): boolean {
  if (!webAddress.test(end)) return /.[–—/]$/.test(end);
  if (!/[./@_=?]$/.test(end)) return false;

  return /^[a-z\d]\S*[./_=-]\w|^(com|org|net|edu|gov)\b/.test(start) && !/^www\.|@/.test(start);
}
