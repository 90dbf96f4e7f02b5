import { addMinutes, endlessRule, partsOfRule, wallTimeOfUntil } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { asRuleTime, lastCountedStart, nextStarts, type Series } from './recurrence';
import type { StoredEvent } from './stored-event';

/** It sorts after every wall time. */
export const noEnd = 'infinity';

/** Only such a rule can start twice in a day, so any other begins and ends with a whole day. */
function namesHours({ rrule }: Series): boolean {
  return /HOURLY|BYHOUR/.test(rrule ?? '');
}

/** The last wall time at which the rule may start. */
export function endOf(series: Series): string {
  const latest = latestStartOf(series);
  if (latest === noEnd || namesHours(series)) return latest;

  const endsBeforeTheHour = latest.slice(11) < series.localStart.slice(11);

  return `${addDays(latest.slice(0, 10), endsBeforeTheHour ? -1 : 0)}T23:59`;
}

function latestStartOf(series: Series): string {
  if (series.rrule === null) return series.localStart;

  const parts = partsOfRule(series.rrule);
  if (parts.has('COUNT')) return lastCountedStart(series) ?? series.localStart;

  const until = parts.get('UNTIL');

  return until ? wallTimeOfUntil(until, series.timezone) : noEnd;
}

/** A rule that already ends there is left as it was written. */
export function endingAt(piece: StoredEvent, end: string): StoredEvent {
  if (piece.rrule === null || endOf(piece) === end) return piece;

  const endless = endlessRule(piece.rrule);
  if (end === noEnd) return { ...piece, rrule: endless };

  const until = end.endsWith('T23:59') ? end.slice(0, 10).replaceAll('-', '') : asRuleTime(end);

  return { ...piece, rrule: `${endless};UNTIL=${until}` };
}

export function endingBy(piece: StoredEvent, end: string): StoredEvent {
  return endOf(piece) > end ? endingAt(piece, end) : piece;
}

/** Staff see where the series ends, and not where the next piece takes over. */
export function withSeriesEnd(piece: StoredEvent, pieces: StoredEvent[]): StoredEvent {
  const last = pieces.at(-1) ?? piece;

  return last.id === piece.id ? piece : endingAt(piece, endOf(last));
}

/** The wall time from which a piece must leave its dates to the next. */
export function handoverOf(piece: Series, next: Series): string {
  return namesHours(piece) ? next.localStart : `${next.localStart.slice(0, 10)}T00:00`;
}

/** Ends each piece before the next begins, and drops those that are left with no date. */
export function withoutOverlaps(pieces: StoredEvent[]): StoredEvent[] {
  const kept: StoredEvent[] = [];

  for (const piece of pieces.toReversed()) {
    const [next] = kept;
    const cut = next ? endingBy(piece, addMinutes(handoverOf(piece, next), -1)) : piece;

    // A piece that is only out of season stays, since another season would bring its dates back.
    if (nextStarts({ ...cut, season: null }, cut.localStart, 1).length > 0) kept.unshift(cut);
  }
  return kept;
}
