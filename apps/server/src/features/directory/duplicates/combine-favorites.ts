import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { combinedChoices } from '../../people/lists/noes';

/** Merges the favorites and choices of people linked to both parishes. Call it before rows move. */
export async function combineFavorites(db: Database, duplicateId: string, keptId: string) {
  const both = sql`
    mine.parish_id = ${keptId} and theirs.parish_id = ${duplicateId}
    and theirs.user_id = mine.user_id`;

  // A favorite overrides having left, so one that arrives by a merge must not start the mail again.
  const members = db.selectFrom('favorites').select('userId').where('parishId', '=', duplicateId);
  await db
    .updateTable('parishChoices')
    .set({ email: false })
    .where('parishId', '=', keptId)
    .where('hasLeft', '=', true)
    .where('userId', 'in', members)
    .execute();

  await sql`
    update favorites mine
    set position = least(mine.position, theirs.position),
      added_at = least(mine.added_at, theirs.added_at)
    from favorites theirs where ${both}
  `.execute(db);

  await sql`
    update parish_choices mine set ${combinedChoices} from parish_choices theirs where ${both}
  `.execute(db);
}
