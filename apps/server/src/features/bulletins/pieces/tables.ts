import type { ScheduleRow } from '@parish/contract';
import type { Piece } from './pieces';
import { fitsRow, leadingDay, startsWithTime, tellsTime } from './schedule-lines';
import {
  filled,
  hasAmount,
  hasTime,
  isColumnWord,
  isDay,
  isLabel,
  isRole,
  isWhen,
  standsOut,
  textOf,
  type Cell,
  type Row,
} from './table-cells';
import { namesColumns, namesRows, subjectsOf } from './table-headers';

const longestEntry = 120;

/**
 * A table of short entries becomes a schedule's rows. One that only lays out the page is unwrapped.
 * A merged cell is the same array at each place that it covers.
 */
export function piecesOfTable(table: Row[]): Piece[] {
  const usedColumns = new Set(
    table.flatMap((row) => row.flatMap((cell, column) => (cell.length > 0 ? [column] : []))),
  );
  const written = table
    .map((row) => row.filter((_, column) => usedColumns.has(column)))
    .filter((row) => filled(row).length > 0);

  return sideBySide(written).flatMap(oneAboveAnother).flatMap(readPart);
}

/** "Monday | 8:00 | Thursday | 8:00" is two tables. */
function sideBySide(rows: Row[]): Row[][] {
  const entries = rows.filter((row) => !isBanner(row));
  const beginsWithDay = (cell: Cell) => leadingDay(textOf(cell)) !== undefined;
  const [sample = []] = entries.filter(([first = []]) => beginsWithDay(first));

  const second = sample.findIndex(
    (cell, column) =>
      cell !== sample[0] && beginsWithDay(cell) && sample.slice(0, column).some(hasTime),
  );
  const isTwo = second > 0 && sample.slice(second).some(hasTime);
  if (!isTwo || entries.some((row, index) => subjectsOf(row, entries[index + 1]))) return [rows];

  const right = entries.map((row) => row.slice(second)).filter((row) => filled(row).length > 0);
  const left = rows.map((row) => row.slice(0, second)).filter((row) => filled(row).length > 0);

  return [left, ...sideBySide(right)];
}

/** Subjects across the top hold until the next row of subjects, or a banner. */
function oneAboveAnother(rows: Row[]): Row[][] {
  const parts: Row[][] = [];
  let current: ReturnType<typeof subjectsOf>;

  for (const [index, row] of rows.entries()) {
    const above = rows[index - 1];
    const subjects = subjectsOf(row, rows[index + 1]);

    const isFirst = !above || (!current && isBanner(above));
    const isBolder = row.every(standsOut) && !above?.every(standsOut);
    const isHeader = subjects && (isFirst || subjects === current || (current && isBolder));

    // A time that is merged across all the days is on each of them.
    const endsSubjects = current && isBanner(row) && !startsWithTime(textOf(row[0]));

    if (!above || isHeader || endsSubjects) {
      parts.push([]);
      current = subjects;
    }
    parts.at(-1)?.push(row);
  }
  return parts;
}

function readPart(rows: Row[]): Piece[] {
  const [top = [], below = []] = rows;
  if (!subjectsOf(top, rows[1])) return isSchedule(rows) ? readDown(rows) : unwrap(rows);

  const width = Math.max(...new Set(rows.map((row) => row.length)));
  const columns = Array.from({ length: width }, (_, index) => rows.map((row) => row[index] ?? []));
  const names = namesRows(top, below) ? (columns.shift() ?? []) : [];

  const areEntries = names.length > 0 || top.some(isWhen) || isSchedule(columns);
  return areEntries ? readEntries(columns, names, '\n') : unwrap(columns);
}

/** One cell across the whole table. */
function isBanner(row: Row): boolean {
  return new Set(row).size === 1;
}

function unwrap(rows: Row[]): Piece[] {
  return filled(rows.flat()).flat();
}

function isSchedule(rows: Row[]): boolean {
  const entries = rows.filter((row) => !isBanner(row));
  const labels = entries.map(([label = []]) => label);
  if (entries.length === 0 || !labels.every(isLabel)) return false;

  // Beside a column of days, an entry may be of any length.
  const days = filled(labels).filter(isDay);
  if (days.length > 1 && days.length * 2 > filled(labels).length) return true;

  const isBrief = (piece: Piece) => piece.kind === 'line' && piece.text.length <= longestEntry;
  if (!unwrap(entries).every(isBrief)) return false;

  // One row with a day and no time is a masthead: "St. Anne | Sunday, March 14".
  const isTimely = entries.length === 1 ? hasTime : isWhen;
  const factual = entries.filter((row) => [isTimely, hasAmount, isRole].some((is) => row.some(is)));
  const hasHeader = entries.length > 1 && entries[0]?.some(isColumnWord);

  return hasHeader || factual.length * 2 >= entries.length;
}

/** Each row is an entry. The names of the columns hold past a banner, unless it brings new ones. */
function readDown(rows: Row[]): Piece[] {
  const groups: { names: Row; entries: Row[] }[] = [{ names: [], entries: [] }];

  for (const [index, row] of rows.entries()) {
    const above = rows[index - 1];
    const isHeader = (!above || isBanner(above)) && namesColumns(row, rows[index + 1]);

    // Columns are merged to fit a phone. Where one could be taken for another, each gets its name.
    const sharing = filled(row.slice(1)).filter((cell) => cell !== row[0] && !namesTimes(cell));
    if (isHeader && sharing.length > 1) groups.push({ names: row, entries: [] });
    else groups.at(-1)?.entries.push(row);
  }

  return groups.flatMap(({ names, entries }) =>
    readEntries(entries, names, names.length > 0 ? '\n' : ' · '),
  );
}

function readEntries(entries: Row[], names: Row, separator: string): Piece[] {
  const pieces = entries.flatMap((entry, index): Piece[] => {
    const before = entries[index - 1] ?? [];
    const fresh = filled(entry.filter((cell, place) => cell !== before[place])).flat();

    const row = rowOf(entry, names, separator);
    if (fresh.length === 0 || isBanner(entry) || !fitsRow(row)) return fresh;

    // A row with no label goes on with the one above it.
    const label = entry[0] === before[0] ? '' : row.label;
    return [{ kind: 'row', ...row, label }, ...fresh.filter(({ kind }) => kind !== 'line')];
  });

  // The corner, and the name of an empty column, are in no row. They stay if they say anything.
  const fitting = entries.filter((entry) => fitsRow(rowOf(entry, names, separator)));
  const used = fitting.flatMap((entry) =>
    valuesOf(entry).flatMap((cell) => namesOf(cell, entry, names)),
  );
  const [corner = [], ...unused] = [...new Set(names)].map((name) =>
    used.includes(name) || isColumnWord(name) || isRole(name) ? [] : name,
  );

  return [...corner, ...pieces, ...unused.flat()];
}

function rowOf(entry: Row, names: Row, separator: string): ScheduleRow {
  const values = valuesOf(entry).map((cell) => {
    const name = namesOf(cell, entry, names).map(textOf).join(', ').replaceAll('\n', ' ');
    if (name === '') return textOf(cell);

    return `${name.replace(/:$/, '')}${tellsTime(name) ? ' ·' : ':'} ${textOf(cell).replaceAll(/,?\n/g, ', ')}`;
  });

  return { label: textOf(entry[0]), value: values.join(separator) };
}

function valuesOf(entry: Row): Cell[] {
  return filled(entry).filter((cell) => cell !== entry[0] && textOf(cell) !== '');
}

/** The names of the columns that a cell covers. One that covers them all, as "No Mass" may, has none. */
function namesOf(cell: Cell, entry: Row, names: Row): Cell[] {
  const covered = filled(names.filter((name, place) => entry[place] === cell && name !== cell));
  const coversAll = covered.length > 1 && entry.slice(1).every((other) => other === cell);

  return coversAll ? [] : covered.filter((name) => name !== names[0] && !namesTimes(name));
}

function namesTimes(name: Cell): boolean {
  return /^((mass )?times?|horas?|horario):?$/i.test(textOf(name));
}
