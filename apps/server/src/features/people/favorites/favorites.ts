import { type Channels, type Favorite, hasRoomForFavorite } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { parishSummaryColumns } from '../../parishes/details/columns';
import { getParish } from '../../parishes/details/get-parish';
import { changeAccount } from '../accounts/change-account';
import { chooseChannels, storeParishChoice } from '../choices/choose-channels';
import { leaveGroup } from '../choices/leave-group';
import { backfillInbox } from '../lists/backfill-inbox';
import { parishChannels } from '../lists/channels';

export async function listFavorites({ db }: Context, userId: string): Promise<Favorite[]> {
  const rows = await db
    .selectFrom('favorites')
    .innerJoin('parishes', 'parishes.id', 'favorites.parishId')
    .leftJoin('parishChoices', (join) =>
      join
        .onRef('parishChoices.parishId', '=', 'parishes.id')
        .on('parishChoices.userId', '=', userId),
    )
    .select([...parishSummaryColumns, 'street', ...parishChannels])
    .where('favorites.userId', '=', userId)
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
      .values({ userId, parishId, position, addedAt: clock.now() })
      .execute();
    await storeParishChoice(transaction, userId, parishId, { hasLeft: false });
    await backfillInbox(transaction, userId, parishId);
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
      .returning('parishId')
      .executeTakeFirst();
    if (removed)
      await storeParishChoice(transaction, userId, parishId, { hasLeft: true, sms: null });
    if (!leaveGroups) return;

    const memberships = await listMembershipsAt(transaction, userId, parishId);
    for (const { groupId } of memberships) await leaveGroup(transaction, userId, groupId);
  });
}

/** Requests and archived groups count too, since either may yet bring messages. */
export function listMembershipsAt({ db }: Context, userId: string, parishId: string) {
  return db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select('groupId')
    .where((eb) => eb.and({ userId, parishId }))
    .execute();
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
  return changeAccount(context, userId, async (transaction) => {
    const favorites = await listFavorites(transaction, userId);
    const favorite = favorites.find(({ id }) => id === parishId);
    if (!favorite) throw new Refusal('not_found', 'This parish is not one of your favorites');

    // Email is on by default even without an address, and sending that back is no choice.
    const email = changes.email === favorite.channels.email ? undefined : changes.email;

    await chooseChannels(transaction, userId, { parishId, groupId: null }, { ...changes, email });
  });
}
