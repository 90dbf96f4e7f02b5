import type { Context } from '../../context';
import { deleteUnusedUploads } from '../bulletins/unused-uploads';
import { forgetOldChallenges } from '../sign-in/challenge-limits';
import { endExpiredSessions } from '../sign-in/sessions';

export async function clearExpired(context: Context): Promise<void> {
  await forgetOldChallenges(context);
  await endExpiredSessions(context);
  await deleteUnusedUploads(context);
}
