import type { Parish } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { listChurches } from '../churches/churches';
import { parishColumns } from './columns';

export async function getParish({ db, clock }: Context, id: string): Promise<Parish> {
  const confirmedDays = sql<string[]>`array(
    select date::text from confirmed_days
    where parish_id = parishes.id and date >= ${clock.now()}::timestamptz - interval '2 days'
  )`;

  const parish = await db
    .selectFrom('parishes')
    .select([...parishColumns, 'timesConfirmedAt', 'closedAt', confirmedDays.as('confirmedDays')])
    .where('id', '=', id)
    .executeTakeFirst();

  if (!parish) throw new Refusal('not_found', 'No parish has this id');
  return {
    ...parish,
    churches: await listChurches(db, [id]),
    timesConfirmedAt: parish.timesConfirmedAt?.toISOString() ?? null,
    closedAt: parish.closedAt?.toISOString(),
  };
}
