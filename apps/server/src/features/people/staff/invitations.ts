import { appointedAddress } from '@parish/contract';
import { type Invitations, type PageQuery, pageSize } from '@parish/contract/office';
import { nameWithCity } from '@parish/presentation';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { listedParish } from '../../parishes/details/columns';
import { getParish } from '../../parishes/details/get-parish';
import { findReplyTo } from '../../parishes/details/reply-to';
import { matchesWords } from '../../parishes/search/by-words';
import { queueMail } from '../single-mail/queue-mail';
import { invitationWording } from './invitation-wording';
import { getStaffMember } from './select-staff';

export async function inviteStaff(
  transaction: Context,
  author: Author,
  parishId: string,
  userId: string,
) {
  const member = await getStaffMember(transaction, parishId, userId);

  await transaction.db
    .updateTable('grants')
    .set({ invitedAt: transaction.clock.now() })
    .where('parishId', '=', parishId)
    .where('userId', '=', userId)
    .execute();

  const parish = await getParish(transaction, parishId);

  await queueMail(transaction, userId, {
    wording: invitationWording(nameWithCity(parish), member.role),
    officePath: `/parishes/${parishId}`,
    requestedBy: author.userId ?? undefined,
    replyTo: await findReplyTo(transaction.db, { parishId, groupId: null }),
  });
  return member;
}

export function inviteAgain(
  context: Context,
  author: Author,
  parishId: string,
  userId: string,
): Promise<void> {
  return changeParish(context, parishId, async (transaction) => {
    const member = await inviteStaff(transaction, author, parishId, userId);

    await recordActivity(transaction, author, {
      parishId,
      action: 'sent another invitation to',
      subject: appointedAddress(member),
      personId: userId,
    });
  });
}

/**
 * Those whom the publisher appointed and who have never signed in, the longest waiting first.
 * It tells who has no account, so a parish's admins must not see it.
 */
export async function listInvitations(
  { db }: Context,
  { q, page }: PageQuery,
): Promise<Invitations> {
  const unanswered = db
    .selectFrom('grants')
    .innerJoin('users', 'users.id', 'grants.userId')
    .innerJoin('parishes', 'parishes.id', 'grants.parishId')
    .where('appointedByPublisher', '=', true)
    .where('hasSignedIn', '=', false)
    .where(matchesWords(q));

  const rows = await unanswered
    .select(['userId', 'users.email', 'role', 'invitedAt', listedParish.as('parish')])
    .$narrowType<{ email: string }>()
    .orderBy('invitedAt', (order) => order.asc().nullsFirst())
    .orderBy('users.email')
    .orderBy('parishes.id')
    .limit(pageSize)
    .offset((page - 1) * pageSize)
    .execute();

  return {
    invitations: rows.map((row) => ({ ...row, invitedAt: row.invitedAt?.toISOString() ?? null })),
    total: await countRows(unanswered),
  };
}
