import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { rowCount } from '../../../db/expressions';
import { Refusal } from '../../../refusal';
import { isReservedWord } from '../../../text/reserved-words';
import { plainShortName } from '../../../text/short-names';
import { recordActivity, type Author } from '../activity/record-activity';
import { changeParish } from '../details/change-parish';
import { getShortName, retireShortName } from '../details/short-names';

/** No name is ever given up, so without a limit one parish could take all the good ones. */
const namesPerParish = 10;

export function changeShortName(
  context: Context,
  author: Author,
  parishId: string,
  typed: string,
): Promise<void> {
  const name = readShortName(typed);

  return changeParish(context, parishId, async (transaction) => {
    const { db } = transaction;
    if (name === (await getShortName(db, parishId))) return;

    await checkRoomFor(db, parishId, name);
    await retireShortName(db, parishId);
    await db
      .insertInto('shortNames')
      .values({ name, parishId })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ isCurrent: true })
          .where('shortNames.parishId', '=', parishId),
      )
      .returning('name')
      .executeTakeFirstOrThrow(
        () => new Refusal('conflict', `Another parish has “${name}”. Try adding your town.`),
      );

    await recordActivity(transaction, author, {
      parishId,
      action: 'changed the short address to',
      subject: name,
    });
  });
}

function readShortName(typed: string): string {
  const name = plainShortName(typed);

  if (!/^[a-z][a-z\d]{2,39}$/.test(name)) {
    throw new Refusal('bad_input', 'Use 3 to 40 letters and digits, beginning with a letter.');
  }
  if (isReservedWord(name)) {
    throw new Refusal('bad_input', `“${name}” has another use in texts or on this site.`);
  }
  return name;
}

async function checkRoomFor(db: Database, parishId: string, name: string): Promise<void> {
  const { count } = await db
    .selectFrom('shortNames')
    .select(rowCount.as('count'))
    .where('parishId', '=', parishId)
    .where('name', '!=', name)
    .executeTakeFirstOrThrow();

  if (count >= namesPerParish) {
    throw new Refusal('conflict', `A parish can have ${namesPerParish} short addresses in all.`);
  }
}
