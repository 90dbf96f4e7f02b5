// A phone erases more for a deleted account than for an ended session, so it must be told which.
import type { Context } from '../context';
import { hashToken } from './tokens';

/** Call it just before deleting the account. What is kept names nobody. */
export async function markSessionsDeleted({ db }: Context, userId: string): Promise<void> {
  const sessions = db
    .selectFrom('sessions')
    .select(['tokenHash', 'expiresAt'])
    .where('userId', '=', userId);

  await db
    .insertInto('deletedSessions')
    .columns(['tokenHash', 'expiresAt'])
    .expression(sessions)
    .execute();
}

export async function isOfDeletedAccount({ db }: Context, token: string): Promise<boolean> {
  const session = await db
    .selectFrom('deletedSessions')
    .select('tokenHash')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();

  return session !== undefined;
}

export async function forgetDeletedSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('deletedSessions').where('expiresAt', '<=', clock.now()).execute();
}
