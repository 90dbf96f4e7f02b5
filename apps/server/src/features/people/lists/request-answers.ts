import { fromKysely } from 'pg-boss';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { queues } from '../../../jobs';

/** A job: tell one person what became of their request to join a group. */
export interface RequestAnswer {
  userId: string;
  groupId: string;
  decision: 'approved' | 'declined';
}

/**
 * Forgets that staff removed any of these people, and lets in and tells those who are waiting.
 * Call it in a transaction.
 */
export async function approveRequests(transaction: Context, groupId: string, userIds: string[]) {
  const { db } = transaction;

  await db
    .updateTable('groupChoices')
    .set({ wasRemoved: false })
    .where('groupId', '=', groupId)
    .where('userId', '=', anyOf(userIds))
    .where('wasRemoved', '=', true)
    .execute();

  const approved = await db
    .updateTable('memberships')
    .set({ status: 'member' })
    .where('groupId', '=', groupId)
    .where('userId', '=', anyOf(userIds))
    .where('status', '=', 'requested')
    .returning('userId')
    .execute();

  await queueAnswers(
    transaction,
    approved.map(({ userId }) => ({ userId, groupId, decision: 'approved' })),
  );
}

/** Call it within the decision's own transaction, so that both are kept or neither. */
export async function queueAnswers({ db, jobs }: Context, answers: RequestAnswer[]) {
  if (answers.length === 0) return;

  const newJobs = answers.map((data) => ({ data }));
  await jobs.insert(queues.requestAnswers, newJobs, { db: fromKysely(db) });
}
