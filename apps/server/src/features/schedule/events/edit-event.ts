import type { EventEdit, StaffEvent } from '@parish/contract';
import type { Context } from '../../../context';
import type { Author } from '../../parishes/activity/record-activity';
import { getEvent, loadPieces } from './pieces';
import { planAllDates, type PlannedEdit } from './plan-edit';
import { reviseEvent } from './revise-event';
import { recordTypedEvent } from './staff-times';
import { storePieces } from './store-pieces';

/** Changes all the dates of a series, whichever of its pieces `id` names. */
export function editEvent(
  context: Context,
  author: Author,
  id: string,
  { version, ...fields }: EventEdit,
) {
  const revision = { id, version, action: 'changed the event' };

  return reviseEvent(context, author, revision, async (inside, event) =>
    storeEdit(inside, await planAllDates(inside, event, fields)),
  );
}

export function deleteEvent(
  context: Context,
  author: Author,
  id: string,
  version?: number,
): Promise<void> {
  const revision = { id, version, action: 'deleted the event' };

  return reviseEvent(context, author, revision, async (inside, event) => {
    await storePieces(inside, { before: await loadPieces(inside.db, event), after: [] });
  });
}

export async function storeEdit(context: Context, plan: PlannedEdit): Promise<StaffEvent> {
  const { saved } = plan;

  await storePieces(context, plan);
  await recordTypedEvent(context, saved.parishId, saved);

  return getEvent(context, saved.id);
}
