import { makeZip } from 'client-zip';
import type { Context } from '../../context';
import { recordActivity } from '../activity/record-activity';
import { getBulletin } from '../bulletins/read-bulletins';
import { masterKey } from '../images/store-image';
import { getParish } from '../parishes/get-parish';
import { sheetsOf, toCsv } from './sheets';

/** A ZIP file as a stream, so that one picture at a time is in memory. */
export async function exportParish(context: Context, parishId: string) {
  await recordActivity(context, { parishId, action: 'exported the parish’s content and contacts' });

  return makeZip(filesOf(context, parishId));
}

async function* filesOf(context: Context, parishId: string) {
  const { db, imageStore } = context;

  yield { name: 'parish.json', input: toJson(await getParish(context, parishId)) };

  for (const [name, query] of Object.entries(sheetsOf(db, parishId))) {
    yield { name, input: toCsv(await query.execute()) };
  }

  const bulletins = db.selectFrom('bulletins').where('parishId', '=', parishId);
  const covers = bulletins
    .innerJoin('artworks', 'artworks.id', 'coverArtId')
    .select('imageId as id');
  const uploads = db.selectFrom('images').select('id').where('parishId', '=', parishId);
  const pictures = await uploads.union(covers).execute();

  for (const { id, number } of await bulletins.select(['id', 'number']).execute()) {
    const bulletin = await getBulletin(context, id);
    pictures.push(...bulletin.blocks.flatMap(({ picture }) => picture ?? []));

    yield {
      name: `bulletins/${bulletin.editionDate ?? 'undated'}-${number}.json`,
      input: toJson(bulletin),
    };
  }

  for (const id of new Set(pictures.map((picture) => picture.id))) {
    yield { name: `pictures/${id}.jpg`, input: await imageStore.getBytes(masterKey(id)) };
  }
}

function toJson(value: object): string {
  return JSON.stringify(value, null, 2);
}
