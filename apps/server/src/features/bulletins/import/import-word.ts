import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import type { IncomingFile } from '../../../files/incoming-file';
import { hasMaster, putMaster, recordImage } from '../../library/images/store-image';
import type { Author } from '../../parishes/activity/record-activity';
import { createBulletin } from '../editions/edit-bulletins';
import { getPublisher } from './get-publisher';

export async function previewWord(context: Context, parishId: string, file: IncomingFile) {
  const publisher = await getPublisher(context, parishId);
  const report = await context.fileReaders.read('wordPreview', file, publisher);

  return { ...report, bulletinId: null };
}

export async function importWord(
  context: Context,
  author: Author,
  parishId: string,
  file: IncomingFile,
  id?: string,
) {
  const publisher = await getPublisher(context, parishId);

  // Reading can take long, so it is done before the transaction takes a connection.
  const { report, images } = await context.fileReaders.read('word', file, publisher, parishId);

  const { title, editionDate, blocks } = report;
  const edition = { id, title, editionDate, coverArtId: null, blocks };

  return inTransaction(context, async (transaction) => {
    for (const image of images) await recordImage(transaction, image);
    const draft = await createBulletin(transaction, author, parishId, edition);

    // The files are written last, since a rollback would not delete them.
    for (const image of images) {
      if (!(await hasMaster(transaction, image.id))) await putMaster(transaction, image);
    }

    return { ...report, blocks: draft.blocks, bulletinId: draft.id };
  });
}
