import { limits, type ScheduleRow } from '@parish/contract';
import { monthName, weekdayName } from './date-words';
import { tidy, type Piece } from './pieces';

const time = /\b\d{1,2}:[0-5]\d|\b\d{1,2}\s?[ap]\.?\s?m\b|\b(noon|midnight|mediodía)\b/i;
const noMass = /^(no (\S+ )?mass|no hay misa|sin misa)\b/i;
const weekday = new RegExp(`^${weekdayName}`, 'iu');

// "Monday, March 15", "Mon - Fri" or "Sábado 16 de enero".
const dayWord = String.raw`${weekdayName}|${monthName}|\d{1,4}(st|nd|rd|th)?\b|(de|a|y|to|and|thru|through|vigil|vigilia)\b`;
const onlyDay = new RegExp(`^${weekdayName}([\\s,.:&/(–—-]+(${dayWord}))*[.)]?$`, 'iu');
const hourAfterWeekday = new RegExp(`(?<=${weekdayName}\\.?|\\d),? \\d{1,2}( to| a)?$`, 'iu');

// A column gap: a tab, dot leaders or a run of spaces. An ellipsis does not count.
const wideGap = /\t|\.{4,}|(?: ?\. ){3,}\.?|[…_·]{2,}\.*|-{4,}|\s{3,}/;
// Two spaces are a gap too, but not after a sentence or before a word that goes on with one.
const anyGap = new RegExp(String.raw`${wideGap.source}|(?<![.!?,;])\s{2}(?!\p{Ll})`, 'u');
const sentenceEnd = /\p{Ll}{3}[.!?]\s*$/u;

const longestLine = 300;
const longestDay = 80;

export function tellsTime(text: string): boolean {
  return time.test(text);
}

export function startsWithTime(text: string): boolean {
  return text.trim().search(time) === 0;
}

export function startsWithWeekday(text: string): boolean {
  return weekday.test(text.trim());
}

export function tellsWhen(text: string): boolean {
  return tellsTime(text) || startsWithWeekday(text);
}

/** The words before the first time, if they only name a day. */
export function leadingDay(text: string): string | undefined {
  const [beforeTime = ''] = text.slice(0, longestLine).split(time);
  const day = beforeTime.replace(/[\s,:–—-]+$/, '').trim();

  return onlyDay.test(day) ? day : undefined;
}

export function fitsRow({ label, value }: ScheduleRow): boolean {
  return label.length <= limits.titleLength && value.length <= limits.scheduleValueLength;
}

/** Makes rows of the lines that were typed to look like a table of days or times. */
export function withTypedRows(pieces: Piece[]): Piece[] {
  const found: Piece[] = [];
  let isUnderDayLine = false;

  for (const [index, piece] of pieces.entries()) {
    const text = bodyText(piece);

    // A time that follows a table is not on that table's last day.
    const followsTable = pieces[index - 1]?.kind === 'row' && !isUnderDayLine;
    const typed: ScheduleRow | undefined = rowOf(text, followsTable ? undefined : found.at(-1));
    const day = typed ? undefined : dayAboveTimes(text, wholeText(pieces[index + 1]));
    const entry: ScheduleRow | undefined = isUnderDayLine ? entryOf(piece) : undefined;
    isUnderDayLine = day !== undefined || entry !== undefined;

    const row = typed ?? day ?? entry ?? (piece.kind === 'row' ? piece : undefined);
    found.push(
      row && fitsRow(row)
        ? { kind: 'row', label: row.label.replace(/:$/, ''), value: row.value }
        : piece,
    );
  }
  return found;
}

function bodyText(piece: Piece): string {
  return piece.kind === 'line' && piece.role === 'body' ? piece.text : '';
}

function wholeText(piece: Piece | undefined): string {
  if (piece?.kind === 'row') return [piece.label, piece.value].filter(Boolean).join(' · ');

  return piece?.kind === 'line' ? piece.text : '';
}

/** Whether a list of times begins here, in a table or as typed lines. */
export function beginsTimes(piece: Piece | undefined, below: Piece | undefined): boolean {
  const text = wholeText(piece);
  const isDayWithTime = startsWithWeekday(text) && tellsTime(text);

  return (
    startsWithTime(text) || isDayWithTime || dayAboveTimes(text, wholeText(below)) !== undefined
  );
}

/** A day on a line of its own. The lines or table rows beneath it fill its row. */
function dayAboveTimes(text: string, below: string): ScheduleRow | undefined {
  const label = tidy(text);
  const isDay = label.length <= longestDay && weekday.test(label) && !time.test(label);

  return isDay && !sentenceEnd.test(label) && isEntry(below) ? { label, value: '' } : undefined;
}

function isEntry(text: string): boolean {
  return startsWithTime(text) || noMass.test(text.trim());
}

function entryOf(piece: Piece): ScheduleRow | undefined {
  const value = piece.kind === 'row' ? wholeText(piece) : tidy(bodyText(piece));

  return isEntry(value) ? { label: '', value } : undefined;
}

function rowOf(text: string, above: Piece | undefined): ScheduleRow | undefined {
  if (text.length > longestLine || !tellsWhen(text)) return undefined;

  const isSentence = sentenceEnd.test(text);
  const columns = text
    .split(isSentence ? wideGap : anyGap)
    .map(tidy)
    .filter(Boolean);
  const [label = '', ...rest] = columns;

  const isUnderSameDay = above?.kind === 'row' && !time.test(above.label) && startsWithTime(text);
  if (isUnderSameDay) return { label: '', value: columns.join(' · ') };
  if (rest.length > 0) return { label, value: rest.join(' · ') };

  const isDayLeftBlank = /\t *$/.test(text) && leadingDay(label) === label;
  if (isDayLeftBlank) return { label, value: '' };

  // "Saturday Vigil Mass: 5:00 PM"
  const [, days, times] = /^([^:]{1,30}): (\d.*)$/.exec(label) ?? [];
  if (days && times && weekday.test(days)) return { label: days, value: times };

  // "Monday, March 15 - 8:00 AM". In "Saturday 3-4 PM", the number begins the hours.
  const day = leadingDay(label)?.replace(hourAfterWeekday, '');
  if (!day || !tellsTime(label) || isSentence) return undefined;

  return { label: day, value: label.slice(day.length).replace(/^[\s,:–—-]+/, '') };
}
