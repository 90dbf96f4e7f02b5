import { limits } from '@parish/contract';
import type { Context } from '../../../context';
import type { Address } from '../codes/address';

/** Call it just before an address is first claimed. The parishes that list it become its favorites. */
export async function makeContactMember({ db, clock }: Context, { kind, address }: Address) {
  const ties = await db
    .selectFrom('users')
    .innerJoin('contacts', (join) =>
      join.on((eb) =>
        eb('contacts.userId', '=', eb.ref('users.id')).or('contacts.phone', '=', address),
      ),
    )
    .select(['users.id as userId', 'contacts.parishId'])
    .distinct()
    .where(`users.${kind}`, '=', address)
    .where('users.hasSignedIn', '=', false)
    .limit(limits.favoriteParishes)
    .execute();
  if (ties.length === 0) return;

  await db
    .insertInto('favorites')
    .values(ties.map((tie, position) => ({ ...tie, position, addedAt: clock.now() })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
