import { randomUUID } from 'node:crypto';
import { BulletinEdit, type Bulletin, type Edition } from '@parish/contract';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import type { Author } from '../../parishes/activity/record-activity';
import {
  changeBulletin,
  checkVersion,
  recordBulletinActivity,
  writeNextVersion,
} from './change-bulletin';
import { checkComplete, checkedColumns, pictureIdsOf } from './check-edition';
import { withoutPagesOfRemovedPhotos } from './cutouts';
import { keepPages } from './pages';
import { getBulletin } from './read-bulletins';
import { takeDownUnlessShown } from './take-down-picture';
import { noteRemovedUploads } from './unused-uploads';

const WrittenParts = BulletinEdit.omit({ version: true });

export async function createBulletin(
  context: Context,
  author: Author,
  parishId: string,
  { id = randomUUID(), ...edition }: Edition & { id?: string },
): Promise<Bulletin> {
  const now = context.clock.now();

  const isNew = await inTransaction(context, async ({ db }) => {
    const columns = await checkedColumns(db, parishId, edition);

    return db
      .insertInto('bulletins')
      .values({ id, parishId, ...columns, createdAt: now, updatedAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
  });

  const bulletin = await getBulletin(context, id);
  if (isNew) return bulletin;
  if (bulletin.parishId !== parishId) throw new Refusal('conflict', 'This ID is already in use');

  // A retry after a lost reply, which may carry further edits.
  return saveBulletin(context, author, id, { ...edition, version: 1 });
}

export function saveBulletin(
  context: Context,
  author: Author,
  id: string,
  { version, ...edit }: Edition & { version: number },
): Promise<Bulletin> {
  return changeBulletin(context, id, async (transaction, bulletin) => {
    let edition = keepPages(edit, bulletin);

    // A retry after a lost reply is not a conflict.
    if (writtenText(bulletin) === writtenText(edition)) return bulletin;

    checkVersion(bulletin, version);
    if (bulletin.status === 'published' || bulletin.schedule) checkComplete(edition);

    if (bulletin.status === 'published') {
      edition = await withoutPagesOfRemovedPhotos(transaction.db, bulletin, edition);
      await recordBulletinActivity(transaction, author, bulletin, 'corrected the bulletin');
    }

    const columns = await checkedColumns(transaction.db, bulletin.parishId, edition);
    const saved = await writeNextVersion(transaction, bulletin, columns);

    const keptIds = pictureIdsOf(saved);
    const removedIds = pictureIdsOf(bulletin).filter((pictureId) => !keptIds.includes(pictureId));
    await noteRemovedUploads(transaction, bulletin.parishId, removedIds);

    // The public has the links of a published edition's photos.
    if (bulletin.status === 'published') {
      await takeDownUnlessShown(transaction, bulletin.parishId, removedIds);
    }

    return saved;
  });
}

export function deleteDraft(context: Context, author: Author, id: string): Promise<void> {
  return changeBulletin(context, id, async (transaction, bulletin) => {
    if (bulletin.status === 'published') {
      throw new Refusal('bulletin_published', 'Withdraw this bulletin before deleting it');
    }

    await transaction.db.deleteFrom('bulletins').where('id', '=', id).execute();
    await recordBulletinActivity(transaction, author, bulletin, 'deleted the draft bulletin');
    await takeDownUnlessShown(transaction, bulletin.parishId, pictureIdsOf(bulletin));
  });
}

/** For comparing editions. Parsing drops what the server added, and puts the fields in one order. */
export function writtenText(edition: Edition): string {
  return JSON.stringify(WrittenParts.parse(edition));
}
