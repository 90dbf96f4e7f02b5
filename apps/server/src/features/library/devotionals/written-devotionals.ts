import { type DevotionalEdit, type DevotionalsQuery, EditableDevotional } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { hasArtwork } from '../art/library';
import { checkWithinCalendar } from '../calendar/get-calendar-day';

export async function listDevotionals(
  { db }: Context,
  { from, to }: DevotionalsQuery,
): Promise<EditableDevotional[]> {
  const rows = await db
    .selectFrom('devotionals')
    .selectAll()
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .execute();

  return rows.map((row) => EditableDevotional.parse(row));
}

export async function saveDevotional(
  { db }: Context,
  date: string,
  { version, ...fields }: DevotionalEdit,
): Promise<EditableDevotional> {
  checkWithinCalendar(date);
  if (fields.photoId !== null && !(await hasArtwork(db, fields.photoId))) {
    throw new Refusal('bad_input', 'The photograph must be a picture in the library');
  }

  const add = db
    .insertInto('devotionals')
    .values({ date, ...fields })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll();
  const replace = db
    .updateTable('devotionals')
    .set((eb) => ({ ...fields, version: eb('version', '+', 1) }))
    .where('date', '=', date)
    .where('version', '=', version)
    .returningAll();

  const saved = await (version === 0 ? add : replace).executeTakeFirst();
  if (!saved) throw new Refusal('edited_meanwhile', 'Someone else has changed this devotional');

  return EditableDevotional.parse(saved);
}

export async function deleteDevotional({ db }: Context, date: string): Promise<void> {
  checkWithinCalendar(date);

  await db.deleteFrom('devotionals').where('date', '=', date).execute();
}
