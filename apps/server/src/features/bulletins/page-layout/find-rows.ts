import { boundsOf, isBeneath, isLevel, middleOf, sharedWidth } from './geometry';
import { isNextLine, standsOut, type TextLine, usualSize } from './items';

export type Cell = TextLine[];

/** Cells from left to right. A line that is in no table is a row of one cell. */
export type Row = Cell[];

/** With more lines, it is a column of the page. */
const mostCellLines = 6;
const alignmentTolerance = 0.3;
const widestHeadingGap = 2.5;
const plainlyLarger = 1.15;

/** A table is written cell after cell, so a step to the right in the file's order reveals a row. */
export function findRows(lines: TextLine[]): Row[] {
  const rows: Row[] = [];
  let loose: TextLine[] = [];
  let next = 0;

  for (const [index, line] of lines.entries()) {
    if (index < next) continue;
    loose.push(line);

    const others = cellsAfter(lines, index);
    const first = others.length > 0 ? firstCell(loose, others) : [];
    const end = index + 1 + others.flat().length;
    if (first.length === 0 || areSeparateBoxes([first, ...others], lines[end], lines)) continue;

    rows.push(...loose.slice(0, -first.length).map((above) => [[above]]), [first, ...others]);
    loose = [];
    next = end;
  }
  return [...rows, ...loose.map((line) => [[line]])];
}

/** The cells that follow a line in the file, each to the right of the one before. */
function cellsAfter(lines: TextLine[], index: number): Cell[] {
  const cells: Cell[] = [];
  let row = boundsOf(lines.slice(index, index + 1));
  let start = index + 1;

  for (;;) {
    const cell = cellAt(lines.slice(start, start + mostCellLines + 1), row.right);
    const [first] = cell;
    if (!first || cell.length > mostCellLines) return cells;

    const isBeside = first.top < row.bottom && first.top > row.top - mostCellLines * first.size;
    const before = cells.at(-1);
    if (!isBeside || (before && !areAligned(before, cell))) return cells;

    const gap = { ...first, left: row.right, right: first.left };
    if (lines.some((line) => isLevel(line, gap) && sharedWidth(line, gap) > 0)) return cells;

    cells.push(cell);
    row = boundsOf([row, ...cell]);
    start += cell.length;
  }
}

/** A row's cells share their top, their middle or their bottom. */
function areAligned(cell: Cell, other: Cell): boolean {
  const [a, b] = [boundsOf(cell), boundsOf(other)];
  const offsets = [a.top - b.top, middleOf(a) - middleOf(b), a.bottom - b.bottom];

  return offsets.some((offset) => Math.abs(offset) < alignmentTolerance * usualSize(cell));
}

function cellAt(lines: TextLine[], leftEdge: number): Cell {
  const end = lines.findIndex((line, index) => {
    const above = lines[index - 1];

    return line.left < leftEdge || (above !== undefined && !isNextLine(above, line));
  });

  return end < 0 ? lines : lines.slice(0, end);
}

/** The last of the loose lines that are aligned with the other cells, at the top or the middle. */
function firstCell(loose: TextLine[], others: Cell[]): Cell {
  const row = boundsOf(others.flat());
  const stack: Cell = [];

  for (const line of loose.slice(-mostCellLines).reverse()) {
    const [below] = stack;
    if (line.right > row.left || (below && !isNextLine(line, below))) break;

    stack.unshift(line);
    const offCentre = Math.abs(middleOf(boundsOf(stack)) - middleOf(row));
    if (offCentre < alignmentTolerance * line.size) return stack;
  }

  const beside = stack.filter((line) => middleOf(line) > row.top);
  return others.some((cell) => areAligned(beside, cell)) ? beside : [];
}

/**
 * Two boxes that stand side by side, each under its heading, may follow each other in the file. A
 * table's header differs in that the row beneath it comes next.
 */
function areSeparateBoxes(row: Row, next: TextLine | undefined, lines: TextLine[]): boolean {
  const returnsLeft = next !== undefined && next.left < boundsOf(row[0] ?? []).right;

  const bodies = row.map(([heading]) => {
    if (!heading) return undefined;

    const [body] = lines
      .filter((line) => isBeneath(line, heading, widestHeadingGap * heading.size))
      .sort((a, b) => a.top - b.top);
    if (!body || !standsOut(heading, body)) return undefined;

    const isHeader = returnsLeft && isLevel(next, body) && heading.size < plainlyLarger * body.size;
    return isHeader ? undefined : body;
  });

  return !bodies.includes(undefined) && new Set(bodies).size === row.length;
}
