import { carriedChange } from '../../events/carry-changes';
import { DayAnswers } from '../../events/day-answers';
import { givesStart } from '../../events/recurrence';
import { type AnsweredDate, seriesOf, type SourceEvent, unchanged } from '../source-event';

export interface Answered {
  shown: SourceEvent;
  answered: AnsweredDate[];
}

/** A merged piece's changed dates, with staff's answers for special days, which no calendar has. */
export function withAnswers(merged: SourceEvent, ourPieces: Answered[], timezone: string) {
  const series = seriesOf(merged.fields, timezone);
  const byStart = new Map(merged.changes.map((change) => [change.originalStart, change]));

  for (const { shown, answered } of ourPieces) {
    for (const date of answered) {
      // A festival that now begins a day sooner is still off on the day that staff named.
      const isOnlyDate = series.rrule === null && date.originalStart === shown.fields.start;
      const start = isOnlyDate
        ? series.localStart
        : carriedChange(date, seriesOf(shown.fields, timezone), series)?.originalStart;

      if (start && (byStart.has(start) || givesStart(series, start))) {
        const change = byStart.get(start) ?? unchanged(start);
        byStart.set(start, { ...change, ...DayAnswers.parse(date) });
      }
    }
  }
  return [...byStart.values()];
}
