import type { Line, Piece } from '../pieces/pieces';
import { isRole, type Row } from '../pieces/table-cells';
import { subjectsOf } from '../pieces/table-headers';
import { piecesOfTable } from '../pieces/tables';

const gap = /\t\s*|\s{3,}/;
const longestLine = 300;

/** Reads as a table the lines that are set in columns beneath a row of days or roles. */
export function withTypedTables(pieces: Piece[]): Piece[] {
  const found: Piece[][] = [];
  let lines: Line[] = [];

  for (const piece of pieces) {
    if (
      piece.kind === 'line' &&
      piece.text.length <= longestLine &&
      gap.test(piece.text.trimEnd())
    ) {
      lines.push(piece);
    } else {
      found.push(readLines(lines), [piece]);
      lines = [];
    }
  }
  return [...found, readLines(lines)].flat();
}

function readLines(lines: Line[]): Piece[] {
  const rows = gridOf(lines);
  const [top = [], below] = rows;
  const hasHeader = subjectsOf(top, below) || (below && top.filter(isRole).length > 1);

  return hasHeader ? piecesOfTable(rows) : lines;
}

/** Empty if the columns are in doubt, as when gaps of several tabs hide an empty cell. */
function gridOf(lines: Line[]): Row[] {
  const byGaps = lines.map((line) => cellsOf(line, gap));
  const width = byGaps[0]?.length ?? 0;
  if (byGaps.every((row) => row.length === width)) return byGaps;

  const byTabs = lines.map((line) => cellsOf(line, /\t/));
  const hasOneTabAColumn =
    byTabs[0]?.length === width && byTabs.every((row) => row.length <= width);

  return hasOneTabAColumn ? byTabs : [];
}

function cellsOf(line: Line, separator: RegExp): Row {
  return line.text
    .trimEnd()
    .split(separator)
    .map((text) => (text.trim() === '' ? [] : [{ ...line, text }]));
}
