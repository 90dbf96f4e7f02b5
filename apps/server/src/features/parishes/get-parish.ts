import type { Parish } from '@parish/contract';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { listChurches } from '../churches/churches';
import { parishColumns } from './columns';

export async function getParish({ db }: Context, id: string): Promise<Parish> {
  const parish = await db
    .selectFrom('parishes')
    .select([...parishColumns, 'timesConfirmedAt', 'closedAt'])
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
