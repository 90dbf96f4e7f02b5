import { widthOf } from './geometry';
import { isSameSize } from './items';
import { isFull, isNearlyFull, type MeasuredLine } from './line-room';
import { chunkWhile, pairsOf, shareOf } from './lists';
import {
  contactDetail,
  endsMidSentence,
  endsSentence,
  isInCapitals,
  lastWord,
  startsEntry,
  startsListItem,
  startsMidSentence,
} from './wording';

/** What a group of evenly spaced lines is, judged by all its lines. */
type Genre = 'prose' | 'entries' | 'unknown';

const shortestProseLine = 38;
const narrowestIndent = 0.8;
const fewestVerses = 3;

/** Groups evenly spaced lines, and parts them only where the writer broke the line. */
export function splitAtTypedBreaks(lines: MeasuredLine[]): MeasuredLine[][] {
  const genre = genreOf(lines);

  return chunkWhile(lines, (above, below) => wraps(above, below, genre));
}

function genreOf(lines: MeasuredLine[]): Genre {
  const entries = lines.filter(startsLikeEntry);
  if (entries.length > 1 && entries.length >= lines.length / 3) return 'entries';

  const breaks = pairsOf(lines).filter(([above, below]) => looksAlike(above, below));
  const isProse = shareOf(breaks, ([above, below]) => readsOn(above, below)) >= 1 / 3;
  if (isProse) return 'prose';

  // Verse, an address or a list of names: no line reads on into the next.
  return breaks.length >= fewestVerses ? 'entries' : 'unknown';
}

function wraps(above: MeasuredLine, below: MeasuredLine, genre: Genre): boolean {
  if (!isSameSize(above, below) || !isNearlyFull(above, below)) return false;
  if (startsListItem(below.text) && !endsWithNumber(above, below, genre)) return false;
  if (endsMidSentence(above.text)) return true;
  if (!looksAlike(above, below)) return false;
  if (startsMidSentence(below.text)) return true;
  if (genre !== 'prose' && startsLikeEntry(below)) return false;
  if (isRunOfNames(above)) return true;
  if (genre === 'entries') return isFull(above, below) && hangsFromEntry(above, below);

  if (endsSentence(above.text)) {
    const startsAfresh = isIndented(above, below) || (below.startsBold && !above.endsBold);
    return genre === 'prose' && isFull(above, below) && !startsAfresh;
  }
  if (genre === 'prose') return isFull(above, below) || above.room < widthOf(above) / 8;

  const isLong = above.text.length >= shortestProseLine || startsListItem(above.text);
  return isLong && isFull(above, below) && !contactDetail.test(lastWord(above.text));
}

/** "… on March / 14. All are welcome" is no numbered list. */
function endsWithNumber(above: MeasuredLine, below: MeasuredLine, genre: Genre): boolean {
  const isInList =
    startsListItem(above.text) || isIndented(below, above) || /^(1\.|\D)/.test(below.text);

  return genre === 'prose' && !isInList && isFull(above, below) && !endsSentence(above.text);
}

/** A heading differs from the text beside it in size, weight or capitals. */
export function looksAlike(above: MeasuredLine, below: MeasuredLine): boolean {
  const changesWeight = (above.isBold && !below.startsBold) || (below.isBold && !above.endsBold);

  return (
    isSameSize(above, below) &&
    !changesWeight &&
    isInCapitals(above.text) === isInCapitals(below.text)
  );
}

/** Whether the words themselves show that a sentence goes on. */
export function readsOn(above: MeasuredLine, below: MeasuredLine): boolean {
  return endsMidSentence(above.text) || startsMidSentence(below.text) || isRunOfNames(above);
}

/** "Ann Lee, Tom Ruiz, Mary Cole, John" */
function isRunOfNames({ text }: MeasuredLine): boolean {
  return (text.match(/\p{L}, \p{Lu}|,$/gu) ?? []).length >= 3 && !/\d/.test(text);
}

function startsLikeEntry(line: MeasuredLine): boolean {
  return startsEntry(line.text) || (line.startsBold && !line.isBold);
}

function hangsFromEntry(above: MeasuredLine, below: MeasuredLine): boolean {
  return startsListItem(above.text)
    ? isIndented(above, below)
    : startsLikeEntry(above) &&
        above.text.length >= shortestProseLine &&
        !/[\d.]$|[ap]m$/i.test(above.text);
}

function isIndented(above: MeasuredLine, below: MeasuredLine): boolean {
  const indent = below.left - above.left;
  const isCentred = Math.abs(indent - (above.right - below.right)) < below.size / 4;

  return indent > narrowestIndent * below.size && !isCentred;
}
