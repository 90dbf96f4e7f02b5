import { wallTimeAt } from '@parish/contract';
import type { Context } from '../../../context';

export async function parishTimeNow({ db, clock }: Context, parishId: string): Promise<string> {
  const { timezone } = await db
    .selectFrom('parishes')
    .select('timezone')
    .where('id', '=', parishId)
    .executeTakeFirstOrThrow();

  return wallTimeAt(clock.now(), timezone);
}
