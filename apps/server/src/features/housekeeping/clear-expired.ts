import type { Context } from '../../context';
import { deleteUnusedUploads } from '../bulletins/unused-uploads';
import { forgetRemovedContacts } from '../contacts/forget-removed';
import { forgetOldChallenges } from '../sign-in/challenge-limits';
import { endExpiredSessions } from '../sign-in/sessions';

export async function clearExpired(context: Context): Promise<void> {
  await forgetOldChallenges(context);
  await endExpiredSessions(context);
  await forgetRemovedContacts(context);
  await deleteUnusedUploads(context);
}
