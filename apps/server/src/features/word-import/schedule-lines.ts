import { limits, type ScheduleRow } from '@parish/contract';
import { tidy, type Piece } from './pieces';

const time = /\b\d{1,2}:[0-5]\d|\b\d{1,2} ?[ap]\.? ?m\b|\b(noon|midnight|mediodía)\b/i;
const weekday =
  /^((sun|mon|tues|wednes|thurs|fri|satur|week)days?|sun|mon|tues?|wed|thu(rs?)?|fri|sat|domingos?|lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bados?)\b/i;

// A tab, dot leaders or a run of spaces. Two spaces after a sentence, or an ellipsis, are only typing.
const gap = /\t|\.{4,}|(?: ?\. ){3,}\.?|[…_·]{2,}\.*|-{4,}|\s{3,}|(?<![.!?,;])\s{2}/;
const longestLine = 300;

export function tellsWhen(text: string): boolean {
  return time.test(text) || weekday.test(text.trim());
}

export function fitsRow({ label, value }: ScheduleRow): boolean {
  return label.length <= limits.titleLength && value.length <= limits.scheduleValueLength;
}

/** Makes rows of the lines that were typed to look like a table of days or times. */
export function withTypedRows(pieces: Piece[]): Piece[] {
  const found: Piece[] = [];

  for (const piece of pieces) {
    const row =
      piece.kind === 'line' && piece.role === 'body' ? rowOf(piece.text, found.at(-1)) : undefined;

    found.push(row && fitsRow(row) ? { kind: 'row', ...row } : piece);
  }
  return found;
}

function rowOf(text: string, above: Piece | undefined): ScheduleRow | undefined {
  if (text.length > longestLine || !tellsWhen(text)) return undefined;

  const columns = text.split(gap).map(tidy).filter(Boolean);
  const [label = '', ...rest] = columns;

  const isUnderSameDay = above?.kind === 'row' && !time.test(above.label) && /^\s+\d/.test(text);
  if (isUnderSameDay) return { label: '', value: columns.join(' · ') };
  if (rest.length > 0) return { label, value: rest.join(' · ') };

  // "Saturday Vigil: 5:00 PM"
  const [, days, times] = /^([^:]{1,30}): (\d.*)$/.exec(label) ?? [];
  return days && times && weekday.test(days) ? { label: days, value: times } : undefined;
}
