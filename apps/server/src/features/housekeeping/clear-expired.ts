import type { Context } from '../../context';
import { forgetOldChallenges } from '../sign-in/challenge-limits';
import { endExpiredSessions } from '../sign-in/sessions';

export async function clearExpired(context: Context): Promise<void> {
  await forgetOldChallenges(context);
  await endExpiredSessions(context);
}
