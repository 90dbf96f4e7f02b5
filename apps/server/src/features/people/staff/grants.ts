import {
  appointedAddress,
  limits,
  type NewStaffMember,
  type StaffMember,
  type StaffRole,
} from '@parish/contract';
import type { Insertable } from 'kysely';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import type { Grants } from '../../../db/tables';
import { Refusal } from '../../../refusal';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { reserveAccount } from '../accounts/reserve-account';
import { startChecklist } from '../checklist/checklist';
import { handOverIfFormerStaff, signOutIfUsed } from './hand-over';
import { inviteStaff } from './invitations';
import { getStaffMember, selectStaff } from './select-staff';

type Appointer = Author & Pick<Caller, 'isPublisher'>;

export async function listStaff(context: Context, parishId: string): Promise<StaffMember[]> {
  await getParish(context, parishId);

  return selectStaff(context, parishId).orderBy('role').orderBy('email').execute();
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
      addressKind: 'email',
      appointedByPublisher: appointer.isPublisher,
    });

    if (isNew) {
      await handOverIfFormerStaff(transaction, { parishId, userId, email });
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
    await getStaffMember(transaction, parishId, userId);

    const { member } = await saveGrant(transaction, appointer, { parishId, userId, role });
    return member;
  });
}

/** Adds a grant or changes its role. Call it within `changeParish`. */
export async function saveGrant(transaction: Context, author: Author, grant: Insertable<Grants>) {
  const { parishId, userId, role, addressKind } = grant;

  const before = await selectStaff(transaction, parishId).execute();
  const isNew = before.every((member) => member.userId !== userId);
  if (isNew && before.length >= limits.staffPerParish) {
    throw new Refusal('staff_full', `A parish can have ${limits.staffPerParish} staff at most`);
  }

  await transaction.db
    .insertInto('grants')
    .values(grant)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'parishId']).doUpdateSet({ role, addressKind }),
    )
    .execute();
  if (before.length === 0) await startChecklist(transaction, parishId);

  const member = await getStaffMember(transaction, parishId, userId);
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
    const member = await selectStaff(transaction, parishId)
      .where('grants.userId', '=', userId)
      .executeTakeFirst();
    if (!member) return;

    const removed = await transaction.db
      .deleteFrom('grants')
      .where('parishId', '=', parishId)
      .where('userId', '=', userId)
      .returningAll()
      .executeTakeFirst();
    // Their account may have been deleted just now.
    if (!removed) return;

    await signOutIfUsed(transaction, removed);
    await recordActivity(transaction, appointer, {
      parishId,
      action: 'removed from the staff',
      subject: appointedAddress(member),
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
