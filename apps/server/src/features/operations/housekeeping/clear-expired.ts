import type { Context } from '../../../context';
import { deleteUnusedUploads } from '../../bulletins/editions/unused-uploads';
import { forgetOldClaims } from '../../directory/claims/decide-claim';
import { forgetRemovedContacts } from '../../people/contacts/forget-removed';
import { forgetOldChallenges } from '../../people/sign-in/challenge-limits';
import { endExpiredSessions } from '../../people/sign-in/sessions';
import { forgetOldReports } from '../../schedule/time-reports/waiting-reports';

export async function clearExpired(context: Context): Promise<void> {
  await forgetOldChallenges(context);
  await endExpiredSessions(context);
  await forgetRemovedContacts(context);
  await forgetOldClaims(context);
  await forgetOldReports(context);
  await deleteUnusedUploads(context);
}
