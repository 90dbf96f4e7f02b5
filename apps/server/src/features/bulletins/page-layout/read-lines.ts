import type { Piece } from '../pieces/pieces';
import { findTables } from './find-tables';
import { toFrame, toFrames, withInsets } from './frames';
import type { Figure, TextLine } from './items';
import { pairLists } from './pair-lists';
import { inReadingOrder } from './reading-order';
import { toPieces, type Usage } from './to-pieces';

/** Takes level lines in the file's order, and gives their pieces in reading order. */
export function readLines(lines: TextLine[], insets: Figure[], usage: Usage): Piece[] {
  const items = findTables(pairLists(lines), (cell) => toPieces([toFrame(cell)], usage));

  // Lines that were scattered in the file are neighbours after one ordering, and then make frames.
  const gathered = inReadingOrder(toFrames(items, insets)).flatMap((frame) => frame.items);
  const frames = withInsets(toFrames(gathered, insets), insets);

  return toPieces(inReadingOrder(frames), usage);
}
