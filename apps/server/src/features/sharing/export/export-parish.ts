import type { Context } from '../../../context';
import { streamZip } from '../../../files/zip';
import { getBulletin } from '../../bulletins/editions/read-bulletins';
import { masterKey } from '../../library/images/store-image';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { getParish } from '../../parishes/details/get-parish';
import { sheetsOf, toCsv } from './sheets';

const missingPicturesNote =
  'These pictures are not on the server. Whoever runs it may be able to restore them from a backup.';

/** A ZIP file as a stream, so that one picture at a time is in memory. */
export async function exportParish(context: Context, author: Author, parishId: string) {
  await recordActivity(context, author, {
    parishId,
    action: 'exported the parish’s content and contacts',
  });

  return streamZip(reportingErrors(context, filesOf(context, parishId)));
}

/** Once a reply has begun, an error cuts it short without reaching Fastify's error handler. */
async function* reportingErrors<File>({ reportError }: Context, files: AsyncIterable<File>) {
  try {
    yield* files;
  } catch (cause) {
    reportError(new Error('An export broke off', { cause }));
    throw cause;
  }
}

async function* filesOf(context: Context, parishId: string) {
  const { db } = context;

  yield { name: 'parish.json', input: toJson(await getParish(context, parishId)) };

  for (const [name, query] of Object.entries(sheetsOf(db, parishId))) {
    yield { name, input: toCsv(await query.execute()) };
  }

  const bulletins = db.selectFrom('bulletins').where('parishId', '=', parishId);
  const covers = bulletins
    .innerJoin('artworks', 'artworks.id', 'coverArtId')
    .select('imageId as id');
  const uploads = db.selectFrom('images').select('id').where('parishId', '=', parishId);
  // A message to several parishes has the uploads of only one.
  const flyers = db
    .selectFrom('flyerPages')
    .innerJoin('messages', 'messages.id', 'messageId')
    .select('imageId as id')
    .where('parishId', '=', parishId);
  const pictures = await uploads.union(covers).union(flyers).execute();

  for (const { id, number } of await bulletins.select(['id', 'number']).execute()) {
    const bulletin = await getBulletin(context, id);
    pictures.push(...bulletin.blocks.flatMap(({ picture }) => picture ?? []));

    yield {
      name: `bulletins/${bulletin.editionDate ?? 'undated'}-${number}.json`,
      input: toJson(bulletin),
    };
  }

  yield* pictureFiles(context, new Set(pictures.map(({ id }) => id)));
}

/** A picture that is missing from the store is listed in a note, and the export goes on. */
async function* pictureFiles({ imageStore, reportError }: Context, ids: Set<string>) {
  const missing: string[] = [];

  for (const id of ids) {
    const name = `pictures/${id}.jpg`;

    if (await imageStore.exists(masterKey(id))) {
      yield { name, input: await imageStore.getBytes(masterKey(id)) };
    } else {
      missing.push(name);
    }
  }

  if (missing.length > 0) {
    reportError(new Error(`The image store lacks ${missing.length} of an export's pictures`));
    yield { name: 'MISSING-PICTURES.txt', input: [missingPicturesNote, '', ...missing].join('\n') };
  }
}

function toJson(value: object): string {
  return JSON.stringify(value, null, 2);
}
