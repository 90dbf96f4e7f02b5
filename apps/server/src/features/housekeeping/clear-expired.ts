import type { Context } from '../../context';
import { deleteUnusedUploads } from '../bulletins/unused-uploads';
import { forgetOldClaims } from '../claims/decide-claim';
import { forgetRemovedContacts } from '../contacts/forget-removed';
import { forgetOldChallenges } from '../sign-in/challenge-limits';
import { endExpiredSessions } from '../sign-in/sessions';
import { forgetOldReports } from '../time-reports/waiting-reports';

export async function clearExpired(context: Context): Promise<void> {
  await forgetOldChallenges(context);
  await endExpiredSessions(context);
  await forgetRemovedContacts(context);
  await forgetOldClaims(context);
  await forgetOldReports(context);
  await deleteUnusedUploads(context);
}
