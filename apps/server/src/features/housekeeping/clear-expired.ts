import type { Context } from '../../context';
import { forgetOldChallenges } from '../sign-in/challenge-limits';

export async function clearExpired(context: Context): Promise<void> {
  const { db, clock } = context;

  await forgetOldChallenges(context);

  // A session's devices go with it, so a phone that was put away gets no more pushes.
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
}
