import { limits, parishDefaultChannels } from '@parish/contract';
import type { Context } from '../../../context';

/**
 * Call it just before an address is first claimed. The parishes that imported it become its
 * favorites, with email off where it had unsubscribed.
 */
export async function makeContactMember({ db, clock }: Context, email: string): Promise<void> {
  const ties = await db
    .selectFrom('users')
    .innerJoin('contacts', 'contacts.userId', 'users.id')
    .leftJoin('optOuts', (join) =>
      join
        .onRef('optOuts.userId', '=', 'users.id')
        .onRef('optOuts.parishId', '=', 'contacts.parishId'),
    )
    .select(['contacts.userId', 'contacts.parishId', 'optOuts.reason'])
    .where('users.email', '=', email)
    .where('users.hasSignedIn', '=', false)
    .limit(limits.favoriteParishes)
    .execute();
  if (ties.length === 0) return;

  const favorites = ties.map(({ reason, ...tie }, position) => ({
    ...tie,
    ...parishDefaultChannels,
    email: reason === null,
    position,
    addedAt: clock.now(),
  }));

  await db
    .insertInto('favorites')
    .values(favorites)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
