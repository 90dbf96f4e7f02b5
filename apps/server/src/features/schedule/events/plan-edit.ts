import { randomUUID } from 'node:crypto';
import { type FollowingEdit, occasionAfterEdit } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { checkEvent } from './check-event';
import { editPieces } from './edit-pieces';
import { checkIsOccurrence } from './get-occurrence';
import { handoverOf, withoutOverlaps, withSeriesEnd } from './piece-ends';
import { loadPieces, type Rewrite, seriesIdOf } from './pieces';
import { nextStarts } from './recurrence';
import { pieceFrom, piecesBefore } from './split-series';
import { type StoredEvent, toStaffEvent } from './stored-event';

type Fields = Omit<FollowingEdit, 'newId' | 'version'>;

export interface PlannedEdit extends Rewrite {
  /** The piece that staff edited, or the first that took its dates. */
  saved: StoredEvent;
}

export function withFields(event: StoredEvent, { start, end, ...fields }: Fields): StoredEvent {
  const occasion = occasionAfterEdit(event, fields);

  return { ...event, ...fields, occasion, localStart: start, localEnd: end };
}

export async function planAllDates(
  context: Context,
  opened: StoredEvent,
  fields: Fields,
): Promise<PlannedEdit> {
  const edited = withFields(opened, fields);
  await checkEvent(context, opened, toStaffEvent(edited));

  const before = await loadPieces(context.db, opened);
  const after = editPieces(before, { opened, edited });

  return { before, after, saved: after.find(({ id }) => id === opened.id) ?? after[0] ?? edited };
}

export async function planFollowing(
  context: Context,
  event: StoredEvent,
  originalStart: string,
  { newId = randomUUID(), ...fields }: Omit<FollowingEdit, 'version'>,
): Promise<PlannedEdit> {
  await checkIsOccurrence(context.db, event, originalStart);

  const before = await loadPieces(context.db, event);
  const earlier = piecesBefore(before, event, originalStart);
  const later = before.filter(({ localStart }) => localStart > event.localStart);

  const rest = pieceFrom(event, originalStart);
  const isSplit = earlier.some(({ id }) => id === event.id);
  const identity = isSplit ? { id: newId, firstEventId: seriesIdOf(event) } : {};
  const opened = { ...rest, ...identity };
  const edited = { ...withFields(withSeriesEnd(rest, before), fields), ...identity };

  await checkEvent(context, event, toStaffEvent(edited));
  if (earlier.some((piece) => nextStarts(piece, handoverOf(piece, edited), 1).length > 0)) {
    throw new Refusal('overlaps_earlier_dates', 'The start must be after the dates that stay');
  }

  const following = editPieces([opened, ...later], { opened, edited });

  return {
    before,
    after: withoutOverlaps([...earlier, ...following]),
    saved: following[0] ?? edited,
  };
}
