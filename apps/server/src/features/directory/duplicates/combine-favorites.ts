import { sql } from 'kysely';
import type { Database } from '../../../db/database';

/** Merges the channel choices of people linked to both parishes. Call it before rows move. */
export async function combineFavorites(db: Database, duplicateId: string, keptId: string) {
  const lastWordOnTexts = sql`(
    select consented from sms_consents
    where user_id = kept.user_id and parish_id in (${keptId}, ${duplicateId}) and group_id is null
    order by id desc
    limit 1
  )`;

  // Push and email default to on, so off is an opt-out. Texts default to off, so only the consent
  // log shows an opt-out.
  await sql`
    update favorites kept
    set position = least(kept.position, duplicate.position),
      added_at = least(kept.added_at, duplicate.added_at),
      push = kept.push and duplicate.push,
      email = kept.email and duplicate.email,
      sms = (kept.sms or duplicate.sms) and ${lastWordOnTexts} is not false
    from favorites duplicate
    where kept.parish_id = ${keptId} and duplicate.parish_id = ${duplicateId}
      and duplicate.user_id = kept.user_id
  `.execute(db);

  // A favorite overrides an opt-out, so one that arrives by a merge must not start the mail again.
  const optedOut = db.selectFrom('optOuts').select('userId').where('parishId', '=', keptId);
  await db
    .updateTable('favorites')
    .set({ email: false })
    .where('parishId', '=', duplicateId)
    .where('userId', 'in', optedOut)
    .execute();
}
