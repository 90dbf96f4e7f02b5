import type { MissedCause, RefusalCode } from '@parish/contract';
import { scopeOf } from '../../../auth/scope';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { latestWallTime, minutesOverdue } from '../../schedule/events/due-times';
import { lockDraft, type StoredDraft } from './read-drafts';
import { recordMiss } from './record-miss';
import { sendInPlaceOfDraft } from './submit-message';

/** Any later, and "tonight at seven" may no longer be true. */
const graceMinutes = 60;

const causes: Partial<Record<RefusalCode, MissedCause>> = {
  group_archived: 'group_archived',
  not_permitted: 'sender_removed',
  parish_closed: 'parish_closed',
  over_allowance: 'over_allowance',
};

interface Scheduled {
  id: string;
  version: number;
  sendAt: string;
  timezone: string;
}

/** Any number of workers may run this at once. */
export async function sendDueMessages(context: Context): Promise<void> {
  const scheduled = await context.db
    .selectFrom('messageDrafts as drafts')
    .innerJoin('parishes', 'parishes.id', 'drafts.parishId')
    .select(['drafts.id', 'drafts.version', 'sendAt', 'timezone'])
    .where('status', '=', 'scheduled')
    .where('sendAt', '<=', latestWallTime(context.clock))
    .orderBy('sendAt')
    .orderBy('savedAt')
    .$narrowType<{ sendAt: string }>()
    .execute();

  // One that meets a fault stays scheduled for the next look, and holds up no other.
  for (const message of scheduled) await sendIfDue(context, message).catch(context.reportError);
}

async function sendIfDue(context: Context, message: Scheduled) {
  const { sendAt, timezone } = message;
  const overdue = minutesOverdue(context.clock, sendAt, timezone);
  if (overdue < 0) return;

  const cause = overdue < graceMinutes ? await trySending(context, message) : 'too_late';
  if (!cause) return;

  await ifStillScheduled(context, message, (transaction, draft) =>
    recordMiss(transaction, draft, { sendAt, cause }),
  );
}

/** It goes with the rights that its sender has now. Resolves to the cause if it is refused. */
async function trySending(context: Context, message: Scheduled): Promise<MissedCause | undefined> {
  try {
    await ifStillScheduled(context, message, async (transaction, draft) => {
      const { savedById: userId, parishId } = draft;
      const scope = await scopeOf(transaction.db, userId, parishId);

      await sendInPlaceOfDraft(transaction, { userId, scope }, parishId, draft);
    });
    return undefined;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;

    return causes[error.code] ?? 'refused';
  }
}

/** Does nothing if staff or another worker got to the message first. */
function ifStillScheduled(
  context: Context,
  { id, version }: Scheduled,
  change: (transaction: Context, draft: StoredDraft) => Promise<void>,
) {
  return inTransaction(context, async (transaction) => {
    const draft = await lockDraft(transaction, id);

    if (draft?.status === 'scheduled' && draft.version === version) {
      await change(transaction, draft);
    }
  });
}
