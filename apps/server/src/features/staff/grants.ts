import { limits, type NewStaffMember, type StaffMember } from '@parish/contract';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { reserveAccount } from '../accounts/reserve-account';
import { recordActivity } from '../activity/record-activity';
import { changeParish } from '../parishes/change-parish';
import { getParish } from '../parishes/get-parish';
import type { Caller } from '../sign-in/sessions';

type Appointer = Pick<Caller, 'isPublisher'>;

export async function listStaff(context: Context, parishId: string): Promise<StaffMember[]> {
  await getParish(context, parishId);

  return selectStaff(context, parishId).orderBy('role').orderBy('appointedEmail').execute();
}

/** Appointing someone again changes their role. */
export function appointStaff(
  context: Context,
  appointer: Appointer,
  parishId: string,
  { email, role }: NewStaffMember,
): Promise<StaffMember> {
  return changeStaff(context, appointer, parishId, async (transaction) => {
    const userId = await findAppointee(transaction, parishId, email);
    const staff = selectStaff(transaction, parishId);

    const others = await staff.where('grants.userId', '!=', userId).execute();
    if (others.length >= limits.staffPerParish) {
      throw new Refusal('staff_full', `A parish can have ${limits.staffPerParish} staff at most`);
    }

    await transaction.db
      .insertInto('grants')
      .values({ userId, parishId, role, appointedEmail: email })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'parishId']).doUpdateSet({ role, appointedEmail: email }),
      )
      .execute();

    await recordActivity(transaction, {
      parishId,
      action: `appointed the ${role}`,
      subject: email,
      personId: userId,
    });

    return staff.where('grants.userId', '=', userId).executeTakeFirstOrThrow();
  });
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
      .returning('appointedEmail')
      .executeTakeFirst();
    if (!removed) return;

    await recordActivity(transaction, {
      parishId,
      action: 'removed from the staff',
      subject: removed.appointedEmail,
      personId: userId,
    });
  });
}

/** The list shows the address by which someone was appointed, even after they have changed it. */
async function findAppointee(context: Context, parishId: string, email: string): Promise<string> {
  const listed = await selectStaff(context, parishId)
    .where('appointedEmail', '=', email)
    .executeTakeFirst();
  if (!listed) return reserveAccount(context, email);

  const newOwner = await context.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('id', '!=', listed.userId)
    .executeTakeFirst();

  // Either of the two could be meant, and a guess could make the wrong one an admin.
  if (newOwner) throw new Refusal('conflict', 'First remove the person listed under this address');
  return listed.userId;
}

/** One parish's changes take turns, so that two admins cannot remove each other. */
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
    .select(['appointedEmail as email', 'member.displayName'])
    .where('grants.parishId', '=', parishId);
}
