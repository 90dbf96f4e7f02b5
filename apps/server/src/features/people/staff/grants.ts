import {
  appointedAddress,
  limits,
  type NewStaffMember,
  type StaffMember,
  type StaffRole,
} from '@parish/contract';
import type { Insertable } from 'kysely';
import { endAllSessions, type Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import type { Grants } from '../../../db/tables';
import { Refusal } from '../../../refusal';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { reserveAccount } from '../accounts/reserve-account';
import { startChecklist } from '../checklist/checklist';
import { handOverIfRemoved, removalAction } from './hand-over';
import { inviteStaff } from './invitations';

type Appointer = Author & Pick<Caller, 'isPublisher'>;

export async function listStaff(context: Context, parishId: string): Promise<StaffMember[]> {
  await getParish(context, parishId);

  return selectStaff(context, parishId).orderBy('role').orderBy('appointedEmail').execute();
}

/** Appointing someone again changes their role, and sends no second invitation. */
export function appointStaff(
  context: Context,
  appointer: Appointer,
  parishId: string,
  { email, role }: NewStaffMember,
): Promise<StaffMember> {
  return changeStaff(context, appointer, parishId, async (transaction) => {
    const userId = await reserveAccount(transaction, email);

    const { member, isNew } = await saveGrant(transaction, appointer, {
      parishId,
      userId,
      role,
      appointedEmail: email,
      appointedByPublisher: appointer.isPublisher,
    });

    if (isNew) {
      await handOverIfRemoved(transaction, parishId, userId);
      await inviteStaff(transaction, appointer, parishId, userId);
    }
    return member;
  });
}

export function changeRole(
  context: Context,
  appointer: Appointer,
  { parishId, userId, role }: { parishId: string; userId: string; role: StaffRole },
): Promise<StaffMember> {
  return changeStaff(context, appointer, parishId, async (transaction) => {
    const { email, phone } = await selectStaff(transaction, parishId)
      .where('grants.userId', '=', userId)
      .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This person is not on the staff'));

    const grant = { parishId, userId, role, appointedEmail: email, appointedPhone: phone };
    return (await saveGrant(transaction, appointer, grant)).member;
  });
}

/** Adds a grant or changes its role. Call it within `changeParish`. */
export async function saveGrant(transaction: Context, author: Author, grant: Insertable<Grants>) {
  const { parishId, userId, role, appointedEmail } = grant;
  const staff = selectStaff(transaction, parishId);

  const before = await staff.execute();
  const isNew = before.every((member) => member.userId !== userId);
  if (isNew && before.length >= limits.staffPerParish) {
    throw new Refusal('staff_full', `A parish can have ${limits.staffPerParish} staff at most`);
  }

  await transaction.db
    .insertInto('grants')
    .values(grant)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'parishId']).doUpdateSet({ role, appointedEmail }),
    )
    .execute();
  if (before.length === 0) await startChecklist(transaction, parishId);

  const member = await staff.where('grants.userId', '=', userId).executeTakeFirstOrThrow();
  await recordActivity(transaction, author, {
    parishId,
    action: `appointed the ${role}`,
    subject: appointedAddress(member),
    personId: userId,
  });

  return { member, isNew };
}

export function removeStaff(
  context: Context,
  appointer: Appointer,
  parishId: string,
  userId: string,
): Promise<void> {
  return changeStaff(context, appointer, parishId, async (transaction) => {
    const removed = await transaction.db
      .deleteFrom('grants')
      .where('parishId', '=', parishId)
      .where('userId', '=', userId)
      .returning(['appointedEmail as email', 'appointedPhone as phone'])
      .executeTakeFirst();
    if (!removed) return;

    await endAllSessions(transaction, userId);
    await recordActivity(transaction, appointer, {
      parishId,
      action: removalAction,
      subject: appointedAddress(removed),
      personId: userId,
    });
  });
}

/** Holds the parish's lock, so that two admins cannot remove each other at once. */
function changeStaff<Result>(
  context: Context,
  { isPublisher }: Appointer,
  parishId: string,
  change: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return changeParish(context, parishId, async (transaction) => {
    const result = await change(transaction);

    const admins = await selectStaff(transaction, parishId).where('role', '=', 'admin').execute();
    if (admins.length === 0 && !isPublisher) {
      throw new Refusal('last_admin', 'Appoint another admin first');
    }
    return result;
  });
}

/**
 * Only the parish's own members are named. Otherwise an admin could appoint any address
 * to learn whether its owner has an account.
 */
function selectStaff({ db }: Context, parishId: string) {
  return db
    .selectFrom('grants')
    .leftJoin('favorites', (join) =>
      join.onRef('favorites.userId', '=', 'grants.userId').on('favorites.parishId', '=', parishId),
    )
    .leftJoin('users as member', 'member.id', 'favorites.userId')
    .select(['grants.userId as id', 'grants.userId', 'grants.parishId', 'role'])
    .select(['appointedEmail as email', 'appointedPhone as phone', 'member.displayName'])
    .where('grants.parishId', '=', parishId);
}
