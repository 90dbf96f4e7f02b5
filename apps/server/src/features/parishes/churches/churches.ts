import { isDeepStrictEqual } from 'node:util';
import { limits } from '@parish/contract';
import type { ChurchEdit, NewChurch, StaffChurch } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { searchColumnsOf } from '../../../text/search-words';
import { type Author, recordActivity } from '../activity/record-activity';
import { changeParish } from '../details/change-parish';
import { churchColumns, selectChurches } from '../details/select-churches';
import { placeChurch, placeEditedChurch } from './place-church';

export function listChurches(db: Database, parishIds: string[]): Promise<StaffChurch[]> {
  return selectChurches(db).where('parishId', '=', anyOf(parishIds)).execute();
}

/** Within a transaction, it also keeps the church from being removed meanwhile. */
export async function checkChurch(db: Database, parishId: string, churchId?: string | null) {
  if (!churchId) return;

  await db
    .selectFrom('churches')
    .select('id')
    .where('id', '=', churchId)
    .where('parishId', '=', parishId)
    .forKeyShare()
    .executeTakeFirstOrThrow(
      () => new Refusal('unknown_church', "The church must be one of this parish's churches"),
    );
}

export function addChurch(
  context: Context,
  author: Author,
  parishId: string,
  church: NewChurch,
): Promise<StaffChurch> {
  return changeParish(context, parishId, async (transaction) => {
    const churches = await listChurches(transaction.db, [parishId]);
    if (churches.length >= limits.churchesPerParish) {
      throw new Refusal(
        'conflict',
        `A parish can add ${limits.churchesPerParish} churches at most`,
      );
    }

    await recordActivity(transaction, author, {
      parishId,
      action: 'added the church',
      subject: church.name,
    });

    return transaction.db
      .insertInto('churches')
      .values({
        ...(await placeChurch(transaction.db, church)),
        ...searchColumnsOf(church),
        parishId,
      })
      .returning(churchColumns)
      .executeTakeFirstOrThrow();
  });
}

export function editChurch(
  context: Context,
  author: Author,
  id: string,
  { version, ...edit }: ChurchEdit,
): Promise<StaffChurch> {
  return inTransaction(context, async (transaction) => {
    const { db } = transaction;
    const { parishId, ...before } = await db
      .selectFrom('churches')
      .select([...churchColumns, 'parishId'])
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(noSuchChurch);
    const church = await placeEditedChurch(db, edit);

    // A retry after a lost reply is not a conflict.
    if (isDeepStrictEqual({ ...before, ...church }, before)) return before;
    if (version !== before.version) {
      throw new Refusal('edited_meanwhile', 'Someone else has just changed this church');
    }

    await recordActivity(transaction, author, {
      parishId,
      action: 'changed the church',
      subject: church.name,
    });

    return db
      .updateTable('churches')
      .set({ ...church, ...searchColumnsOf(church), version: version + 1 })
      .where('id', '=', id)
      .returning(churchColumns)
      .executeTakeFirstOrThrow();
  });
}

/** Its events must be moved first, or they would send people to the wrong address. */
export async function removeChurch(context: Context, author: Author, id: string): Promise<void> {
  const { parishId } = await context.db
    .selectFrom('churches')
    .select('parishId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(noSuchChurch);

  return changeParish(context, parishId, async (transaction) => {
    const { db } = transaction;
    const { name } = await db
      .selectFrom('churches')
      .select('name')
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirstOrThrow(noSuchChurch);

    const heldThere = await db
      .selectFrom('events')
      .leftJoin('occurrenceChanges', 'eventId', 'events.id')
      .select('title')
      .where('events.parishId', '=', parishId)
      .where(sql<boolean>`${id} in (church_id, details ->> 'churchId')`)
      .limit(1)
      .executeTakeFirst();
    if (heldThere) {
      throw new Refusal('church_in_use', `"${heldThere.title}" is at this church. Move it first.`);
    }

    await db.deleteFrom('churches').where('id', '=', id).execute();
    await recordActivity(transaction, author, {
      parishId,
      action: 'removed the church',
      subject: name,
    });
  });
}

function noSuchChurch() {
  return new Refusal('not_found', 'No church has this id');
}
