import type { ScheduleRow } from '@parish/contract';
import { tidy, type Piece } from './pieces';
import { fitsRow, tellsTime, tellsWhen } from './schedule-lines';

type Cell = Piece[];

const longestLabel = 60;
const longestEntry = 120;

/** A table of short entries becomes a schedule's rows. One that only lays out the page is unwrapped. */
export function piecesOfTable(table: Cell[][]): Piece[] {
  const written = table.filter((cells) => cells.flat().length > 0);
  const entries = written.filter((cells) => cells.length > 1);
  if (!isSchedule(entries)) return written.flat(2);

  const [header = []] = entries;
  const columnNames = namesColumns(header) ? header.map(textOf) : [];

  return written.flatMap((cells): Piece[] => {
    const row = rowOf(cells, cells === header ? [] : columnNames);

    return cells.length > 1 && fitsRow(row) ? [{ kind: 'row', ...row }] : cells.flat();
  });
}

function isSchedule(entries: Cell[][]): boolean {
  const isBrief = entries
    .flat(2)
    .every((piece) => piece.kind === 'line' && piece.text.length <= longestEntry);
  const hasLabels = entries.every(
    ([label = []]) => label.length <= 2 && textOf(label).length <= longestLabel,
  );
  if (!isBrief || !hasLabels) return false;

  // One row with a day and no time is a masthead: "St. Anne | Sunday, March 14".
  const isTimely = entries.length === 1 ? tellsTime : tellsWhen;
  const factual = entries.filter((cells) =>
    cells.map(textOf).some((text) => isTimely(text) || /\$ ?\d/.test(text)),
  );
  return factual.length * 2 >= entries.length;
}

/** Columns are merged to fit a phone, so each entry that is not a time gets its heading. */
function namesColumns(header: Cell[]): boolean {
  const isBoldWords = (piece: Piece) =>
    piece.kind === 'line' && piece.isBold && !/\d:\d/.test(piece.text);
  const hasBlankCorner = header[0]?.length === 0;
  const sharing = header.slice(1).filter((cell) => !/^(time|hora)$/i.test(textOf(cell)));

  return sharing.length > 1 && (hasBlankCorner || header.flat().every(isBoldWords));
}

function rowOf([label = [], ...rest]: Cell[], columnNames: string[]): ScheduleRow {
  const values = rest.map(textOf).map((text, index) => {
    const name = columnNames[index + 1];
    return name && text ? `${name}: ${text}` : text;
  });

  return {
    label: textOf(label),
    value: values.filter(Boolean).join(columnNames.length > 0 ? '\n' : ' · '),
  };
}

function textOf(cell: Cell): string {
  return cell.flatMap((piece) => (piece.kind === 'line' ? [tidy(piece.text)] : [])).join('\n');
}
