import type { Parish } from '@parish/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { prepare, type Given } from '../../db/prepared';
import { Refusal } from '../../refusal';
import { selectChurches } from '../churches/churches';
import { parishColumns } from './columns';

const loadParish = prepare((db, given: Given<{ id: string; now: Date }>) => {
  const churches = selectChurches(db).where('parishId', '=', given('id'));
  const confirmedDays = sql<string[]>`array(
    select date::text from confirmed_days
    where parish_id = parishes.id and date >= ${given('now')}::timestamptz - interval '2 days'
  )`;

  return db
    .selectFrom('parishes')
    .select([...parishColumns, 'timesConfirmedAt', 'closedAt'])
    .select([jsonArrayFrom(churches).as('churches'), confirmedDays.as('confirmedDays')])
    .where('id', '=', given('id'));
});

export async function getParish({ db, clock }: Context, id: string): Promise<Parish> {
  const [parish] = await loadParish(db, { id, now: clock.now() });
  if (!parish) throw new Refusal('not_found', 'No parish has this id');

  return {
    ...parish,
    timesConfirmedAt: parish.timesConfirmedAt?.toISOString() ?? null,
    closedAt: parish.closedAt?.toISOString(),
  };
}
