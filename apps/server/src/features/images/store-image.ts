import { createHash } from 'node:crypto';
import type { Picture } from '@parish/contract';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { checkHeader, encodeMaster, encodePreview } from './encode';
import { pictureColumns, toPicture } from './pictures';

// A camera's picture is large once decoded, so a process takes one at a time.
const inTurn = pLimit(1);

export function masterKey(imageId: string): string {
  return `${imageId}/master.jpg`;
}

/** Stores a parish's upload or, with no parish, a library picture. The same file is stored once. */
export async function storeImage(
  { db, imageStore, clock }: Context,
  parishId: string | null,
  bytes: Uint8Array,
): Promise<Picture> {
  const id = idFor(parishId ?? 'library', bytes);

  const known = await db
    .updateTable('images')
    .set({ lastUsedAt: clock.now() })
    .where('id', '=', id)
    .returning(pictureColumns)
    .executeTakeFirst();
  if (known && (await imageStore.exists(masterKey(id)))) return toPicture(known);

  await checkHeader(bytes);
  const { jpeg, ...facts } = await inTurn(() => encodeMaster(bytes));
  await imageStore.put(masterKey(id), jpeg, { contentType: 'image/jpeg' });

  // A store that lacked a known master is a new or emptied one, and lacks the variants too.
  if (known) await db.deleteFrom('imageVariants').where('imageId', '=', id).execute();

  const row = { id, ...facts, ...usualFocalPoint(facts) };
  await db
    .insertInto('images')
    .values({ ...row, parishId, createdAt: clock.now(), lastUsedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  return toPicture(row);
}

/** The row goes last, so that files which could not be deleted are not forgotten. */
export async function deleteImage({ db, imageStore }: Context, id: string): Promise<void> {
  await imageStore.deleteFolder(id);
  await db.deleteFrom('images').where('id', '=', id).execute();
}

/** A small copy as a `data:` address. It refuses what `storeImage` would, and stores nothing. */
export async function previewImage(bytes: Uint8Array): Promise<string> {
  await checkHeader(bytes);
  const small = await inTurn(() => encodePreview(bytes));

  return `data:image/webp;base64,${small.toString('base64')}`;
}

/** Heads are near the top, most of all in a tall picture. sharp's "attention" finds hands and hems. */
export function usualFocalPoint({ width, height }: { width: number; height: number }) {
  return { focalX: 0.5, focalY: height > width ? 0.15 : 0.3 };
}

// Other bytes get another id, so a picture's address can be cached for ever.
function idFor(owner: string, bytes: Uint8Array): string {
  return createHash('sha256').update(owner).update(bytes).digest('hex').slice(0, 32);
}
