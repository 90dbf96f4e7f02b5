import type { NewStaffMember, StaffMember } from '@parish/contract';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { reserveAccount } from '../accounts/reserve-account';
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
    const staff = selectStaff(transaction, parishId);

    // The list shows the address by which someone was appointed, even after they have changed it.
    const listed = await staff.where('appointedEmail', '=', email).executeTakeFirst();
    const userId = listed?.userId ?? (await reserveAccount(transaction, email));

    await transaction.db
      .insertInto('grants')
      .values({ userId, parishId, role, appointedEmail: email })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'parishId']).doUpdateSet({ role, appointedEmail: email }),
      )
      .execute();

    return staff.where('grants.userId', '=', userId).executeTakeFirstOrThrow();
  });
}

export function removeStaff(
  context: Context,
  appointer: Appointer,
  parishId: string,
  userId: string,
): Promise<void> {
  return changeStaff(context, appointer, parishId, async ({ db }) => {
    await db
      .deleteFrom('grants')
      .where('parishId', '=', parishId)
      .where('userId', '=', userId)
      .execute();
  });
}

/** One parish's changes take turns, so that two admins cannot remove each other. */
function changeStaff<Result>(
  context: Context,
  { isPublisher }: Appointer,
  parishId: string,
  change: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    const transaction = { ...context, db };

    const parish = await db
      .selectFrom('parishes')
      .select('id')
      .where('id', '=', parishId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!parish) throw new Refusal('not_found', 'No parish has this id');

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
