import { triduumDatesOf } from '@parish/liturgy/calendar';
import { sql } from 'kysely';
import type { Context } from '../../../context';

export function selectPerpetualAdoration({ db, clock }: Context, parishId: string) {
  const closedDates = sql<string[]>`array(
    select date::text from (
      select date from special_days where parish_id = events.parish_id and closed
      union
      select original_start::date from occurrence_changes where event_id = events.id and cancelled
    ) as closures
    where date >= ${clock.now()}::timestamptz - interval '2 days'
    order by date
  )`;

  const year = clock.now().getUTCFullYear();
  const triduumDates = sql<string[]>`${[year, year + 1].flatMap(triduumDatesOf)}::text[]`;

  return db
    .selectFrom('events')
    .select(['churchId', 'location', 'notes'])
    .select([sql<string>`local_start::date`.as('since'), closedDates.as('closedDates')])
    .select(triduumDates.as('triduumDates'))
    .where('parishId', '=', parishId)
    .where('perpetual', 'is', true)
    .orderBy('churchId', (order) => order.nullsFirst())
    .orderBy('id');
}
