import { imageWidthFor } from '@parish/contract';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { encodeVariant } from './encode';
import { masterKey } from './store-image';

// Each variant in the making holds memory and a database connection.
const inTurn = pLimit(2);

/** The WebP to show this many pixels wide. The first request for it makes it. */
export async function getVariant(context: Context, imageId: string, pixels: number) {
  const madeWidths = sql<number[]>`array(select width from image_variants where image_id = id)`;
  const image = await context.db
    .selectFrom('images')
    .select(['width', madeWidths.as('madeWidths')])
    .where('id', '=', imageId)
    .executeTakeFirst();
  if (!image) throw new Refusal('not_found', 'No picture has this id');

  const width = imageWidthFor(Math.min(pixels, image.width));
  if (!image.madeWidths.includes(width)) await inTurn(() => makeVariant(context, imageId, width));

  return context.imageStore.getBytes(variantKey(imageId, width));
}

// A second request, on any copy of the server, waits at the insert until the first has committed.
async function makeVariant({ db, imageStore }: Context, imageId: string, width: number) {
  await db.transaction().execute(async (transaction) => {
    const isFirst = await transaction
      .insertInto('imageVariants')
      .values({ imageId, width })
      .onConflict((conflict) => conflict.doNothing())
      .returning('width')
      .executeTakeFirst();
    if (!isFirst) return;

    const master = await imageStore.getBytes(masterKey(imageId));
    const variant = await encodeVariant(master, width);
    await imageStore.put(variantKey(imageId, width), variant, { contentType: 'image/webp' });
  });
}

function variantKey(imageId: string, width: number): string {
  return `${imageId}/${width}.webp`;
}
