import { type Line, type Piece, plainLine } from '../pieces/pieces';
import { joinLines, type Vocabulary } from './hyphens';
import { type Frame, lengthOf, usualSize } from './items';
import { looksAlike, splitAtTypedBreaks } from './line-breaks';
import { isFull, type MeasuredLine } from './line-room';
import { chunkWhile } from './lists';
import { toPassages } from './passages';
import { endsSentence, startsEntry, startsListItem } from './wording';

/** What is known of the whole bulletin. */
export interface Usage {
  vocabulary: Vocabulary;
  bodySize: number;
}

type Paragraph = MeasuredLine[];

const headingScale = 1.2;
const displayScale = 1.5;
const mostHeadingsInARow = 2;

/** After more characters than this, a typed break starts a paragraph and not just a line. */
const longestEntry = 140;

/** Takes frames in reading order. */
export function toPieces(frames: Frame[], usage: Usage): Piece[] {
  return toPassages(frames).flatMap(({ lines, figures }) => [
    ...readPassage(lines, usage),
    ...figures.flatMap(({ pieces }) => pieces),
  ]);
}

function readPassage(lines: MeasuredLine[], usage: Usage): Line[] {
  const paragraphs = chunkWhile(splitAtTypedBreaks(lines), (above, below) =>
    areOneHeading(above.at(-1), below[0], usage),
  ).map((parts) => parts.flat());

  // Many lines in one look are a notice or a list, however bold, and not so many headings.
  const plain = new Set(
    chunkWhile(
      paragraphs,
      ([above], [below]) =>
        !!above && !!below && looksAlike(above, below) && above.isBold === below.isBold,
    )
      .filter((alike) => alike.length > mostHeadingsInARow)
      .flat(),
  );

  return paragraphs.map((paragraph, index) => {
    const above = paragraphs[index - 1];
    const line = toLine(paragraph, usage);
    const followsLineBreak =
      above !== undefined && Math.max(lengthOf(above), lengthOf(paragraph)) <= longestEntry;

    const isPlain = plain.has(paragraph) && usualSize(paragraph) < displayScale * usage.bodySize;
    const look = isPlain ? { isBold: false, size: halfPoints(usage.bodySize) } : {};

    return { ...line, ...look, followsLineBreak };
  });
}

function areOneHeading(
  above: MeasuredLine | undefined,
  below: MeasuredLine | undefined,
  { bodySize }: Usage,
): boolean {
  if (!above || !below || above.size < headingScale * bodySize) return false;
  if (!above.isBold && above.size < displayScale * bodySize) return false;

  const areSeparate =
    endsSentence(above.text) ||
    [above, below].some(({ text }) => startsEntry(text) || startsListItem(text));
  return looksAlike(above, below) && isFull(above, below) && !areSeparate;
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
