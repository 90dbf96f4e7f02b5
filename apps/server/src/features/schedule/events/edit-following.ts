import { isDeepStrictEqual } from 'node:util';
import type { FollowingEdit, StaffEvent } from '@parish/contract';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { parishOf } from '../../../db/parish-of';
import type { Author } from '../../parishes/activity/record-activity';
import { storeEdit } from './edit-event';
import { checkIsOccurrence } from './get-occurrence';
import { withSeriesEnd } from './piece-ends';
import { getEvent, loadPieces } from './pieces';
import { planFollowing, withFields } from './plan-edit';
import { nextStarts } from './recurrence';
import { reviseEvent } from './revise-event';
import { piecesBefore } from './split-series';
import { storePieces } from './store-pieces';
import { findEvent, selectEvents, type StoredEvent } from './stored-event';

const firstVersion = 1;

/** Changes a series from an occurrence on, and answers with the piece that begins there. */
export async function editFollowing(
  context: Context,
  author: Author,
  id: string,
  originalStart: string,
  { version, newId, ...fields }: FollowingEdit,
): Promise<StaffEvent> {
  const madeEarlier = newId ? await findInSameParish(context, id, newId) : undefined;
  const event = madeEarlier ?? (await findEvent(context.db, id));

  // A retry after a lost reply is not a conflict.
  if (madeEarlier || event.version !== version) {
    const shown = withSeriesEnd(event, await loadPieces(context.db, event));
    if (isDeepStrictEqual(withFields(shown, fields), shown)) return getEvent(context, event.id);
  }

  const target = madeEarlier ? startOf(madeEarlier) : { id, originalStart, version };
  const revision = { ...target, action: 'changed the later dates of' };

  return reviseEvent(context, author, revision, async (inside, piece) =>
    storeEdit(
      inside,
      await planFollowing(inside, piece, target.originalStart, { ...fields, newId }),
    ),
  );
}

/** A draft that was changed after a lost reply is saved onto the piece that the first try made. */
function startOf(piece: StoredEvent) {
  const [originalStart = piece.localStart] = nextStarts(piece, piece.localStart, 1);

  return { id: piece.id, originalStart, version: firstVersion };
}

export function deleteFollowing(
  context: Context,
  author: Author,
  id: string,
  originalStart: string,
  version?: number,
): Promise<void> {
  const revision = { id, version, action: 'deleted the later dates of' };

  return reviseEvent(context, author, revision, async (inside, event) => {
    const { db } = inside;
    await checkIsOccurrence(db, event, originalStart);

    const before = await loadPieces(db, event);

    // Clearing their moves removes the later dates. Cancellations are kept, in case the series is
    // extended again.
    await db
      .updateTable('occurrenceChanges')
      .set({ movedStart: null, movedEnd: null, details: null })
      .where('eventId', '=', anyOf(before.map((piece) => piece.id)))
      .where('originalStart', '>=', originalStart)
      .execute();

    await storePieces(inside, { before, after: piecesBefore(before, event, originalStart) });
  });
}

function findInSameParish({ db }: Context, eventId: string, otherId: string) {
  return selectEvents(db)
    .where('events.id', '=', otherId)
    .where('parishId', '=', parishOf(db, 'events', eventId))
    .executeTakeFirst();
}
