import { appointedAddress, limits } from '@parish/contract';
import type { Leader, NewLeader } from '@parish/contract/office';
import { nameWithCity } from '@parish/presentation';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { findReplyTo } from '../../parishes/details/reply-to';
import { reserveAccount } from '../accounts/reserve-account';
import { getGroup, getLiveGroup } from '../groups/get-group';
import { queueMail } from '../single-mail/queue-mail';
import { handOverIfFormerStaff, signOutIfUsed } from '../staff/hand-over';
import { nameIfMemberOf } from '../staff/select-staff';
import { invitationWording } from './invitation-wording';

export function listLeaders(context: Context, groupId: string): Promise<Leader[]> {
  return selectLeaders(context, groupId).orderBy('users.email').execute();
}

/** Appointing someone again changes nothing, and sends no second invitation. */
export async function appointLeader(
  context: Context,
  author: Author,
  groupId: string,
  { email }: NewLeader,
): Promise<Leader> {
  const { parishId, name } = await getLiveGroup(context, groupId);
  const parish = await getParish(context, parishId);

  return changeParish(context, parishId, async (transaction) => {
    const userId = await reserveAccount(transaction, email);

    const leaders = await listLeaders(transaction, groupId);
    const current = leaders.find((leader) => leader.userId === userId);
    if (current) return current;
    if (leaders.length >= limits.leadersPerGroup) {
      throw new Refusal(
        'leaders_full',
        `A group can have ${limits.leadersPerGroup} leaders at most`,
      );
    }

    await transaction.db.insertInto('groupLeaders').values({ userId, groupId }).execute();
    await handOverIfFormerStaff(transaction, { parishId, userId, email });

    await recordActivity(transaction, author, {
      parishId,
      action: `appointed as a leader of ${name}`,
      subject: email,
      personId: userId,
    });
    await queueMail(transaction, userId, {
      wording: invitationWording(name, nameWithCity(parish)),
      officePath: `/parishes/${parishId}/groups/${groupId}`,
      requestedBy: author.userId ?? undefined,
      replyTo: await findReplyTo(transaction.db, { parishId, groupId: null }),
    });

    return selectLeaders(transaction, groupId)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
  });
}

export async function removeLeader(
  context: Context,
  author: Author,
  groupId: string,
  userId: string,
): Promise<void> {
  const { parishId, name } = await getGroup(context, groupId);

  return changeParish(context, parishId, async (transaction) => {
    const removed = await transaction.db
      .deleteFrom('groupLeaders')
      .using('users')
      .whereRef('users.id', '=', 'userId')
      .where((eb) => eb.and({ groupId, userId }))
      .returning(['wasUsed', 'users.email'])
      .executeTakeFirst();
    if (!removed) return;

    await signOutIfUsed(transaction, { parishId, userId, wasUsed: removed.wasUsed });
    await recordActivity(transaction, author, {
      parishId,
      action: `removed as a leader of ${name}`,
      subject: appointedAddress({ email: removed.email, phone: null }),
      personId: userId,
    });
  });
}

function selectLeaders({ db }: Context, groupId: string) {
  return db
    .selectFrom('groupLeaders')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('groups', 'groups.id', 'groupId')
    .select([
      'userId',
      'groupId',
      'users.email',
      nameIfMemberOf('groups.parishId').as('displayName'),
    ])
    .where('groupId', '=', groupId);
}
