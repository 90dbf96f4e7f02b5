import { addMinutes, type EventCategory } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Span } from '../events/span';
import { usuallyStartsWithin } from './candidates';

interface Wanted {
  category?: EventCategory;
  enough: number;
}

const minutesInDay = 24 * 60;

const secondStretchMinutes = 30;

/**
 * The span in pieces, to be searched in turn. The first is about as long as it takes to fill a
 * page, which in a city may be minutes. In case that falls short, ever longer ones follow.
 */
export async function stretchesOf(db: Database, parishIds: string[], span: Span, wanted: Wanted) {
  const stretches: Span[] = [];
  let { first } = span;

  const guess = await guessMinutesToFill(db, parishIds, first, wanted);
  let minutes = guess ?? minutesInDay;
  let nextMinutes = guess === undefined ? 2 * minutesInDay : secondStretchMinutes;

  while (first <= span.last) {
    const last = addMinutes(first, minutes);
    stretches.push({ first, last: last < span.last ? last : span.last });
    first = addMinutes(last, 1);
    minutes = nextMinutes;
    nextMinutes *= 4;
  }

  return stretches;
}

/**
 * Goes by each event's time of day and weekdays. A wrong guess costs time, never a result.
 * Undefined when a day is not enough.
 */
async function guessMinutesToFill(
  db: Database,
  parishIds: string[],
  first: string,
  { category, enough }: Wanted,
) {
  const laterInTheDay = sql`date_part('epoch', local_start::time - ${first.slice(11)}::time)::int / 60`;
  const wait = sql<number>`(${laterInTheDay} + ${minutesInDay}) % ${minutesInDay}`;

  const lastNeeded = await db
    .selectFrom('events')
    .select(wait.as('minutes'))
    .where(sql<boolean>`parish_id = any(${parishIds})`)
    .where((eb) => eb.and({ category }))
    .where(usuallyStartsWithin({ first, last: addMinutes(first, minutesInDay) }))
    .orderBy('minutes')
    // Some will have no date that day, such as a First Friday Mass.
    .offset(Math.ceil(enough * 1.25))
    .limit(1)
    .executeTakeFirst();

  return lastNeeded?.minutes;
}
