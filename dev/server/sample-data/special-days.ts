import { randomUUID } from 'node:crypto';
import type { Context } from '@parish/server/context';
import { getSheet } from '@parish/server/features/schedule/special-days/get-sheet';
import { listSpecialDays } from '@parish/server/features/schedule/special-days/list-days';
import { saveSheet } from '@parish/server/features/schedule/special-days/save-sheet';
import { noAuthor } from '@parish/stand-ins/server/no-author';

/** One parish has saved its next two feasts. The others' times for them are unconfirmed. */
export async function addSampleSpecialDays(context: Context): Promise<void> {
  const { id } = await context.db
    .selectFrom('parishes')
    .select('id')
    .where('name', '=', 'St. Brendan the Navigator')
    .executeTakeFirstOrThrow();
  const feasts = await listSpecialDays(context, id, 'en');

  for (const { date } of feasts.slice(0, 2)) {
    const { version, added, suggestions } = await getSheet(context, id, date, 'en');

    await saveSheet(context, noAuthor, id, date, {
      version,
      closedDates: [],
      times: [],
      added: [...added, ...suggestions.map((time) => ({ ...time, id: randomUUID() }))],
    });
  }
}
