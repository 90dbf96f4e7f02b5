import {
  addMinutes,
  minutesBetween,
  partsOfRule,
  ruleOfParts,
  toWallTime,
  wallTimeOfUntil,
} from '@parish/contract';
import { asRuleTime, type Series, startsWithin } from '../../events/recurrence';
import { splitSpan } from '../../events/span';
import { unchanged, type DateChange } from '../source-event';
import { checkChangedDatesOfSeries } from './changed-dates-limit';
import { checkSeries } from './checked-times';
import { parishTimeOf, type Entry } from './read-entry';
import { parishZone } from './zones';

export interface ParishClock {
  timezone: string;
  year: number;
}

interface SeriesOnParishClock {
  start: string;
  end: string;
  rrule: string | null;
  moves: DateChange[];
}

const yearsAhead = 3;

/**
 * Our rules run on the parish's clock. A series from another zone keeps its dates and takes the
 * parish's time of day, and each occurrence that this would misplace is moved to its true instant.
 * If such moves would go on for ever, the series ends where they were last worked out.
 */
export function readSeries(entry: Entry, { timezone, year }: ParishClock): SeriesOnParishClock {
  const { written, zone } = entry.start;
  const first = { start: parishTimeOf(entry.start), end: parishTimeOf(entry.end) };
  if (!entry.rrule || zone === parishZone) return { ...first, rrule: entry.rrule, moves: [] };

  const parts = partsOfRule(entry.rrule);
  const until = parts.get('UNTIL');
  parts.delete('UNTIL');

  const lastYear = String(year + yearsAhead);
  const lastTrueStart = until && parishTimeOfUntil(until, entry, timezone);
  const inOwnZone = { localStart: written, rrule: ruleOfParts(parts), timezone };
  checkSeries(inOwnZone);

  const namesItsTimes = /HOUR|MINUTE/.test(entry.rrule);
  const asRuled = (time: string) =>
    namesItsTimes ? time : `${time.slice(0, 10)}${first.start.slice(10)}`;
  const length = minutesBetween(first.start, first.end);
  const start = asRuled(written);

  const moves: DateChange[] = [];
  let lastStart = addMinutes(start, -1);
  let hasEnded = false;

  for (const time of startsThrough(inOwnZone, lastYear)) {
    const movedStart = zone(time);
    hasEnded = lastTrueStart !== undefined && movedStart > lastTrueStart;
    if (hasEnded) break;

    lastStart = asRuled(time);
    if (movedStart !== lastStart) {
      const movedEnd = addMinutes(movedStart, length);
      moves.push({ ...unchanged(lastStart), movedStart, movedEnd, routine: true });
      checkChangedDatesOfSeries(moves.length);
    }
  }

  const keepsMoving = moves.at(-1)?.originalStart.startsWith(lastYear) ?? false;
  const ending = hasEnded || keepsMoving ? lastStart : lastTrueStart;
  if (ending) parts.set('UNTIL', asRuleTime(ending)).delete('COUNT');

  return { start, end: addMinutes(start, length), rrule: ruleOfParts(parts), moves };
}

/** A year at a time, so that the years after a series has ended are never worked out. */
function* startsThrough(series: Series, lastYear: string): Generator<string> {
  const span = { first: series.localStart, last: `${lastYear}-12-31T23:59` };

  for (const year of splitSpan(span, 366)) yield* startsWithin(series, year).map(toWallTime);
}

/** Without a Z, UNTIL is on the clock of the series' own zone. */
function parishTimeOfUntil(until: string, { start }: Entry, timezone: string): string {
  const time = wallTimeOfUntil(until, timezone);

  return until.endsWith('Z') || until.startsWith('9999') ? time : start.zone(time);
}
