import type { DeviceRegistration } from '@parish/contract';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';

const devicesKept = 10;

/** A phone that changes hands keeps its token, which then belongs to whoever registered it last. */
export async function registerDevice(
  { db, clock }: Context,
  { userId, sessionTokenHash }: Caller,
  { token, platform }: DeviceRegistration,
): Promise<void> {
  const registration = { userId, sessionTokenHash, platform, registeredAt: clock.now() };

  await db
    .insertInto('devices')
    .values({ token, ...registration })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
    .execute();

  const longestUnused = db
    .selectFrom('devices')
    .select('token')
    .where('userId', '=', userId)
    .orderBy('registeredAt', 'desc')
    .offset(devicesKept);
  await db.deleteFrom('devices').where('token', 'in', longestUnused).execute();
}
