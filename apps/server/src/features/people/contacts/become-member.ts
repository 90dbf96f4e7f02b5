import { limits } from '@parish/contract';
import type { Context } from '../../../context';
import type { Address } from '../codes/address';
import { backfillInbox } from '../lists/backfill-inbox';
import { findWithdrawn } from '../lists/withdrawn-addresses';

/**
 * Call it just before an address is first claimed. The parishes that list it become its favorites,
 * unless it is listed only for a group, or its owner has left them or once withdrew the address.
 */
export async function makeContactMember(context: Context, { kind, address }: Address) {
  const { db, clock } = context;

  const withdrawn = await findWithdrawn(context, [address]);
  if (withdrawn.has(address)) return;

  const ties = await db
    .selectFrom('users')
    .innerJoin('contacts', (join) =>
      join.on((eb) =>
        eb('contacts.userId', '=', eb.ref('users.id')).or('contacts.phone', '=', address),
      ),
    )
    .leftJoin('parishChoices', (join) =>
      join
        .onRef('parishChoices.userId', '=', 'users.id')
        .onRef('parishChoices.parishId', '=', 'contacts.parishId'),
    )
    .select(['users.id as userId', 'contacts.parishId'])
    .distinct()
    .where(`users.${kind}`, '=', address)
    .where('users.hasSignedIn', '=', false)
    .where('contacts.source', '!=', 'group')
    .where('hasLeft', 'is not', true)
    .limit(limits.favoriteParishes)
    .execute();
  if (ties.length === 0) return;

  await db
    .insertInto('favorites')
    .values(ties.map((tie, position) => ({ ...tie, position, addedAt: clock.now() })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  for (const { userId, parishId } of ties) await backfillInbox(context, userId, parishId);
}
