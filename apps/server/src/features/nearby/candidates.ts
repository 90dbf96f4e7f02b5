// These conditions let the database pass over most of a city's rules, so that few are expanded.
// They may let through an event that then has no occurrence, but never hold back one that has.
import { weekdays, type EventCategory } from '@parish/contract';
import { datesBetween, dayOfWeek } from '@parish/liturgy/dates';
import { sql, type RawBuilder } from 'kysely';
import type { Span } from '../events/span';

/** Any other rule keeps the time of day of the event's first start. */
const setsItsOwnTimes = sql`(rrule like '%HOUR%' or rrule like '%MINUTE%')`;

export function mayStartWithin(span: Span, category: EventCategory | undefined) {
  return candidates(usuallyStartsWithin(span), span, category);
}

export function usuallyStartsWithin(span: Span) {
  const dates = datesBetween(span.first.slice(0, 10), span.last.slice(0, 10));
  const onEachDate = dates.map((date) => {
    const start = sql`${date}::date + local_start::time`;

    return sql`((${start} between ${span.first} and ${span.last} or ${setsItsOwnTimes}) and ${allowsWeekdayOf(date)})`;
  });

  return sql<boolean>`(${sql.join(onEachDate, sql` or `)})`;
}

/** For what starts within the span, and has not ended by its last minute. */
export function mayRunPast(span: Span, category: EventCategory | undefined) {
  const [date, time] = [span.last.slice(0, 10), span.last.slice(11)];
  const isOvernight = sql`local_end::date > local_start::date`;
  const coversTheTime = sql`${time}::time between local_start::time and local_end::time`;

  return candidates(
    sql`${isOvernight} or ${setsItsOwnTimes} or (${coversTheTime} and ${allowsWeekdayOf(date)})`,
    span,
    category,
  );
}

function allowsWeekdayOf(date: string) {
  const namesIt = `%BYDAY=%${weekdays[dayOfWeek(date)]}%`;

  return sql`(rrule is null or rrule like ${namesIt} or rrule not like '%BYDAY=%')`;
}

/** A changed date may have any time and category, whatever its series has. */
function candidates(
  fitsTheTime: RawBuilder<unknown>,
  { first, last }: Span,
  category: EventCategory | undefined,
) {
  const fitsTheCategory = category ? sql`category = ${category}` : sql`true`;
  const hasChangedDate = sql`events.id in (
    select event_id from occurrence_changes
    where original_start between ${first} and ${last} or moved_start between ${first} and ${last}
  )`;

  return sql<boolean>`((${fitsTheCategory} and (${fitsTheTime})) or ${hasChangedDate})`;
}
