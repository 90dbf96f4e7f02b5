import type { Picture } from '@parish/contract';
import type { Context } from '../../../context';
import type { IncomingFile } from '../../../files/incoming-file';
import { pictureColumns, toPicture } from './pictures';
import { imageIdFor, type ImageRecord, type PreparedImage, prepareImage } from './prepare-image';

export function masterKey(imageId: string): string {
  return `${imageId}/master.jpg`;
}

/** Stores a parish's upload or, with no parish, a library picture. The same file is stored once. */
export async function storeUploadedImage(context: Context, file: IncomingFile): Promise<Picture> {
  return storePreparedImage(
    context,
    await context.fileReaders.read('picture', file, file.parishId),
  );
}

export async function storePreparedImage(context: Context, image: PreparedImage): Promise<Picture> {
  return (await reuseImage(context, image.id)) ?? addImage(context, image);
}

/** Stores the operator's own content, which is decoded in this process, and only if new. */
export async function storeImage(
  context: Context,
  parishId: string | null,
  bytes: Uint8Array,
): Promise<Picture> {
  const known = await reuseImage(context, imageIdFor(parishId, bytes));

  return known ?? addImage(context, await prepareImage(bytes, parishId));
}

async function reuseImage(context: Context, id: string): Promise<Picture | undefined> {
  const known = await context.db
    .updateTable('images')
    .set({ lastUsedAt: context.clock.now() })
    .where('id', '=', id)
    .returning(pictureColumns)
    .executeTakeFirst();

  return known && (await hasMaster(context, id)) ? toPicture(known) : undefined;
}

async function addImage(context: Context, image: PreparedImage): Promise<Picture> {
  await putMaster(context, image);

  return recordImage(context, image);
}

export function hasMaster({ imageStore }: Context, id: string): Promise<boolean> {
  return imageStore.exists(masterKey(id));
}

export async function putMaster(
  { db, imageStore }: Context,
  { id, jpeg }: { id: string; jpeg: Uint8Array },
) {
  await imageStore.put(masterKey(id), jpeg, { contentType: 'image/jpeg' });

  // If a known image's master was missing, the store is new or was emptied, and lacks the variants
  // too.
  await db.deleteFrom('imageVariants').where('imageId', '=', id).execute();
}

export async function recordImage({ db, clock }: Context, image: ImageRecord) {
  const { id, parishId, facts, words } = image;
  const now = clock.now();

  const row = await db
    .insertInto('images')
    .values({
      id,
      parishId,
      words,
      ...facts,
      ...usualFocalPoint(facts),
      createdAt: now,
      lastUsedAt: now,
    })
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

/** Heads are near the top, most of all in a tall picture. sharp's "attention" finds hands and hems. */
export function usualFocalPoint({ width, height }: { width: number; height: number }) {
  return { focalX: 0.5, focalY: height > width ? 0.15 : 0.3 };
}
