import {
  EventDetails,
  occasionAfterEdit,
  type Occurrence,
  type OccurrenceEdit,
  type StaffOccurrence,
} from '@parish/contract';
import type { Insertable } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import type { OccurrenceChanges } from '../../../db/tables';
import type { Author } from '../../parishes/activity/record-activity';
import { checkChurch } from '../../parishes/churches/churches';
import { storeEndsBy } from './ends-by';
import { getOccurrence } from './get-occurrence';
import { givesStart } from './recurrence';
import { keepingAfterEdit } from './restore-date';
import { reviseEvent } from './revise-event';
import { type StoredEvent, usualEndOf } from './stored-event';

/**
 * `originalStart` is where the rule puts the occurrence. Times and details that the edit leaves out
 * stay as they are. An edit without `cancelled` restores a cancelled occurrence.
 */
export function changeOccurrence(
  context: Context,
  author: Author,
  id: string,
  originalStart: string,
  { version, ...edit }: OccurrenceEdit,
): Promise<StaffOccurrence> {
  const { cancelled, start, end, ...details } = edit;
  const action = `${cancelled ? 'cancelled' : 'changed'} the date ${originalStart.slice(0, 10)} of`;

  return reviseEvent(context, author, { id, version, action }, async (inside, event) => {
    await checkChurch(inside.db, event.parishId, details.churchId);

    const { occurrence } = await getOccurrence(inside, id, originalStart);
    const wanted = {
      ...occurrence,
      churchId: occurrence.church?.id ?? null,
      ...details,
      occasion: occasionAfterEdit(occurrence, details),
    };

    await saveChange(inside.db, {
      eventId: id,
      originalStart,
      ...(await keepingAfterEdit(inside.db, occurrence, edit)),
      ...(endsRoutine(occurrence, { start, end }) && { routine: false }),
      details: differencesFrom(event, wanted),
      ...(start && end && moveOf(event, originalStart, start, end)),
    });

    // A date that has moved past its event's end could not be read back otherwise.
    await storeEndsBy(inside.db, [id]);

    return getOccurrence(inside, id, originalStart);
  });
}

export async function saveChange(db: Database, change: Insertable<OccurrenceChanges>) {
  await db
    .insertInto('occurrenceChanges')
    .values(change)
    .onConflict((conflict) => conflict.columns(['eventId', 'originalStart']).doUpdateSet(change))
    .execute();
}

/** A date that an import shifted is routine until staff retime it. */
function endsRoutine(before: Occurrence, { start, end }: Pick<OccurrenceEdit, 'start' | 'end'>) {
  if (!start || !end) return false;

  return !before.start.startsWith(start) || !before.end.startsWith(end);
}

/** At its usual times an occurrence is not moved, and so follows later edits of its series. */
function moveOf(event: StoredEvent, originalStart: string, start: string, end: string) {
  const isUsual =
    start === originalStart && end === usualEndOf(event, originalStart) && givesStart(event, start);

  return isUsual ? { movedStart: null, movedEnd: null } : { movedStart: start, movedEnd: end };
}

function differencesFrom(series: EventDetails, wanted: EventDetails) {
  const names = EventDetails.keyof().options.filter((name) => wanted[name] !== series[name]);

  return names.length > 0 ? Object.fromEntries(names.map((name) => [name, wanted[name]])) : null;
}
