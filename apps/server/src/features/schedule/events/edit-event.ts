import {
  type EventEdit,
  type EventFields,
  occasionAfterEdit,
  type StaffEvent,
} from '@parish/contract';
import type { Context } from '../../../context';
import type { Author } from '../../parishes/activity/record-activity';
import { carryChanges } from './carry-changes';
import { checkEvent } from './check-event';
import { reviseEvent } from './revise-event';
import { recordTypedEvent } from './staff-times';
import { findEvent, type StoredEvent, toStaffEvent } from './stored-event';

export function editEvent(
  context: Context,
  author: Author,
  id: string,
  { version, ...fields }: EventEdit,
) {
  const revision = { id, version, action: 'changed the event' };

  return reviseEvent(context, author, revision, (inside, event) =>
    rewriteEvent(inside, event, { ...fields, occasion: occasionAfterEdit(event, fields) }),
  );
}

export function deleteEvent(
  context: Context,
  author: Author,
  id: string,
  version?: number,
): Promise<void> {
  const revision = { id, version, action: 'deleted the event' };

  return reviseEvent(context, author, revision, async ({ db }) => {
    await db.deleteFrom('events').where('id', '=', id).execute();
  });
}

export async function rewriteEvent(
  context: Context,
  event: StoredEvent,
  fields: EventFields,
): Promise<StaffEvent> {
  const { db } = context;
  const { start, end, ...details } = fields;
  await checkEvent(context, event, fields);

  await db
    .updateTable('events')
    .set({ ...details, localStart: start, localEnd: end })
    .where('id', '=', event.id)
    .execute();

  const rewritten = await findEvent(db, event.id);
  await carryChanges(db, event, rewritten);
  await recordTypedEvent(context, event.parishId, fields);

  return toStaffEvent(rewritten);
}
