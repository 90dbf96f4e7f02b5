import type { StaffOccurrence } from '@parish/contract';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { listOccurrences } from './list-occurrences';
import { withSeriesEnd } from './piece-ends';
import { loadPieces, toStaffSeries } from './pieces';
import { givesStart } from './recurrence';
import { pieceFrom } from './split-series';
import { findEvent, type StoredEvent } from './stored-event';

export async function getOccurrence(
  context: Context,
  id: string,
  originalStart: string,
): Promise<StaffOccurrence> {
  const event = await findEvent(context.db, id);
  const movedStart = await findMovedStart(context.db, id, originalStart);

  const date = (movedStart ?? originalStart).slice(0, 10);
  const day = await listOccurrences(context, { parishIds: [event.parishId], from: date, to: date });
  const occurrence = day.find(
    (each) => each.eventId === id && each.originalStart === originalStart,
  );
  if (!occurrence) throw noOccurrenceAt(originalStart);

  const pieces = await loadPieces(context.db, event);
  const { localStart, localEnd, rrule } = withSeriesEnd(pieceFrom(event, originalStart), pieces);

  return {
    event: toStaffSeries(event, pieces),
    occurrence,
    following: { start: localStart, end: localEnd, rrule },
  };
}

export async function checkIsOccurrence(db: Database, event: StoredEvent, originalStart: string) {
  if (givesStart(event, originalStart)) return;
  if (!(await findMovedStart(db, event.id, originalStart))) throw noOccurrenceAt(originalStart);
}

async function findMovedStart(db: Database, id: string, originalStart: string) {
  const change = await db
    .selectFrom('occurrenceChanges')
    .select('movedStart')
    .where('eventId', '=', id)
    .where('originalStart', '=', originalStart)
    .executeTakeFirst();

  return change?.movedStart;
}

function noOccurrenceAt(originalStart: string) {
  return new Refusal('no_such_occurrence', `This event has no occurrence at ${originalStart}`);
}
