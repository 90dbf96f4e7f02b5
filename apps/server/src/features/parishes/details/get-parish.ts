import { imagePath } from '@parish/contract';
import type { StaffParish } from '@parish/contract/office';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { parishColumns } from './columns';
import { selectChurches } from './select-churches';
import { selectPerpetualAdoration } from './select-perpetual-adoration';

export async function getParish(context: Context, id: string): Promise<StaffParish> {
  const { db, clock } = context;
  const churches = selectChurches(db).where('parishId', '=', id);
  const confirmedDays = sql<string[]>`array(
    select date::text from special_days
    where parish_id = parishes.id and saved_at is not null
      and date >= ${clock.now()}::timestamptz - interval '2 days'
  )`;
  const standingNotes = db
    .selectFrom('standingNotes')
    .select(['category', 'text'])
    .where('parishId', '=', id)
    .orderBy('position');
  const photo = db
    .selectFrom('images')
    .select(['id', 'width', 'height', 'thumbhash', 'focalX', 'focalY'])
    .where('id', '=', sql.ref<string>('parishes.photoId'));
  const hasStaff = sql<boolean>`exists (select from grants where parish_id = parishes.id)`;

  // Some calendars give each Sunday's Mass as a single event. A single one on a weekday does not
  // count. Those that end last are looked at first, to stop before the ended ones.
  const massTimesUnknown = sql<boolean>`(
    select id from events
    where parish_id = parishes.id and category = 'mass' and not occasion
      and (rrule is not null or to_char(local_start, 'Dy') = 'Sun')
    order by ends_by desc limit 1
  ) is null`;

  const parish = await db
    .selectFrom('parishes')
    .select([...parishColumns, 'colour', 'positionGiven', 'closedAt', 'version'])
    .select(['timesConfirmedAt', 'timesListedAt', 'livestreamUrl', 'sickCallPhone', 'officeHours'])
    .select(sql.ref<StaffParish['clergy']>('clergy').as('clergy'))
    .select(jsonObjectFrom(photo).as('photo'))
    .select([jsonArrayFrom(churches).as('churches'), confirmedDays.as('confirmedDays')])
    .select(jsonArrayFrom(standingNotes).as('standingNotes'))
    .select(jsonArrayFrom(selectPerpetualAdoration(context, id)).as('perpetualAdoration'))
    .select([hasStaff.as('hasStaff'), massTimesUnknown.as('massTimesUnknown')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'No parish has this id'));

  return {
    ...parish,
    photo: parish.photo && { ...parish.photo, url: imagePath(parish.photo.id) },
    timesConfirmedAt: parish.timesConfirmedAt?.toISOString() ?? null,
    timesListedAt: parish.timesListedAt?.toISOString() ?? null,
    closedAt: parish.closedAt?.toISOString(),
  };
}
