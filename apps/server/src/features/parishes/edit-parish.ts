import { ParishDetails } from '@parish/contract';
import type { ParishEdit, StaffParish } from '@parish/contract/office';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { recordActivity } from '../activity/record-activity';
import type { Caller } from '../sign-in/sessions';
import { changeParish } from './change-parish';
import { readRegion } from './create-parish';
import { getParish } from './get-parish';
import { readTimeZone } from './read-time-zone';
import { searchColumnsOf } from './search/words';

/** A field that the parish's own staff change is marked, and no directory import overwrites it. */
export function editParish(
  context: Context,
  { role }: Pick<Caller, 'role'>,
  id: string,
  { version, ...typed }: z.output<typeof ParishEdit>,
): Promise<StaffParish> {
  return changeParish(context, id, async (transaction) => {
    const before = await getParish(transaction, id);
    const details = {
      ...typed,
      region: readRegion({ ...before, ...typed }),
      timezone: readTimeZone(typed.timezone),
      calendarRegion: typed.calendarRegion ?? before.calendarRegion,
    };
    const changed = ParishDetails.keyof().options.filter((name) => details[name] !== before[name]);

    // A save that is repeated after a lost reply is no clash.
    if (changed.length === 0) return before;
    if (version !== before.version) {
      throw new Refusal('edited_meanwhile', 'Someone else has just changed this parish');
    }

    const marked = role === null ? [] : changed;
    await transaction.db
      .updateTable('parishes')
      .set({
        ...details,
        ...searchColumnsOf(details),
        version: version + 1,
        staffEdited: sql`array(select distinct unnest(staff_edited || ${marked}::text[]))`,
      })
      .where('id', '=', id)
      .execute();

    await recordActivity(transaction, { parishId: id, action: 'changed the parish’s details' });
    return getParish(transaction, id);
  });
}
