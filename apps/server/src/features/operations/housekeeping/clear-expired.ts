import { forgetDeletedSessions } from '../../../auth/deleted-sessions';
import { endExpiredSessions } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { deleteUnusedUploads } from '../../bulletins/editions/unused-uploads';
import { forgetBrokenOffImports } from '../../bulletins/import/progress';
import { forgetOldClaims } from '../../directory/claims/decide-claim';
import { forgetOldMessageLinks } from '../../messaging/delivery/message-links';
import { forgetDeletedDrafts } from '../../messaging/drafts/edit-drafts';
import { forgetOldAnswers } from '../../messaging/inbound-texts/answer-limit';
import { forgetOldInboundTexts } from '../../messaging/inbound-texts/receive-text';
import { forgetOldChallenges } from '../../people/codes/challenge-limits';
import { forgetRemovedContacts } from '../../people/contacts/forget-removed';
import { forgetOldTextCounts } from '../../people/single-texts/text-limits';
import { forgetOldReports } from '../../schedule/time-reports/waiting-reports';
import { forgetOldJoinForms } from '../../sharing/join-page/join-forms';

export async function clearExpired(context: Context): Promise<void> {
  await forgetOldChallenges(context);
  await forgetOldJoinForms(context);
  await endExpiredSessions(context);
  await forgetDeletedSessions(context);
  await forgetRemovedContacts(context);
  await forgetOldTextCounts(context);
  await forgetOldInboundTexts(context);
  await forgetOldAnswers(context);
  await forgetOldMessageLinks(context);
  await forgetDeletedDrafts(context);
  await forgetOldClaims(context);
  await forgetOldReports(context);
  await forgetBrokenOffImports(context);
  await deleteUnusedUploads(context);
}
