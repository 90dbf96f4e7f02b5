import { Occurrence, type OccurrencesQuery } from '@parish/contract';
import { z } from 'zod';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { currentParishIds } from '../../parishes/details/former-ids';
import { occurrencesInOrder } from './list-occurrences';
import { loadSlots } from './load-slots';
import { intentionOf, loadIntentionTexts } from './masses';
import { spanOfDates } from './span';

interface Reading extends OccurrencesQuery {
  /** The same as `parishIds`, except that a merged parish's id is that of the kept parish. */
  currentIds: string[];
}

const mostOccurrencesInMemory = 10_000;
const mostBytesInMemory = 4 * 1024 * 1024;

const Piece = z.compile(z.array(Occurrence));

/** The JSON of `Occurrences`, in pieces. Too many are refused before the first piece is made. */
export async function writeOccurrences({ db }: Context, query: OccurrencesQuery, most?: number) {
  const currentIds = await currentParishIds(db, query.parishIds);
  const span = spanOfDates(query.from, query.to);
  const found = await loadSlots(db, currentIds, span, most);
  const intentions = await loadIntentionTexts(db, currentIds, span);

  return toJson(occurrencesInOrder(db, currentIds, found), intentions, { ...query, currentIds });
}

/** The same in one piece. It refuses as `too_large` what is better not held in memory. */
export async function writeFewOccurrences(
  context: Context,
  query: OccurrencesQuery,
): Promise<Buffer> {
  const pieces: Buffer[] = [];
  let bytes = 0;

  for await (const piece of await writeOccurrences(context, query, mostOccurrencesInMemory)) {
    pieces.push(piece);
    bytes += piece.length;
    if (bytes > mostBytesInMemory) throw new Refusal('too_large', 'These dates hold too much text');
  }
  return Buffer.concat(pieces);
}

async function* toJson(
  pieces: AsyncIterable<Occurrence[]>,
  intentions: Map<string, string>,
  { parishIds, currentIds }: Reading,
) {
  let separator = '';

  yield Buffer.from('{"occurrences":[');

  for await (const piece of pieces) {
    for (const occurrence of piece) {
      occurrence.intention = intentionOf(occurrence, intentions);

      // A phone shows only occurrences whose `parishId` is among its favorites.
      const askedId = parishIds[currentIds.indexOf(occurrence.parishId)];
      if (askedId) occurrence.parishId = askedId;
    }

    const withoutBrackets = JSON.stringify(Piece.parse(piece)).slice(1, -1);
    yield Buffer.from(separator + withoutBrackets);
    separator = ',';
  }

  yield Buffer.from(']}');
}
