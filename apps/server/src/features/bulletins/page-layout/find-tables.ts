import { type Piece, plainLine } from '../pieces/pieces';
import { piecesOfTable } from '../pieces/tables';
import { type Cell, findRows, type Row } from './find-rows';
import { boundsOf, columnsOf, isBeneath, sharedWidth } from './geometry';
import { type Item, type TextLine, usualSize } from './items';
import { chunkWhile, median, shareOf } from './lists';
import type { Box } from './page';
import { startsMidSentence, startsWithTime } from './wording';

type ReadCell = (lines: TextLine[]) => Piece[];

const widestRowGap = 2.2;
const shortestProseLine = 25;

/** Replaces the lines of each table by the table, already read. */
export function findTables(lines: TextLine[], readCell: ReadCell): Item[] {
  return chunkWhile(findRows(lines), areOneTable).flatMap((rows): Item[] => {
    const written = rows.flat(2);
    if (written.length === 1) return written;

    const grid = toGrid(rows);
    const columns = (grid[0] ?? []).map((_, index) => grid.flatMap((row) => row[index] ?? []));
    const areBoxes = rows.length === 1 && columns.every((column) => column.length > 1);
    if (areBoxes || columns.every(isProse)) return columns.flat();

    return [{ kind: 'table', ...boundsOf(written), pieces: readGrid(grid, readCell) }];
  });
}

function areOneTable(above: Row, below: Row): boolean {
  if (above.length === 1 || below.length === 1) return false;

  const [upper, lower] = [above.flat(), below.flat()];
  const isBold = (line: TextLine) => line.isBold;
  const isNewHeader = lower.every(isBold) && !upper.every(isBold);

  return (
    !isNewHeader && isBeneath(boundsOf(lower), boundsOf(upper), widestRowGap * usualSize(upper))
  );
}

/** A few programs write columns of prose straight across, a line of each in turn. */
function isProse(column: TextLine[]): boolean {
  return (
    median(column.map(({ text }) => text.length)) >= shortestProseLine &&
    shareOf(column, ({ text }) => startsMidSentence(text)) >= 1 / 3
  );
}

/** Gives every row a cell for each column, so that a blank cell shifts nothing. */
function toGrid(rows: Row[]): Row[] {
  const mostCells = Math.max(...rows.map((row) => row.length));
  const apart = columnsOf(rows.flat().map(boundsOf));
  const fullest = rows.find((row) => row.length === mostCells) ?? [];

  // A cell that spans two columns hides the gap between them.
  const columns = (apart.length >= mostCells ? apart : fullest).map(boundsOf);

  return rows.map((row) => {
    if (row.length === columns.length) return row;

    const byColumn = Map.groupBy(row, (cell) => columnOf(cell, columns));
    return columns.map((_, index) => byColumn.get(index)?.flat() ?? []);
  });
}

function columnOf(cell: Cell, columns: Box[]): number {
  const shares = columns.map((column) => sharedWidth(column, boundsOf(cell)));

  return shares.indexOf(Math.max(...shares));
}

/**
 * A table that is no schedule, such as a staff directory, keeps each short row on one line. So does
 * a list of times, which is later put under the day above it.
 */
function readGrid(grid: Row[], readCell: ReadCell): Piece[] {
  const cells = grid.map((row) => row.map(readCell));
  const pieces = piecesOfTable(cells);

  const listsTimes = grid.every(([first]) => startsWithTime(first?.[0]?.text ?? ''));
  const isSchedule = pieces.some(({ kind }) => kind === 'row');
  const holdsNotices = shareOf(cells.flat(), (cell) => cell.length > 1) > 1 / 3;
  if (!listsTimes && (isSchedule || holdsNotices)) return pieces;

  return cells.map((row, index) => {
    const texts = row.flat().flatMap((piece) => (piece.kind === 'line' ? [piece.text] : []));

    return { ...plainLine(texts.join('\t')), followsLineBreak: index > 0 };
  });
}
