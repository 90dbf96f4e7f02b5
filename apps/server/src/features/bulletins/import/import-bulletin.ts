import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Bulletin, Edition } from '@parish/contract';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import type { IncomingFile } from '../../../files/incoming-file';
import { withSpoolFolder } from '../../../http/spool';
import type { ImageRecord } from '../../library/images/prepare-image';
import { hasMaster, putMaster, recordImage } from '../../library/images/store-image';
import type { Author } from '../../parishes/activity/record-activity';
import { pictureIdsOf } from '../editions/check-edition';
import { recordCutouts } from '../editions/cutouts';
import { createBulletin } from '../editions/edit-bulletins';
import { getIssuingParish } from './issuing-parish';
import { withProgress } from './progress';
import { withSuggestions } from './suggestions';

interface NewDraft {
  id: string;
  parishId: string;
  edition: Edition;
  images: ImageRecord[];
  /** Where the images' files are. */
  folder: string;
  /** Aborts if staff cancel the import. */
  signal?: AbortSignal;
}

export async function previewImport(context: Context, parishId: string, file: IncomingFile) {
  const parish = await getIssuingParish(context, parishId);
  const report = await context.fileReaders.read('bulletinPreview', file, parish);

  return { ...report, bulletinId: null };
}

/** The report has the title and the date only as the file states them. */
export async function importBulletin(
  context: Context,
  author: Author,
  parishId: string,
  file: IncomingFile,
  id: string = randomUUID(),
) {
  const parish = await getIssuingParish(context, parishId);

  return withSpoolFolder((folder) =>
    withProgress(context, { parishId, bulletinId: id }, async (onProgress) => {
      // Reading can take long, so it is done before the transaction takes a connection.
      const { report, images } = await context.fileReaders.read(
        'bulletin',
        { ...file, onProgress },
        parish,
        { parishId, folder },
      );

      const edition = await withSuggestions(context, parish, report);
      const draft = await storeDraft(context, author, {
        id,
        parishId,
        edition,
        images,
        folder,
        signal: file.signal,
      });

      return { ...report, blocks: draft.blocks, bulletinId: id };
    }),
  );
}

function storeDraft(
  context: Context,
  author: Author,
  { id, parishId, edition, images, folder, signal }: NewDraft,
): Promise<Bulletin> {
  const usedIds = new Set(pictureIdsOf(edition));
  const used = images.filter((image) => usedIds.has(image.id));

  return inTransaction(context, async (transaction) => {
    for (const image of used) await recordImage(transaction, image);
    const draft = await createBulletin(transaction, author, parishId, { ...edition, id });
    await recordCutouts(transaction.db, draft);
    signal?.throwIfAborted();

    // The files are written last, since a rollback would not delete them.
    for (const image of used) {
      if (await hasMaster(transaction, image.id)) continue;

      await putMaster(transaction, { ...image, jpeg: await readFile(join(folder, image.id)) });
    }

    return draft;
  });
}
