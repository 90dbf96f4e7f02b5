import { limits, minutesInDay, type DraftEdit } from '@parish/contract';
import { isInScope } from '../../../auth/scope';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { recordActivity } from '../../parishes/activity/record-activity';
import type { Sender } from '../delivery/audience';
import { checkFlyer } from '../flyers/flyer-pages';
import { getDraft, lockDraft, mayOpen, type StoredDraft } from './read-drafts';

interface DraftKey {
  parishId: string;
  id: string;
}

const cancelled = 'cancelled the scheduled message';

/** Saving a scheduled message as a draft cancels its sending. */
export function saveDraft(
  context: Context,
  author: Sender,
  { parishId, id }: DraftKey,
  { version, ...content }: DraftEdit,
) {
  if (!isInScope(author.scope, content.groupId)) {
    throw new Refusal('not_permitted', 'A leader can write only to their own groups');
  }

  return inTransaction(context, async (transaction) => {
    const earlier = await lockDraft(transaction, id);
    await checkNotSent(transaction, id);
    checkUnchanged(author, parishId, earlier, version);
    await checkGroup(transaction, parishId, content.groupId);

    if (earlier?.status === 'scheduled') {
      await recordActivity(transaction, author, {
        parishId,
        action: cancelled,
        subject: earlier.title,
      });
    }

    return storeDraft(transaction, author, { ...content, parishId, id, status: 'draft' }, earlier);
  });
}

/** Deleting it again does nothing. */
export function deleteDraft(context: Context, author: Sender, { parishId, id }: DraftKey) {
  return inTransaction(context, async (transaction) => {
    const draft = await lockDraft(transaction, id);
    await checkNotSent(transaction, id);

    if (!draft || !mayOpen(author, parishId, draft)) {
      throw new Refusal('not_found', 'There is no such draft');
    }
    if (draft.status === 'deleted') return;

    await transaction.db
      .updateTable('messageDrafts')
      .set({ status: 'deleted', savedBy: author.userId, savedAt: context.clock.now() })
      .set({ title: '', body: '', flyer: [], missed: null })
      .where('id', '=', id)
      .execute();

    await recordActivity(transaction, author, {
      parishId,
      action: draft.status === 'scheduled' ? cancelled : 'deleted the draft message',
      subject: draft.title,
    });
  });
}

/** Refuses a change that did not begin from the draft as it now stands. */
export function checkUnchanged(
  author: Sender,
  parishId: string,
  draft: StoredDraft | undefined,
  version: number,
): void {
  const isGone = draft
    ? draft.status === 'deleted' || !mayOpen(author, parishId, draft)
    : version > 0;

  if (isGone) {
    throw new Refusal('draft_gone', 'This draft has been deleted, or is no longer yours to change');
  }
  if (draft && draft.version !== version) {
    throw new Refusal('edited_meanwhile', 'Someone else has changed this draft');
  }
}

export async function checkNotSent({ db }: Context, id: string): Promise<void> {
  const sent = await db.selectFrom('messages').select('id').where('id', '=', id).executeTakeFirst();

  if (sent) throw new Refusal('already_sent', 'This message has already gone out');
}

export async function storeDraft(
  transaction: Context,
  author: Sender,
  draft: DraftKey & Omit<DraftEdit, 'version'> & { status: 'draft' | 'scheduled' },
  earlier: StoredDraft | undefined,
) {
  const { db, clock } = transaction;

  if (!earlier) await checkRoom(transaction, draft.parishId);
  await checkFlyer(db, draft.parishId, draft.flyer);

  const row = {
    ...draft,
    alsoTo: JSON.stringify(draft.alsoTo),
    missed: null,
    version: (earlier?.version ?? 0) + 1,
    savedBy: author.userId,
    savedAt: clock.now(),
  };
  await db
    .insertInto('messageDrafts')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();

  return getDraft(transaction, author, draft.parishId, draft.id);
}

/** By now, a repeat of the request that scheduled one would be refused for its time. */
export async function forgetDeletedDrafts({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('messageDrafts')
    .where('status', '=', 'deleted')
    .where('savedAt', '<', minutesAgo(clock, (limits.daysAhead + 1) * minutesInDay))
    .execute();
}

/** An archived group will do, so that a message to it can still be cancelled. */
async function checkGroup({ db }: Context, parishId: string, groupId: string | null) {
  if (groupId === null) return;

  await db
    .selectFrom('groups')
    .select('id')
    .where('id', '=', groupId)
    .where('parishId', '=', parishId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This parish has no such group'));
}

async function checkRoom({ db }: Context, parishId: string) {
  const count = await countRows(
    db
      .selectFrom('messageDrafts')
      .where('parishId', '=', parishId)
      .where('status', '!=', 'deleted'),
  );

  if (count >= limits.draftsPerParish) {
    throw new Refusal(
      'drafts_full',
      `A parish can keep ${limits.draftsPerParish} drafts and scheduled messages. Delete some first.`,
    );
  }
}
