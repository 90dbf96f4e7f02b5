import {
  type Channels,
  type Favorite,
  hasRoomForFavorite,
  parishDefaultChannels,
} from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { parishSummaryColumns } from '../../parishes/details/columns';
import { getParish } from '../../parishes/details/get-parish';
import { changeAccount, changeChannels } from '../accounts/change-account';
import { optOut } from '../contacts/opt-outs';

export async function listFavorites({ db }: Context, userId: string): Promise<Favorite[]> {
  const rows = await db
    .selectFrom('favorites')
    .innerJoin('parishes', 'parishes.id', 'parishId')
    .select([...parishSummaryColumns, 'street', 'push', 'email', 'sms'])
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();

  return rows.map(({ push, email, sms, ...parish }) => ({
    ...parish,
    channels: { push, email, sms },
  }));
}

export function addFavorite(context: Context, userId: string, parishId: string): Promise<void> {
  return changeAccount(context, userId, async (transaction) => {
    const { db, clock } = transaction;
    await getParish(transaction, parishId);

    const favorites = await db
      .selectFrom('favorites')
      .select(['parishId', 'position'])
      .where('userId', '=', userId)
      .execute();

    if (favorites.some((favorite) => favorite.parishId === parishId)) return;
    if (!hasRoomForFavorite(favorites.length)) {
      throw new Refusal('favorites_full', 'Remove one to add another');
    }

    const position = Math.max(0, ...favorites.map((favorite) => favorite.position + 1));
    await db
      .insertInto('favorites')
      .values({ userId, parishId, position, addedAt: clock.now(), ...parishDefaultChannels })
      .execute();
  });
}

export function removeFavorite(
  context: Context,
  userId: string,
  parishId: string,
  { leaveGroups }: { leaveGroups: boolean },
): Promise<void> {
  return changeAccount(context, userId, async (transaction) => {
    const { db } = transaction;

    const removed = await db
      .deleteFrom('favorites')
      .where('userId', '=', userId)
      .where('parishId', '=', parishId)
      .returning(['userId', 'parishId'])
      .executeTakeFirst();
    if (removed) await optOut(transaction, removed, 'left');

    if (leaveGroups) {
      const groupIds = db.selectFrom('groups').select('id').where('parishId', '=', parishId);
      await db
        .deleteFrom('memberships')
        .where('userId', '=', userId)
        .where('groupId', 'in', groupIds)
        .execute();
    }
  });
}

export function orderFavorites(
  context: Context,
  userId: string,
  parishIds: string[],
): Promise<void> {
  return changeAccount(context, userId, async (transaction) => {
    // An id takes the place where it first appears, so one that was left out goes last.
    const favorites = await listFavorites(transaction, userId);
    const order = [...parishIds, ...favorites.map(({ id }) => id)];

    await transaction.db
      .updateTable('favorites')
      .set({ position: sql`array_position(${order}::text[], parish_id) - 1` })
      .where('userId', '=', userId)
      .execute();
  });
}

export function setParishChannels(
  context: Context,
  userId: string,
  parishId: string,
  changes: Partial<Channels>,
): Promise<void> {
  return changeAccount(context, userId, async (transaction, account) => {
    const favorites = await listFavorites(transaction, userId);
    const favorite = favorites.find(({ id }) => id === parishId);
    if (!favorite) throw new Refusal('not_found', 'This parish is not one of your favorites');

    await transaction.db
      .updateTable('favorites')
      .set(changeChannels(account, favorite.channels, changes))
      .where('userId', '=', userId)
      .where('parishId', '=', parishId)
      .execute();
  });
}
