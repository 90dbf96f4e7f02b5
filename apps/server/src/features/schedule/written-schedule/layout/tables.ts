import { isNamedDays } from '../clauses/clause';
import type { Kind } from '../phrases/phrase';
import { reasons } from '../reasons';
import { holds, holdsOnly, lineOf, type Line } from './line';

interface Row {
  line: Line;
  cells: Line[];
}

const headingKinds: Kind[] = ['subject', 'days', 'language', 'doubt', 'place'];

/** Rewrites a table whose columns are days, subjects or churches as one column after another. */
export function unfoldTables(lines: Line[]): Line[] {
  const rows = lines.map((line) => ({ line, cells: cellsOf(line) }));
  const unfolded: Line[] = [];

  let index = 0;
  for (let header = rows[0]; header; header = rows[index]) {
    const kind = kindOfHeadings(header);
    const body = kind ? bodyFrom(rows, index + 1, kind) : [];

    unfolded.push(...(kind && body.length > 0 ? unfold(header, body, kind) : [header.line]));
    index += 1 + body.length;
  }

  return unfolded;
}

function cellsOf(line: Line): Line[] {
  const { text, number } = line;
  const cells = isRuled(line)
    ? text.replace(/^ *\||\| ?$/g, '').split(/[\t|]/)
    : text.trim().split(/ {2,}/);

  return cells.length === 1 ? [line] : cells.map((cell) => lineOf(number, cell.trim()));
}

/** Tabs and bars show an empty cell, and spaces do not. */
function isRuled(line: Line): boolean {
  return /[\t|]/.test(line.text);
}

function kindOfHeadings({ line, cells }: Row): Kind | undefined {
  if (cells.length < 2 || holds(line, 'time', 'absence', 'remark')) return undefined;

  return headingKinds.find((kind) => cells.filter((cell) => holds(cell, kind)).length >= 2);
}

function bodyFrom(rows: Row[], start: number, kind: Kind): Row[] {
  const body: Row[] = [];

  for (let row = rows[start]; row; row = rows[start + body.length]) {
    const isStrayCell =
      body.length > 0 && holds(row.line, 'time') && !holds(row.line, kind, 'subject');
    if (kindOfHeadings(row) === kind || (row.cells.length < 2 && !isStrayCell)) break;
    body.push(row);
  }

  return body;
}

function unfold(header: Row, body: Row[], kind: Kind): Line[] {
  // The corner above the rows' labels is often lost in pasting.
  const lacksCorner =
    body[0]?.cells.length === header.cells.length + 1 && !holds(body[0].cells[0], 'time');
  const headings = lacksCorner ? [lineOf(header.line.number, ''), ...header.cells] : header.cells;
  const columns = headings.map((heading) =>
    holds(heading, kind, 'doubt') ? [heading] : undefined,
  );
  const strays: Line[] = [];

  let label = '';
  for (const { line, cells } of body) {
    const labels = cells.filter((cell, index) => !columns[index] && cell.text);
    const isCutShort = cells.length < headings.length && isRuled(line) && !holds(cells[0], 'time');
    const isAligned =
      (cells.length === headings.length || isCutShort) &&
      !labels.some((cell) => holds(cell, 'time'));
    if (!isAligned) {
      strays.push(kind === 'place' ? line : { ...line, fault: reasons.unclearColumn });
      continue;
    }

    if (labels.length > 0) label = `${labels.map((cell) => cell.text).join(' ')}: `;
    for (const [index, cell] of cells.entries()) {
      if (/[\p{L}\d]/u.test(cell.text))
        columns[index]?.push(lineOf(line.number, label + cell.text));
    }
  }

  const cells = columns.flatMap((column) => column ?? []);
  return [...cells.map((cell) => ({ ...cell, isInTable: true })), ...strays];
}

/** Days on lines of their own, one after another, are the header of a table that lost its columns. */
export function markStackedDays(lines: Line[]): Line[] {
  const dayOf = (line?: Line) => {
    const phrase = holdsOnly(line, 'days', 'vigil') ? line?.phrases.find(isNamedDays) : undefined;
    return phrase?.kind === 'days' ? phrase.days[0]?.weekday : undefined;
  };
  let isStacked = false;

  return lines.map((line, index) => {
    if (holds(line, 'days', 'subject')) {
      const [day, dayAbove] = [dayOf(line), dayOf(lines[index - 1])];
      isStacked =
        !line.isInTable && day !== undefined && dayAbove !== undefined && day !== dayAbove;
    }

    return isStacked && holds(line, 'time') ? { ...line, fault: reasons.unclearDay } : line;
  });
}
