import type { StaffOccurrence } from '@parish/contract';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { listChurches } from '../../parishes/churches/churches';
import { toOccurrence } from './list-occurrences';
import { loadSlotsWithCopies } from './load-slots';
import { intentionOf, loadIntentionTexts } from './masses';
import { withSeriesEnd } from './piece-ends';
import { loadPieces, toStaffSeries } from './pieces';
import { givesStart } from './recurrence';
import { spanOfDates } from './span';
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
  const span = spanOfDates(date, date);
  const day = await loadSlotsWithCopies(context.db, [event.parishId], span);
  const churches = await listChurches(context.db, [event.parishId]);
  const occurrence = day
    .filter((each) => each.event.id === id)
    .map((each) => toOccurrence(each.event, each.slot, churches))
    .find((each) => each.originalStart === originalStart);
  if (!occurrence) throw noOccurrenceAt(originalStart);

  const intentions = await loadIntentionTexts(context.db, [event.parishId], span);
  occurrence.intention = intentionOf(occurrence, intentions);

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
