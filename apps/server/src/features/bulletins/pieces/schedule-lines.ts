import { limits, type ScheduleRow } from '@parish/contract';
import { tidy, type Piece } from './pieces';

const time = /\b\d{1,2}:[0-5]\d|\b\d{1,2}\s?[ap]\.?\s?m\b|\b(noon|midnight|mediodía)\b/i;
const weekday =
  /^((sun|mon|tues|wednes|thurs|fri|satur|week)days?|sun|mon|tues?|wed|thu(rs?)?|fri|sat|domingos?|lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bados?)\b/i;

// A column gap: a tab, dot leaders or a run of spaces. Two spaces after a sentence, or an ellipsis,
// do not count.
const gap = /\t|\.{4,}|(?: ?\. ){3,}\.?|[…_·]{2,}\.*|-{4,}|\s{3,}|(?<![.!?,;])\s{2}/;
const longestLine = 300;
const longestDay = 40;

export function tellsTime(text: string): boolean {
  return time.test(text);
}

export function tellsWhen(text: string): boolean {
  return tellsTime(text) || weekday.test(text.trim());
}

export function fitsRow({ label, value }: ScheduleRow): boolean {
  return label.length <= limits.titleLength && value.length <= limits.scheduleValueLength;
}

/** Makes rows of the lines that were typed to look like a table of days or times. */
export function withTypedRows(pieces: Piece[]): Piece[] {
  const found: Piece[] = [];

  for (const [index, piece] of pieces.entries()) {
    const text = bodyText(piece);
    const row = rowOf(text, found.at(-1)) ?? dayAboveTimes(text, bodyText(pieces[index + 1]));

    found.push(row && fitsRow(row) ? { kind: 'row', ...row } : piece);
  }
  return found;
}

function bodyText(piece: Piece | undefined): string {
  return piece?.kind === 'line' && piece.role === 'body' ? piece.text : '';
}

/** Whether a list of times begins here, in a table or as typed lines. */
export function beginsTimes(piece: Piece | undefined, below: Piece | undefined): boolean {
  const text = piece?.kind === 'row' ? `${piece.label} ${piece.value}` : lineText(piece);
  const isDayWithTime = weekday.test(text.trim()) && tellsTime(text);

  return (
    startsWithTime(text) || isDayWithTime || dayAboveTimes(text, lineText(below)) !== undefined
  );
}

function lineText(piece: Piece | undefined): string {
  return piece?.kind === 'line' ? piece.text : '';
}

function startsWithTime(text: string): boolean {
  return text.trim().search(time) === 0;
}

/** A day on a line of its own. The lines beneath it fill its row. */
function dayAboveTimes(text: string, below: string): ScheduleRow | undefined {
  const label = tidy(text);
  const isDay = label.length <= longestDay && weekday.test(label) && !time.test(label);

  return isDay && startsWithTime(below) ? { label, value: '' } : undefined;
}

function rowOf(text: string, above: Piece | undefined): ScheduleRow | undefined {
  if (text.length > longestLine || !tellsWhen(text)) return undefined;

  const columns = text.split(gap).map(tidy).filter(Boolean);
  const [label = '', ...rest] = columns;

  const isUnderSameDay = above?.kind === 'row' && !time.test(above.label) && startsWithTime(text);
  if (isUnderSameDay) return { label: '', value: columns.join(' · ') };
  if (rest.length > 0) return { label, value: rest.join(' · ') };

  // "Saturday Vigil: 5:00 PM"
  const [, days, times] = /^([^:]{1,30}): (\d.*)$/.exec(label) ?? [];
  return days && times && weekday.test(days) ? { label: days, value: times } : undefined;
}
