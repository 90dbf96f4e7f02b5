import { isTraditionalPrayer } from '@parish/liturgy/prayers';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';

/** Refuses an id that has never been a prayer's, in any language. */
export async function checkPrayerId({ db }: Context, id: string): Promise<void> {
  if (isTraditionalPrayer(id)) return;

  const added = await db
    .selectFrom('prayerEdits')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!added) throw new Refusal('not_found', 'There is no such prayer');
}
