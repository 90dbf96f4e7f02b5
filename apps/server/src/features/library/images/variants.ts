import { sql } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { encodeVariant } from './encode';
import { masterKey } from './store-image';

interface StoredImage {
  id: string;
  parishId: string | null;
  width: number;
  madeWidths: number[];
}

export async function getImage({ db }: Context, id: string): Promise<StoredImage> {
  const madeWidths = sql<number[]>`array(select width from image_variants where image_id = id)`;
  const image = await db
    .selectFrom('images')
    .select(['id', 'parishId', 'width', madeWidths.as('madeWidths')])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!image) throw new Refusal('not_found', 'No picture has this id');

  return image;
}

/** The WebP in one of the kept widths. The first request for it makes it. */
export async function getVariant(context: Context, image: StoredImage, width: number) {
  if (!image.madeWidths.includes(width)) await makeVariant(context, image.id, width);

  const stored = await context.imageStore.getBytes(variantKey(image.id, width));
  if (isWholeWebp(stored)) return stored;

  // A power cut can leave a file empty or cut short.
  return writeVariant(context, image.id, width);
}

/** It is not stored, since an email is mostly opened within a day or two. */
export async function makeJpeg({ imageStore }: Context, image: StoredImage, width: number) {
  return encodeVariant(await imageStore.getBytes(masterKey(image.id)), width, 'jpeg');
}

// A second request, on any copy of the server, waits at the insert until the first has committed.
async function makeVariant(context: Context, imageId: string, width: number) {
  await inTransaction(context, async ({ db }) => {
    const isFirst = await db
      .insertInto('imageVariants')
      .values({ imageId, width })
      .onConflict((conflict) => conflict.doNothing())
      .returning('width')
      .executeTakeFirst();

    if (isFirst) await writeVariant(context, imageId, width);
  });
}

async function writeVariant({ imageStore }: Context, imageId: string, width: number) {
  const master = await imageStore.getBytes(masterKey(imageId));
  const variant = await encodeVariant(master, width, 'webp');

  await imageStore.put(variantKey(imageId, width), variant, { contentType: 'image/webp' });
  return variant;
}

/** A WebP file's header is "RIFF", and then the number of bytes that follow the header. */
function isWholeWebp({ buffer, byteOffset, length }: Uint8Array): boolean {
  const headerLength = 8;
  if (length <= headerLength) return false;

  return new DataView(buffer, byteOffset).getUint32(4, true) === length - headerLength;
}

function variantKey(imageId: string, width: number): string {
  return `${imageId}/${width}.webp`;
}
