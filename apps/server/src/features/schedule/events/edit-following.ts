import { type FollowingEdit, occasionAfterEdit, type StaffEvent } from '@parish/contract';
import type { Context } from '../../../context';
import { parishOf } from '../../../db/parish-of';
import { Refusal } from '../../../refusal';
import type { Author } from '../../parishes/activity/record-activity';
import { addEvent } from './add-event';
import { carryChanges } from './carry-changes';
import { rewriteEvent } from './edit-event';
import { storeEndsBy } from './ends-by';
import { checkIsOccurrence } from './get-occurrence';
import { nextStarts } from './recurrence';
import { reviseEvent } from './revise-event';
import { ruleBefore, ruleFrom } from './split-rule';
import { findEvent, selectEvents, toStaffEvent } from './stored-event';

/** Ends a series before an occurrence, and answers with the new series that goes on from there. */
export async function editFollowing(
  context: Context,
  author: Author,
  id: string,
  originalStart: string,
  { newId, version, ...edit }: FollowingEdit,
): Promise<StaffEvent> {
  const madeEarlier = newId && (await findInSameParish(context, id, newId));
  if (madeEarlier) return toStaffEvent(madeEarlier);

  const revision = { id, version, action: 'changed the later dates of' };

  return reviseEvent(context, author, revision, async (inside, event) => {
    const { db } = inside;
    checkIsOccurrence(event, originalStart);

    const occasion = occasionAfterEdit(event, edit);
    const fields = { rrule: ruleFrom(event, originalStart), ...edit, occasion };
    const earlierRule = ruleBefore(event, originalStart);
    if (!earlierRule) return rewriteEvent(inside, event, fields);

    if (nextStarts({ ...event, rrule: earlierRule }, fields.start, 1).length > 0) {
      throw new Refusal('overlaps_earlier_dates', 'start must be after the dates that stay');
    }

    await db.updateTable('events').set({ rrule: earlierRule }).where('id', '=', id).execute();

    const following = await addEvent(inside, author, event.parishId, { ...fields, id: newId });
    await db
      .updateTable('events')
      .set({ firstEventId: event.firstEventId ?? id })
      .where('id', '=', following.id)
      .execute();
    await carryChanges(db, event, await findEvent(db, following.id), originalStart);
    await storeEndsBy(db, [following.id]);

    return following;
  });
}

export function deleteFollowing(
  context: Context,
  author: Author,
  id: string,
  originalStart: string,
  version?: number,
): Promise<void> {
  const revision = { id, version, action: 'deleted the later dates of' };

  return reviseEvent(context, author, revision, async ({ db }, event) => {
    checkIsOccurrence(event, originalStart);

    const earlierRule = ruleBefore(event, originalStart);
    if (!earlierRule) {
      await db.deleteFrom('events').where('id', '=', id).execute();
      return;
    }

    await db.updateTable('events').set({ rrule: earlierRule }).where('id', '=', id).execute();

    // Clearing their moves removes the later dates. Cancellations are kept, in case the series is
    // extended again.
    await db
      .updateTable('occurrenceChanges')
      .set({ movedStart: null, movedEnd: null, details: null })
      .where('eventId', '=', id)
      .where('originalStart', '>=', originalStart)
      .execute();
  });
}

function findInSameParish({ db }: Context, eventId: string, otherId: string) {
  return selectEvents(db)
    .where('events.id', '=', otherId)
    .where('parishId', '=', parishOf(db, 'events', eventId))
    .executeTakeFirst();
}
