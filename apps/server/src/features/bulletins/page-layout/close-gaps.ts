import { boundsOf, isLevel } from './geometry';
import { type TextLine, usualSize } from './items';
import { isLetterSpaced } from './letter-spacing';
import { chunkWhile, median, pairsOf, shareOf } from './lists';
import { isListNumber } from './wording';

/** A wider gap parts two cells, unless its line is justified. */
const widestWordGap = 1.5;
const widestJustifiedGap = 5;
const evenGapTolerance = 0.12;
const fewestEvenGaps = 3;

/** In points. */
const alignmentTolerance = 0.6;

/** Joins the parts of each line, unless the gap between them is that of a tab or a table. */
export function closeGaps(parts: TextLine[]): TextLine[] {
  const lines = chunkWhile(parts, (one, next) => isLevel(one, next) && next.left > one.left);

  return lines.flatMap((line, index) => {
    if (line.length === 1) return line;

    const neighbours = [lines[index - 1] ?? [], lines[index + 1] ?? []];
    const tabStops = new Set(neighbours.flatMap(tabStopsOf));
    if (isJustified(line, neighbours)) return merge(line);

    const cells = chunkWhile(line, (before, after) => {
      if (before === line[0] && isListNumber(before.text)) return true;
      if (before.text === '$') return true;

      const isAtTabStop = tabStops.has(Math.round(after.left));
      return gapBetween(before, after) <= widestWordGap && !isAtTabStop;
    });
    return cells.flatMap(merge);
  });
}

function gapBetween(before: TextLine, after: TextLine): number {
  return (after.left - before.right) / Math.min(before.size, after.size);
}

function gapsOf(line: TextLine[]): number[] {
  return pairsOf(line).map(([before, after]) => gapBetween(before, after));
}

function isAligned(one: number, other: number): boolean {
  return Math.abs(one - other) <= alignmentTolerance;
}

function tabStopsOf(line: TextLine[]): number[] {
  return pairsOf(line)
    .filter(([before, after]) => gapBetween(before, after) > widestWordGap)
    .flatMap(([, { left }]) => [Math.floor(left), Math.ceil(left)]);
}

/** Justifying a line widens all its spaces alike, until it ends where its neighbours do. */
function isJustified(line: TextLine[], neighbours: TextLine[][]): boolean {
  const gaps = gapsOf(line);
  const usual = median(gaps);
  const isEven = shareOf(gaps, (gap) => Math.abs(gap - usual) <= evenGapTolerance) > 1 / 2;
  if (!isEven || usual > widestJustifiedGap) return false;
  if (usual <= widestWordGap && gaps.length >= fewestEvenGaps) return true;

  const { right } = boundsOf(line);
  return (
    line.every(({ text }) => !text.includes(' ')) &&
    line.some(({ text }) => /^\p{Ll}/u.test(text)) &&
    neighbours.some((neighbour) => isAligned(boundsOf(neighbour).right, right))
  );
}

function merge(parts: TextLine[]): TextLine[] {
  const [first] = parts;
  if (!first) return [];

  const gaps = gapsOf(parts);
  const texts = parts.map(({ text }) => text);
  const letterGap = isLetterSpaced(texts) ? median(gaps) + evenGapTolerance : -Infinity;
  const spaces = gaps.map((gap) => (gap > letterGap ? ' ' : ''));

  return [
    {
      ...first,
      ...boundsOf(parts),
      text: texts.map((text, index) => text + (spaces[index] ?? '')).join(''),
      size: usualSize(parts),
      isBold: parts.every(({ isBold }) => isBold),
      endsBold: parts.at(-1)?.endsBold ?? false,
    },
  ];
}
