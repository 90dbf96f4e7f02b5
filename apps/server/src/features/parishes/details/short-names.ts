import type { Parish } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { isReservedWord } from '../../../text/reserved-words';
import { plainShortName, suggestShortName } from '../../../text/short-names';

type NewParish = Pick<Parish, 'id' | 'name' | 'city' | 'region'>;

/** Call it in the transaction that adds the parishes. */
export async function giveShortNames(db: Database, parishes: NewParish[]): Promise<void> {
  let waiting = parishes;

  for (let attempt = 1; waiting.length > 0; attempt += 1) {
    const wishes = waiting
      .map((parish) => ({ name: suggestShortName(parish, attempt), parish_id: parish.id }))
      .filter(({ name }) => !isReservedWord(name));

    // One JSON parameter is far quicker than a parameter for each cell.
    const { rows } = await sql<{ parishId: string }>`
      insert into short_names (name, parish_id)
      select name, parish_id from json_populate_recordset(null::short_names, ${JSON.stringify(wishes)})
      on conflict (name) do nothing
      returning parish_id
    `.execute(db);

    const served = new Set(rows.map(({ parishId }) => parishId));
    waiting = waiting.filter(({ id }) => !served.has(id));
  }
}

export async function getShortName(db: Database, parishId: string): Promise<string> {
  const { name } = await db
    .selectFrom('shortNames')
    .select('name')
    .where('parishId', '=', parishId)
    .where('isCurrent', '=', true)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'No parish has this id'));

  return name;
}

/** Finds a parish by its present short name or a former one, however it was typed. */
export async function findParishIdByShortName(
  db: Database,
  typed: string,
): Promise<string | undefined> {
  const found = await db
    .selectFrom('shortNames')
    .select('parishId')
    .where('name', '=', plainShortName(typed))
    .executeTakeFirst();

  return found?.parishId;
}

/** The name goes on leading to the parish, since it may be on printed cards. */
export async function retireShortName(db: Database, parishId: string): Promise<void> {
  await db
    .updateTable('shortNames')
    .set({ isCurrent: false })
    .where('parishId', '=', parishId)
    .execute();
}
