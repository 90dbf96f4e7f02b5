import { minutesBetween, toWallTime } from '@parish/contract';
import { addDays, monthOf, monthRange, sundayOnOrAfter } from '@parish/liturgy/dates';
import { startsOn, startsWithin } from './recurrence';
import { haveSameDays } from './series-days';
import { type Span, spanOfDates } from './span';
import type { Rewrite } from './pieces';
import type { StoredEvent } from './stored-event';

/** The starts that could take the place of one that an edit removed from `owner`, nearest first. */
export function newDaysFor(lostStart: string, owner: StoredEvent, { before, after }: Rewrite) {
  const isNew = (start: string) =>
    before.every((piece) => startsOn(piece, start.slice(0, 10)).length === 0);
  const distanceTo = (start: string) => Math.abs(minutesBetween(lostStart, start));

  return after
    .filter((piece) => !haveSameDays(piece, owner))
    .flatMap((piece) =>
      startsWithin(piece, periodAround(lostStart.slice(0, 10), owner))
        .map(toWallTime)
        .filter(isNew)
        .map((start) => ({ piece, start })),
    )
    .sort((a, b) => distanceTo(a.start) - distanceTo(b.start));
}

/** A week runs from Monday, so that a Sunday Mass and its vigil share one. */
function periodAround(date: string, { rrule }: StoredEvent): Span {
  if (/MONTHLY|YEARLY/.test(rrule ?? '')) {
    const { from, to } = monthRange(monthOf(date));

    return spanOfDates(from, to);
  }

  const sunday = sundayOnOrAfter(date);

  return spanOfDates(addDays(sunday, -6), sunday);
}
