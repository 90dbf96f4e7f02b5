import type { StaffRole } from '@parish/contract';
import type { Expression } from 'kysely';
import type { Context } from '../context';
import { ledGroupIds, type Scope } from './scope';
import { createToken, hashToken } from './tokens';

const day = 24 * 60 * 60 * 1000;

/** Long enough for someone who opens the app only at Christmas. */
const sessionLife = 400 * day;

export interface Caller {
  userId: string;
  sessionTokenHash: string;
  isPublisher: boolean;
  /** Their role in the parish that the request is about. */
  role: StaffRole | null;
  /** Whether they have ever made a request as that parish's staff. */
  hasUsedGrant: boolean | null;
  /** What they may act for in that parish. */
  scope: Scope;
}

/** Resolves to the session's token, which is stored only as a hash. */
export async function startSession(
  { db, clock }: Context,
  userId: string,
  { isOffice = false } = {},
): Promise<string> {
  const token = createToken();
  const expiresAt = new Date(clock.now().getTime() + sessionLife);

  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt, isOffice })
    .execute();
  return token;
}

export async function resumeSession(
  context: Context,
  token: string,
  parishId: Expression<string> | string | null,
): Promise<Caller | undefined> {
  const { db, clock } = context;
  const now = clock.now();

  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('grants', (join) =>
      join.onRef('grants.userId', '=', 'users.id').on('grants.parishId', '=', parishId),
    )
    .select(['sessions.userId', 'tokenHash as sessionTokenHash', 'expiresAt'])
    .select(['users.isPublisher', 'grants.role', 'grants.wasUsed as hasUsedGrant'])
    .select(ledGroupIds(parishId).as('groupIds'))
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!session) return undefined;

  const { expiresAt, groupIds, ...user } = session;
  const caller: Caller = { ...user, scope: user.role ? 'parish' : { groupIds } };

  // The phone signs out when its token is refused, so its pushes must end too.
  if (expiresAt <= now) {
    await endSession(context, caller);
    return undefined;
  }

  // Use renews a session, but at most once a day, so that reading seldom costs a write.
  const renewedUntil = new Date(now.getTime() + sessionLife);

  if (renewedUntil.getTime() - expiresAt.getTime() > day) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: renewedUntil })
      .where('tokenHash', '=', caller.sessionTokenHash)
      .execute();
  }
  return caller;
}

/** This also deletes the session's push tokens. */
export async function endSession({ db }: Context, caller: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', caller.sessionTokenHash).execute();
}

/** Ends all of the account's sessions but the caller's. This also deletes their push tokens. */
export async function endOtherSessions({ db }: Context, caller: Caller): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', caller.userId)
    .where('tokenHash', '!=', caller.sessionTokenHash)
    .execute();
}

export async function endAllSessions({ db }: Context, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

/** This also deletes their push tokens, so an unused phone gets no more pushes. */
export async function endExpiredSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
}
