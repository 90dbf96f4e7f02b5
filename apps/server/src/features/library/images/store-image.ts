import { createHash } from 'node:crypto';
import type { Picture } from '@parish/contract';
import pLimit from 'p-limit';
import type { Context } from '../../../context';
import { checkHeader, encodeMaster, encodePreview } from './encode';
import { pictureColumns, toPicture } from './pictures';

// A camera's picture is large once decoded, so a process takes one at a time.
const enqueue = pLimit(1);

export type PreparedImage = Awaited<ReturnType<typeof prepareImage>>;

export function masterKey(imageId: string): string {
  return `${imageId}/master.jpg`;
}

/** Stores a parish's upload or, with no parish, a library picture. The same file is stored once. */
export async function storeImage(
  context: Context,
  parishId: string | null,
  bytes: Uint8Array,
): Promise<Picture> {
  const known = await context.db
    .updateTable('images')
    .set({ lastUsedAt: context.clock.now() })
    .where('id', '=', idFor(parishId, bytes))
    .returning(pictureColumns)
    .executeTakeFirst();
  if (known && (await hasMaster(context, known.id))) return toPicture(known);

  const image = await prepareImage(parishId, bytes);
  await putMaster(context, image);
  return recordImage(context, image);
}

/** The slow part of storing a picture. It needs no database connection, and stores nothing. */
export async function prepareImage(parishId: string | null, bytes: Uint8Array) {
  await checkHeader(bytes);
  const { jpeg, ...facts } = await enqueue(() => encodeMaster(bytes));

  return { id: idFor(parishId, bytes), parishId, jpeg, facts };
}

export function hasMaster({ imageStore }: Context, id: string): Promise<boolean> {
  return imageStore.exists(masterKey(id));
}

export async function putMaster({ db, imageStore }: Context, { id, jpeg }: PreparedImage) {
  await imageStore.put(masterKey(id), jpeg, { contentType: 'image/jpeg' });

  // If a known image's master was missing, the store is new or was emptied, and lacks the variants
  // too.
  await db.deleteFrom('imageVariants').where('imageId', '=', id).execute();
}

export async function recordImage({ db, clock }: Context, { id, parishId, facts }: PreparedImage) {
  const now = clock.now();

  const row = await db
    .insertInto('images')
    .values({ id, parishId, ...facts, ...usualFocalPoint(facts), createdAt: now, lastUsedAt: now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ lastUsedAt: now }))
    .returning(pictureColumns)
    .executeTakeFirstOrThrow();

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
  const small = await enqueue(() => encodePreview(bytes));

  return `data:image/webp;base64,${small.toString('base64')}`;
}

/** Heads are near the top, most of all in a tall picture. sharp's "attention" finds hands and hems. */
export function usualFocalPoint({ width, height }: { width: number; height: number }) {
  return { focalX: 0.5, focalY: height > width ? 0.15 : 0.3 };
}

// The id is a hash of the content, so an address never shows another picture.
function idFor(parishId: string | null, bytes: Uint8Array): string {
  const owner = parishId ?? 'library';

  return createHash('sha256').update(owner).update(bytes).digest('hex').slice(0, 32);
}
