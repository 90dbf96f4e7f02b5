import { hash } from 'node:crypto';
import { wallTimeAt } from '@parish/contract';
import type { Schedule } from '@parish/contract/office';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { Refusal } from '../../../refusal';
import { getParish } from '../../parishes/details/get-parish';
import { startOfYesterday } from '../events/ends-by';
import { selectEvents } from '../events/stored-event';
import { datedTimesOf, regularTimesOf } from './event-of-times';
import { groupTimes, rowOf } from './rows';

export type StoredSchedule = Awaited<ReturnType<typeof loadSchedules>>[number];

/** Each parish with its regular times, and the events from which they were read. */
export async function loadSchedules({ db, clock }: Context, parishIds: string[]) {
  const parishes = await db
    .selectFrom('parishes')
    .select(['id as parishId', 'name', 'timezone', 'timesKeeper'])
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('churches').select(['id', 'name']).whereRef('parishId', '=', 'parishes.id'),
      ).as('churches'),
      jsonArrayFrom(
        selectFrom('standingNotes')
          .select(['category', 'text'])
          .whereRef('parishId', '=', 'parishes.id')
          .orderBy('position'),
      ).as('notes'),
    ])
    .where('id', '=', anyOf(parishIds))
    .execute();

  const allEvents = await selectEvents(db)
    .select('listed')
    .where('parishId', '=', anyOf(parishIds))
    .where('endsBy', '>=', startOfYesterday(clock))
    .where('category', '!=', 'event')
    .where((event) => event('occasion', '=', false).or('listed', '=', true))
    .where((event) => event('rrule', 'is not', null).or('listed', '=', true))
    .orderBy('events.id')
    .execute();
  const eventsByParish = Map.groupBy(allEvents, ({ parishId }) => parishId);

  return parishes.map((parish) => {
    const events = eventsByParish.get(parish.parishId) ?? [];
    const today = wallTimeAt(clock.now(), parish.timezone).slice(0, 10);

    return { ...parish, today, events, times: events.flatMap(regularTimesOf) };
  });
}

export async function loadSchedule(context: Context, parishId: string): Promise<StoredSchedule> {
  const [schedule] = await loadSchedules(context, [parishId]);
  if (!schedule) throw new Refusal('not_found', 'No parish has this id');

  return schedule;
}

/** A directory also lists single dates, such as Christmas. Those that have passed stay as they were. */
export function withDatedTimes(stored: StoredSchedule): StoredSchedule {
  const coming = stored.events.filter(
    ({ rrule, localStart }) => !rrule && localStart >= stored.today,
  );

  return { ...stored, times: [...stored.times, ...coming.flatMap(datedTimesOf)] };
}

export function toSchedule({ times, notes }: StoredSchedule): Schedule {
  // A hash changes with any regular time or note, by whichever route that was edited.
  const version = hash('sha1', JSON.stringify([times, notes]));

  return { rows: groupTimes(times).map(rowOf), notes, version };
}

/** As whom the caller keeps a parish's times. The publisher may only while it has no staff. */
export async function keeperOf(context: Context, { role }: Pick<Caller, 'role'>, parishId: string) {
  if (role !== null) return 'staff';

  const { hasStaff } = await getParish(context, parishId);
  if (hasStaff) throw new Refusal('not_permitted', 'Not permitted');

  return 'publisher';
}
