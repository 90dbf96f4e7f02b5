import { isDeepStrictEqual } from 'node:util';
import { AddedTime } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import type { Author } from '../../parishes/activity/record-activity';
import { addEvent } from '../events/add-event';
import { deleteEvent, editEvent } from '../events/edit-event';
import { detailsOf } from '../events/expand-events';
import { toStaffEvent } from '../events/stored-event';
import { isAdded, rowsOf, toAddedTime } from './read-answers';
import type { Entry, StoredSheet } from './stored-sheet';

const Fields = AddedTime.pick({
  title: true,
  category: true,
  start: true,
  end: true,
  churchId: true,
  language: true,
});

/** Adds, edits and deletes single events, until the sheet has just those that are wanted. */
export async function storeAdded(
  context: Context,
  author: Author,
  parishId: string,
  sheet: StoredSheet,
  wanted: AddedTime[],
): Promise<void> {
  const present = sheet.entries.filter(isAdded);

  for (const entry of present) {
    const time = wanted.find(({ id }) => id === entry.event.id);
    const [before] = rowsOf(sheet, entry).map(toAddedTime);

    if (!time) await deleteEvent(context, author, entry.event.id);
    else if (!isDeepStrictEqual(Fields.parse(time), Fields.parse(before))) {
      await rewrite(context, author, entry, time);
    }
  }

  for (const time of wanted.filter(({ id }) => present.every(({ event }) => event.id !== id))) {
    const made = await addEvent(context, author, parishId, { id: time.id, ...Fields.parse(time) });

    if (made.rrule !== null || made.start !== time.start) {
      throw new Refusal('conflict', 'Another event has this id');
    }
  }
}

async function rewrite(context: Context, author: Author, { event, slot }: Entry, time: AddedTime) {
  const { id, allDay, location, notes, version } = toStaffEvent(detailsOf(event, slot));
  const edit = { ...Fields.parse(time), allDay, location, notes, version, rrule: null };

  // An earlier change to its one date would hide the edit.
  await context.db.deleteFrom('occurrenceChanges').where('eventId', '=', id).execute();
  await editEvent(context, author, id, edit);
}
