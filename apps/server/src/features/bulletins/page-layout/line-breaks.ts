import { widthOf } from './geometry';
import { isSameSize } from './items';
import { isFull, isNearlyFull, type MeasuredLine } from './line-room';
import { chunkWhile, pairsOf, shareOf } from './lists';
import {
  contactDetail,
  endsMidSentence,
  endsSentence,
  firstWord,
  isInCapitals,
  lastWord,
  startsEntry,
  startsListItem,
  startsMidSentence,
  startsWithDay,
  startsWithTime,
} from './wording';

/** What a group of evenly spaced lines is, judged by all its lines. */
type Genre = 'prose' | 'entries' | 'unknown';

const shortestOpenPhrase = 24;
const narrowestIndent = 0.8;
const fewestListLines = 3;

/** Prose may fall short of its margin by this share of a line, whatever word comes next. */
const raggedShare = 1 / 8;

/** Takes evenly spaced lines, and parts them only where the writer broke the line. */
export function splitAtTypedBreaks(lines: MeasuredLine[]): MeasuredLine[][] {
  const genre = genreOf(lines);

  const paragraphs = chunkWhile(lines, (above, below) => {
    if (genre === 'prose' && above !== lines[0] && isEmphasisWithin(above, below)) return true;

    return wraps(above, below, above.isListed ? 'entries' : genre);
  });
  return chunkWhile(paragraphs, areOneMass).map((parts) => parts.flat());
}

/** "8:00 AM † Ann Lee / — from her family" is one entry, wherever its line was broken. */
function areOneMass([entry]: MeasuredLine[], [next]: MeasuredLine[]): boolean {
  if (!entry || !next || !startsWithTime(entry.text) || next.isBold) return false;
  if (startsWithTime(next.text) || startsWithDay(next.text)) return false;

  return isIndented(entry, next) || /^[-–—†+\p{Ll}]/u.test(next.text);
}

/** Bullets that are drawn as shapes leave no text, only indented lines after a colon. */
export function markListed(lines: MeasuredLine[]): void {
  for (const [above, below] of pairsOf(lines)) {
    const opensList = above.text.endsWith(':') && isIndented(above, below);

    below.isListed = opensList || (above.isListed && Math.abs(below.left - above.left) < 1);
  }
}

function genreOf(lines: MeasuredLine[]): Genre {
  const entries = lines.filter((line, index) => {
    const above = lines[index - 1];

    return startsLikeEntry(line) && !(above && readsOn(above, line));
  });
  const boldEntries = lines.filter((line) => line.startsBold && startsEntry(line.text));
  if (entries.length > 1 && entries.length >= lines.length / 3) return 'entries';
  if (boldEntries.length >= fewestListLines) return 'entries';

  const breaks = pairsOf(lines).filter(([above, below]) => looksAlike(above, below));
  const isProse = shareOf(breaks, ([above, below]) => readsOn(above, below)) >= 1 / 3;
  if (isProse) return 'prose';

  // Verse, an address or a list of names: no line reads on into the next.
  return breaks.length >= fewestListLines ? 'entries' : 'unknown';
}

/** Whether a line broke only for want of room. The strongest evidence comes first. */
function wraps(above: MeasuredLine, below: MeasuredLine, genre: Genre): boolean {
  if (!isSameSize(above, below) || !isNearlyFull(above, below)) return false;
  if (startsNewItem(above, below, genre)) return false;
  if (endsMidSentence(above.text)) return true;
  if (!looksAlike(above, below)) return false;

  return startsMidSentence(below.text) || wrapsBeforeCapital(above, below, genre);
}

function startsNewItem(above: MeasuredLine, below: MeasuredLine, genre: Genre): boolean {
  if (startsListItem(below.text)) return !endsWithNumber(above, below, genre);

  return genre === 'entries' && startsEntry(below.text) && !breaksWithinEntry(above, below);
}

/** A capital or a digit may begin a new line, or be a name or a date within a sentence. */
function wrapsBeforeCapital(above: MeasuredLine, below: MeasuredLine, genre: Genre): boolean {
  if (genre !== 'prose' && startsLikeEntry(below)) return false;
  if (isRunOfNames(above)) return true;

  const isOpen = !endsSentence(above.text);
  if (genre === 'prose' && isOpen && above.room < raggedShare * widthOf(above)) return true;
  if (!isFull(above, below)) return false;

  if (genre === 'entries') return hangsFromEntry(above, below);
  if (isOpen) return genre === 'prose' || isOpenPhrase(above) || startsListItem(above.text);

  const startsAfresh = isIndented(above, below) || (below.startsBold && !above.endsBold);
  const opensList = above.text.endsWith(':') && !contactDetail.test(firstWord(below.text));
  return !startsAfresh && !opensList;
}

/** A bold phrase within a sentence may fill a whole line, and is then no heading. */
function isEmphasisWithin(above: MeasuredLine, below: MeasuredLine): boolean {
  const mayBeHeading = !isSameSize(above, below) || isInCapitals(above.text);

  return (
    !mayBeHeading &&
    isFull(above, below) &&
    startsMidSentence(below.text) &&
    !startsListItem(below.text)
  );
}

/** "Rosary on Monday at / 7:00 PM" */
function breaksWithinEntry(above: MeasuredLine, below: MeasuredLine): boolean {
  return above.endsBold === below.startsBold && /( (at|on|from|las?|el)|\S-)$/.test(above.text);
}

/** Running words that stop short, unlike a name, an address or a line that ends with a time. */
function isOpenPhrase({ text }: MeasuredLine): boolean {
  const isClosed = /([\d.)]|\d ?[ap]m)$/i.test(text) || contactDetail.test(lastWord(text));

  return text.length >= shortestOpenPhrase && / \p{Ll}.* \p{Ll}/u.test(text) && !isClosed;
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
  if (startsListItem(above.text)) return isIndented(above, below);

  return startsLikeEntry(above) && isOpenPhrase(above);
}

function isIndented(above: MeasuredLine, below: MeasuredLine): boolean {
  const indent = below.left - above.left;
  const isCentred = Math.abs(indent - (above.right - below.right)) < below.size / 4;

  return indent > narrowestIndent * below.size && !isCentred;
}
