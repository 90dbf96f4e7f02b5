// A copy has its own uploads, so that neither parish can take a picture out of the other's edition.
import { imageIdIn, imagePath, type Bulletin, type Edition } from '@parish/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import type { Images } from '../../../db/tables';
import { imageIdFor } from '../../library/images/prepare-image';
import { hasMaster, masterKey, putMaster } from '../../library/images/store-image';
import { pictureIdsOf } from '../editions/check-edition';

export type Upload = Selectable<Images>;

/** Library art is not among them. None is deleted until the transaction ends. */
export function listUploadsOf({ db }: Context, bulletin: Bulletin): Promise<Upload[]> {
  return db
    .selectFrom('images')
    .selectAll()
    .where('parishId', '=', bulletin.parishId)
    .where('id', '=', anyOf(pictureIdsOf(bulletin)))
    .forKeyShare()
    .execute();
}

/** Gives the parish a row for each upload, and resolves to the edition that shows those instead. */
export async function copyPictureRows(
  { db, clock }: Context,
  { title, editionDate, coverArtId, blocks, pages }: Bulletin,
  uploads: Upload[],
  parishId: string,
): Promise<Edition> {
  const now = clock.now();

  for (const upload of uploads) {
    const id = idOfCopy(parishId, upload.id);
    const cutoutIds = upload.cutoutIds.map((cutoutId) => idOfCopy(parishId, cutoutId));

    await db
      .insertInto('images')
      .values({ ...upload, id, parishId, cutoutIds, createdAt: now, lastUsedAt: now })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ lastUsedAt: now }))
      .execute();
  }

  function withOwnPicture<Part extends { imageUrl?: string }>(part: Part): Part {
    const upload = uploads.find(({ id }) => id === imageIdIn(part.imageUrl ?? ''));

    return upload ? { ...part, imageUrl: imagePath(idOfCopy(parishId, upload.id)) } : part;
  }

  return {
    title,
    editionDate,
    coverArtId,
    blocks: blocks.map(withOwnPicture),
    pages: pages.map((page) => ({
      ...withOwnPicture(page),
      setAside: page.setAside.map(withOwnPicture),
    })),
  };
}

export async function copyPictureFiles(context: Context, uploads: Upload[], parishId: string) {
  for (const upload of uploads) {
    const id = idOfCopy(parishId, upload.id);
    if (await hasMaster(context, id)) continue;

    await putMaster(context, { id, jpeg: await context.imageStore.getBytes(masterKey(upload.id)) });
  }
}

// An upload's id is a hash of its content, and so can stand for it.
function idOfCopy(parishId: string, uploadId: string): string {
  return imageIdFor(parishId, Buffer.from(uploadId));
}
