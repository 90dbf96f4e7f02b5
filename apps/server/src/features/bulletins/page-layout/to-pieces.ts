import { type Line, type Piece, plainLine } from '../pieces/pieces';
import { joinLines, type Vocabulary } from './hyphens';
import { type Frame, lengthOf, standsOut, usualSize } from './items';
import { looksAlike, splitAtTypedBreaks } from './line-breaks';
import { isFull, type MeasuredLine } from './line-room';
import { chunkWhile, pairsOf } from './lists';
import { noticeDetails } from './notices';
import { toPassages } from './passages';
import { endsSentence, isInCapitals, startsEntry, startsListItem, startsWithTime } from './wording';

/** What is known of the whole bulletin. */
export interface Usage {
  vocabulary: Vocabulary;
  bodySize: number;
}

type Paragraph = MeasuredLine[];

const headingScale = 1.2;
const displayScale = 1.5;
const mostHeadingLines = 3;
const mostHeadingsInARow = 2;

/** After more characters than this, a typed break starts a paragraph and not just a line. */
const longestEntry = 140;

/** Takes frames in reading order. */
export function toPieces(frames: Frame[], usage: Usage): Piece[] {
  const passages = toPassages(frames).map(({ lines, figures }) => ({
    byLook: paragraphsByLook(lines, usage),
    figures,
  }));
  const paragraphs = passages.flatMap(({ byLook }) => byLook.flat());
  const details = noticeDetails(paragraphs, usage.bodySize);

  return passages.flatMap(({ byLook, figures }) => [
    ...readPassage(byLook, details, usage),
    ...figures.flatMap(({ pieces }) => pieces),
  ]);
}

function paragraphsByLook(lines: MeasuredLine[], usage: Usage): Paragraph[][] {
  return chunkWhile(splitAtTypedBreaks(lines), haveOneLook).map((alike) =>
    isOneHeading(alike.flat(), usage) ? [alike.flat()] : alike,
  );
}

function readPassage(byLook: Paragraph[][], details: Set<Paragraph>, usage: Usage): Line[] {
  const paragraphs = byLook.flat();

  const listed = byLook.filter((_, index) => !mayBeHeadings(byLook, index, usage)).flat();
  const plain = new Set([...listed, ...boldNames(paragraphs)]);

  return paragraphs.map((paragraph, index) => {
    const above = paragraphs[index - 1];
    const followsLineBreak =
      above !== undefined && Math.max(lengthOf(above), lengthOf(paragraph)) <= longestEntry;
    const isNoHeading = plain.has(paragraph) || details.has(paragraph);

    return { ...toLine(paragraph, usage), followsLineBreak, isNoHeading };
  });
}

/** Among close-set lines, headings are few in a row, and stand out from their neighbours. */
function mayBeHeadings(byLook: Paragraph[][], index: number, { bodySize }: Usage): boolean {
  const alike = byLook[index] ?? [];
  const [line] = alike.flat();
  if (!line || line.size >= displayScale * bodySize) return true;
  if (alike.length > mostHeadingsInARow) return false;
  if (startsWithTime(line.text) && !line.isBold) return false;

  const [neighbour] = (byLook[index + 1] ?? byLook[index - 1] ?? []).flat();
  return !neighbour || standsOut(line, neighbour) || isInCapitals(line.text);
}

function haveOneLook([above]: Paragraph, [below]: Paragraph): boolean {
  if (!above || !below) return false;

  return looksAlike(above, below) && above.isBold === below.isBold;
}

/** Whether lines in one look are a heading that was too long for its column. */
function isOneHeading(lines: MeasuredLine[], { bodySize }: Usage): boolean {
  if (lines.length > mostHeadingLines) return false;

  return pairsOf(lines).every(([above, below]) => {
    if (!isFull(above, below) || endsSentence(above.text)) return false;
    if (above.size >= displayScale * bodySize) return !/\d/.test(below.text);

    const isEntry = [above, below].some(({ text }) => startsEntry(text) || startsListItem(text));
    const isLarge = above.size >= headingScale * bodySize;
    const readsOn = isInCapitals(above.text) || !below.text.includes(' ');

    return !isEntry && (isLarge ? above.isBold || readsOn : above.isBold && readsOn);
  });
}

/** A staff directory has a bold name above each short entry, in the entry's own size. */
function boldNames(paragraphs: Paragraph[]): Paragraph[] {
  const isBold = (paragraph: Paragraph) => paragraph.every((line) => line.isBold);
  const names = pairsOf(paragraphs)
    .filter(([name, entry]) => isBold(name) && !isBold(entry) && entry.length === 1)
    .filter(([name, entry]) => usualSize(name) === usualSize(entry))
    .map(([name]) => name);

  return names.length > mostHeadingsInARow ? names : [];
}

function toLine(paragraph: Paragraph, { vocabulary }: Usage): Line {
  const texts = paragraph.map(({ text }) => text);
  const text = joinLines(texts, vocabulary);

  return {
    ...plainLine(text, startsListItem(text) ? 'listItem' : 'body'),
    isBold: paragraph.every(({ isBold }) => isBold),
    size: halfPoints(usualSize(paragraph)),
  };
}

function halfPoints(points: number): number {
  return Math.round(2 * points);
}
