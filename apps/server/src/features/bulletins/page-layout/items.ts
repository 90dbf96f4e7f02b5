import type { Piece } from '../pieces/pieces';
import { isBeneath } from './geometry';
import { sum } from './lists';
import type { Box } from './page';

// Distances in this folder are in ems, multiples of the text's size, unless they say otherwise.

/** A printed line, or the part of one that lies in a table's cell. */
export interface TextLine extends Box {
  kind: 'text';
  text: string;
  size: number;
  isBold: boolean;
  startsBold: boolean;
  endsBold: boolean;
  /** Its place in the file. */
  order: number;
}

/** Something that is already read: a table, or an inset such as a picture or turned text. */
export interface Figure extends Box {
  kind: 'table' | 'inset';
  pieces: Piece[];
}

export type Item = TextLine | Figure;

/** Items that are read straight down, such as a text box or a column. */
export interface Frame extends Box {
  items: Item[];
}

const sizeTolerance = 0.07;
const widestLeading = 0.8;

export function isText(item: Item): item is TextLine {
  return item.kind === 'text';
}

export function isSameSize(one: { size: number }, other: { size: number }): boolean {
  return Math.abs(one.size - other.size) <= sizeTolerance * Math.max(one.size, other.size);
}

/** Whether a line could be the heading of another. */
export function standsOut(heading: TextLine, line: TextLine): boolean {
  return isSameSize(heading, line) ? heading.isBold && !line.isBold : heading.size > line.size;
}

/** Whether two lines are as close as those of a paragraph. */
export function isNextLine(above: TextLine, below: TextLine): boolean {
  return isBeneath(below, above, widestLeading * Math.min(above.size, below.size));
}

export function lengthOf(texts: { text: string }[]): number {
  return sum(texts.map(({ text }) => text.length));
}

/** The size in which most of the text is set. */
export function usualSize(texts: { text: string; size: number }[]): number {
  const bySize = [...Map.groupBy(texts, ({ size }) => size)];
  const lengths = bySize.map(([size, group]) => ({ size, length: lengthOf(group) }));

  return lengths.sort((a, b) => b.length - a.length || b.size - a.size)[0]?.size ?? 0;
}
