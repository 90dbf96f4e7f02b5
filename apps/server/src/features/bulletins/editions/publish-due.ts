import type { Bulletin } from '@parish/contract';
import { scopeOf } from '../../../auth/scope';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { latestWallTime, minutesOverdue } from '../../schedule/events/due-times';
import { publishBulletin } from './publish-bulletin';
import { getBulletin } from './read-bulletins';
import { recordNotEmailed, recordNotPublished } from './record-misses';

interface Due {
  id: string;
  parishId: string;
  version: number;
  emailWhenDue: boolean;
  scheduledBy: string | null;
  dueAt: Date;
}

/**
 * Any number of workers may run this at once. An edition is published however late it is, since it
 * carries its date. Its push and email are then late too, and so delivery holds them.
 */
export async function publishDueBulletins(context: Context): Promise<void> {
  const { db, clock } = context;

  const scheduled = await db
    .selectFrom('bulletins')
    .innerJoin('parishes', 'parishes.id', 'bulletins.parishId')
    .select(['bulletins.id', 'bulletins.version', 'emailWhenDue', 'scheduledBy'])
    .select(['parishId', 'publishAt', 'timezone'])
    .where('publishAt', '<=', latestWallTime(clock))
    .orderBy('publishAt')
    .$narrowType<{ publishAt: string }>()
    .execute();

  for (const { publishAt, timezone, ...edition } of scheduled) {
    const overdue = minutesOverdue(clock, publishAt, timezone);
    if (overdue < 0) continue;

    // One that meets a fault stays scheduled for the next look, and holds up no other.
    const due = { ...edition, dueAt: minutesAgo(clock, overdue) };
    await publishOrTellStaff(context, due).catch(context.reportError);
  }
}

async function publishOrTellStaff(context: Context, due: Due) {
  try {
    await ifUnchanged(context, due, (transaction) => publish(transaction, due));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;

    await ifUnchanged(context, due, async (transaction, bulletin) => {
      if (error.code === 'over_allowance') {
        await publish(transaction, { ...due, emailWhenDue: false });
        await recordNotEmailed(transaction, bulletin, due.scheduledBy);
      } else {
        await recordNotPublished(transaction, bulletin, due.scheduledBy, error.code);
      }
    });
  }
}

/** It goes with the rights that whoever scheduled it has now. */
async function publish(transaction: Context, due: Due) {
  const { id, parishId, scheduledBy, emailWhenDue, dueAt } = due;

  const scope = await scopeOf(transaction.db, scheduledBy, parishId);
  if (scope !== 'parish') throw new Refusal('not_permitted', 'Not permitted');

  await publishBulletin(transaction, { userId: scheduledBy }, id, { email: emailWhenDue }, dueAt);
}

/** Does nothing if staff or another worker got to the edition first. */
function ifUnchanged(
  context: Context,
  { id, version }: Due,
  change: (transaction: Context, bulletin: Bulletin) => Promise<void>,
) {
  return inTransaction(context, async (transaction) => {
    const locked = await transaction.db
      .selectFrom('bulletins')
      .select('id')
      .where((eb) => eb.and({ id, version }))
      .forUpdate()
      .executeTakeFirst();

    if (locked) await change(transaction, await getBulletin(transaction, id));
  });
}
