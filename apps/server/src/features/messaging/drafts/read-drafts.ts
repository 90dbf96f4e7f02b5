import { MessageDraft, ToldSheet } from '@parish/contract';
import type { InferResult } from 'kysely';
import { isInScope } from '../../../auth/scope';
import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import type { Sender } from '../delivery/audience';

export type StoredDraft = MessageDraft & { savedById: string | null; told?: ToldSheet };

/** Those that did not go come first, then the scheduled by their time, then the latest saved. */
export async function listDrafts({ db }: Context, reader: Sender, parishId: string) {
  const rows = await selectDrafts(db)
    .where('drafts.parishId', '=', parishId)
    .where('status', '!=', 'deleted')
    .orderBy((draft) => draft('missed', 'is', null))
    .orderBy('status', 'desc')
    .orderBy('sendAt')
    .orderBy('savedAt', 'desc')
    .execute();

  return rows.map(toDraft).filter((draft) => mayOpen(reader, parishId, draft));
}

export async function getDraft({ db }: Context, reader: Sender, parishId: string, id: string) {
  const draft = await findDraft(db, id);

  if (!draft || draft.status === 'deleted' || !mayOpen(reader, parishId, draft)) {
    throw new Refusal('not_found', 'This draft has been sent or deleted');
  }
  return draft;
}

/**
 * Whatever saves, deletes or sends a draft begins with this, so that they take turns. The lock is on
 * the id, which may have no row yet.
 */
export async function lockDraft({ db }: Context, id: string): Promise<StoredDraft | undefined> {
  await takeAdvisoryLock(db, `message ${id}`);

  return findDraft(db, id);
}

/** A leader may not open a colleague's draft that also goes beyond the leader's groups. */
export function mayOpen({ userId, scope }: Sender, parishId: string, draft: StoredDraft): boolean {
  if (draft.parishId !== parishId || !isInScope(scope, draft.groupId)) return false;

  return (
    draft.savedById === userId || draft.alsoTo.every(({ groupId }) => isInScope(scope, groupId))
  );
}

async function findDraft(db: Database, id: string) {
  const row = await selectDrafts(db).where('drafts.id', '=', id).executeTakeFirst();

  return row && toDraft(row);
}

function selectDrafts(db: Database) {
  return db
    .selectFrom('messageDrafts as drafts')
    .leftJoin('groups', 'groups.id', 'drafts.groupId')
    .leftJoin('users', 'users.id', 'drafts.savedBy')
    .selectAll('drafts')
    .select(['groups.name as groupName', 'users.displayName']);
}

function toDraft(row: InferResult<ReturnType<typeof selectDrafts>>[number]): StoredDraft {
  const shown = { ...row, savedBy: row.displayName, savedAt: row.savedAt.toISOString() };
  const told = row.told ? ToldSheet.parse(row.told) : undefined;

  return { ...MessageDraft.parse(shown), savedById: row.savedBy, told };
}
