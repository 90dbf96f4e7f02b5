import { createHash } from 'node:crypto';
import type { Bulletin, Edition } from '@parish/contract';
import type { BulletinCopy, BulletinCopying } from '@parish/contract/office';
import { noteUseOfScope, scopeOf } from '../../../auth/scope';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { withOwnTimes } from '../../schedule/bulletin-schedules/calendar-rows';
import { checkVersion, recordBulletinActivity } from '../editions/change-bulletin';
import { createBulletin, saveBulletin, writtenText } from '../editions/edit-bulletins';
import { publishBulletin } from '../editions/publish-bulletin';
import { getBulletin, noSuchBulletin } from '../editions/read-bulletins';
import { copyPictureFiles, copyPictureRows, listUploadsOf, type Upload } from './copy-pictures';

interface Source {
  bulletin: Bulletin;
  uploads: Upload[];
  /** Its own id, unless it is itself a copy. */
  originalId: string;
  publishing: BulletinCopying['publishing'];
}

/** Every parish gets its copy, or none does. A parish never has two copies of one edition. */
export function copyBulletin(
  context: Context,
  caller: Caller,
  id: string,
  { parishIds, version, publishing }: BulletinCopying,
): Promise<BulletinCopy[]> {
  // Sorted, since publishing takes a lock on each parish.
  const targetIds = [...new Set(parishIds)].toSorted();

  return inTransaction(context, async (transaction) => {
    for (const parishId of targetIds) await checkIsStaff(transaction, caller, parishId);

    const originalId = await getOriginalId(transaction, id);
    await takeAdvisoryLock(transaction.db, `bulletin copies:${originalId}`);

    const bulletin = await getBulletin(transaction, id);
    if (version !== undefined) checkVersion(bulletin, version);

    const uploads = await listUploadsOf(transaction, bulletin);
    const source = { bulletin, uploads, originalId, publishing };

    const copies = [];
    for (const parishId of targetIds) {
      copies.push(await copyToParish(transaction, caller, source, parishId));
    }

    // The files are written last, since a rollback would not delete them.
    for (const { parishId, wasLeftAlone } of copies) {
      if (!wasLeftAlone) await copyPictureFiles(transaction, uploads, parishId);
    }

    return copies;
  });
}

async function copyToParish(
  transaction: Context,
  caller: Caller,
  { bulletin, uploads, originalId, publishing }: Source,
  parishId: string,
): Promise<BulletinCopy> {
  const earlier = await lockEarlierCopy(transaction, originalId, parishId);

  if (earlier) {
    const isSource = earlier.id === bulletin.id;
    const isEdited = digestOf(earlier) !== earlier.copiedDigest;
    // Whoever asks for drafts does not mean to change what a parish publishes.
    const wouldGoPublic = !publishing && (earlier.status === 'published' || earlier.schedule);

    if (isSource || isEdited || wouldGoPublic) return { ...earlier, wasLeftAlone: true };
  }

  const blocks = await withOwnTimes(transaction, { parishId, blocks: bulletin.blocks });
  const edition = await copyPictureRows(transaction, { ...bulletin, blocks }, uploads, parishId);
  let copy = earlier
    ? await saveBulletin(transaction, caller, earlier.id, { ...edition, version: earlier.version })
    : await createBulletin(transaction, caller, parishId, edition);

  await transaction.db
    .updateTable('bulletins')
    .set({ originalId, copiedDigest: digestOf(copy) })
    .where('id', '=', copy.id)
    .execute();

  if (!earlier) await recordBulletinActivity(transaction, caller, copy, 'copied in the bulletin');
  if (publishing) copy = await publishBulletin(transaction, caller, copy.id, publishing);

  return { ...copy, wasLeftAlone: false };
}

async function checkIsStaff({ db }: Context, { userId }: Caller, parishId: string) {
  const scope = await scopeOf(db, userId, parishId);
  if (scope !== 'parish') throw new Refusal('not_permitted', 'Not permitted');

  await noteUseOfScope(db, { userId, scope }, parishId);
}

async function getOriginalId({ db }: Context, id: string): Promise<string> {
  const { originalId } = await db
    .selectFrom('bulletins')
    .select('originalId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(noSuchBulletin);

  return originalId ?? id;
}

/** It finds the original too, which has no digest and so is never replaced. */
async function lockEarlierCopy(transaction: Context, originalId: string, parishId: string) {
  const row = await transaction.db
    .selectFrom('bulletins')
    .select(['id', 'copiedDigest'])
    .where('parishId', '=', parishId)
    .where((eb) => eb.or({ id: originalId, originalId }))
    .forUpdate()
    .executeTakeFirst();

  return row && { ...row, ...(await getBulletin(transaction, row.id)) };
}

function digestOf(edition: Edition): string {
  return createHash('sha256').update(writtenText(edition)).digest('hex');
}
