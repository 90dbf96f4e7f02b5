import { isDeepStrictEqual } from 'node:util';
import { ParishDetails } from '@parish/contract';
import type { ParishEdit, StaffParish } from '@parish/contract/office';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { searchColumnsOf } from '../../../text/search-words';
import { type Author, recordActivity } from '../activity/record-activity';
import { isSamePosition } from '../places/position';
import { isInUnitedStates, timeZoneAfterMove } from '../places/time-zone';
import { centreOf, isAtCentreOfAnyZip } from '../places/zip-centres';
import { changeParish } from './change-parish';
import { readRegion, readTimeZone } from './create-parish';
import { directoryKeyOf } from './directory-key';
import { getParish } from './get-parish';
import { setPhoto } from './photo';

type Edit = z.output<typeof ParishEdit>;

/** A field that staff or the publisher change is marked, and no directory import overwrites it. */
export function editParish(
  context: Context,
  author: Author,
  id: string,
  { version, photo, ...typed }: Edit,
): Promise<StaffParish> {
  return changeParish(context, id, async (transaction) => {
    const before = await getParish(transaction, id);
    const written = {
      ...typed,
      region: readRegion({ ...before, ...typed }),
      timezone: readTimeZone(typed.timezone),
      calendarRegion: typed.calendarRegion ?? before.calendarRegion,
      colour: typed.colour ?? before.colour,
      email: typed.email === undefined ? before.email : typed.email,
    };
    const details = { ...written, ...(await placeAfterEdit(transaction.db, before, written)) };
    const changed = ParishDetails.keyof().options.filter((name) => details[name] !== before[name]);

    // A retry after a lost reply is not a conflict.
    if (changed.length === 0 && keepsFace(before, { ...typed, photo })) return before;
    if (version !== before.version) {
      throw new Refusal('edited_meanwhile', 'Someone else has just changed this parish');
    }

    // A field that was only derived from another is not marked as edited.
    const marked = changed.filter((name) => details[name] === written[name]);
    await transaction.db
      .updateTable('parishes')
      .set({
        ...details,
        ...searchColumnsOf(details),
        clergy: JSON.stringify(typed.clergy ?? before.clergy),
        version: version + 1,
        editedFields: withEdited(marked),
      })
      .where('id', '=', id)
      .execute();

    if (photo !== undefined) await setPhoto(transaction, id, photo);

    // A directory may still list the parish as it was.
    await transaction.db
      .insertInto('directoryNames')
      .values({ kind: 'key', name: directoryKeyOf(before), parishId: id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    await recordActivity(transaction, author, {
      parishId: id,
      action: 'changed the parish’s details',
    });
    return getParish(transaction, id);
  });
}

/** Unlike `editParish`, it does not need a complete postal address. */
export function setParishEmail(context: Context, author: Author, id: string, email: string) {
  return changeParish(context, id, async (transaction) => {
    await transaction.db
      .updateTable('parishes')
      .set({ email, version: sql`version + 1`, editedFields: withEdited(['email']) })
      .where('id', '=', id)
      .execute();

    await recordActivity(transaction, author, {
      parishId: id,
      action: 'set the parish’s email',
    });
    return getParish(transaction, id);
  });
}

/** A parish's face is what no directory lists. A part that the edit leaves out is kept. */
function keepsFace(before: StaffParish, edit: Omit<Edit, 'version'>): boolean {
  const { photo } = before;
  const stored = {
    ...before,
    photo: photo && { id: photo.id, focalX: photo.focalX, focalY: photo.focalY },
  };
  const parts = ['photo', 'clergy', 'officeHours', 'sickCallPhone', 'livestreamUrl'] as const;

  return parts.every(
    (part) => edit[part] === undefined || isDeepStrictEqual(edit[part], stored[part]),
  );
}

function withEdited(fields: string[]) {
  return sql<string[]>`array(select distinct unnest(edited_fields || ${fields}::text[]))`;
}

type Typed = Pick<StaffParish, 'postalCode' | 'lat' | 'lng' | 'timezone'>;

/** A position derived from the ZIP is derived again, as is a zone derived from the position. */
async function placeAfterEdit(db: Database, before: StaffParish, typed: Typed) {
  const positionGiven = isSamePosition(typed, before)
    ? before.positionGiven
    : !(await isAtCentreOfAnyZip(db, typed));

  const centre = positionGiven ? undefined : await centreOf(db, typed.postalCode);
  const from = centre ? typed : before;
  const to = centre ?? typed;

  // A position abroad may be a typo, which must not shift every Mass.
  const timezone = isInUnitedStates(to)
    ? timeZoneAfterMove(typed.timezone, from, to)
    : typed.timezone;

  return { lat: to.lat, lng: to.lng, timezone, positionGiven };
}
