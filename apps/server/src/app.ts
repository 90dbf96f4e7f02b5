import type { Context } from './context';
import { deletionPageRoutes } from './features/people/accounts/deletion-page-routes';
import { accountRoutes } from './features/people/accounts/routes';
import { activityRoutes } from './features/parishes/activity/routes';
import { artPublisherRoutes } from './features/library/art/publisher-routes';
import { artRoutes } from './features/library/art/routes';
import { bulletinReaderRoutes } from './features/bulletins/editions/reader-routes';
import { bulletinStaffRoutes } from './features/bulletins/editions/staff-routes';
import { calendarImportRoutes } from './features/schedule/calendar-import/routes';
import { calendarRoutes } from './features/library/calendar/routes';
import { channelRoutes } from './features/messaging/channels/routes';
import { checklistRoutes } from './features/people/checklist/routes';
import { churchRoutes } from './features/parishes/churches/routes';
import { claimRoutes } from './features/directory/claims/routes';
import { contactRoutes } from './features/people/contacts/routes';
import { twilioRoutes } from './features/messaging/delivery/twilio-routes';
import { devotionalRoutes } from './features/library/devotionals/routes';
import { directoryRoutes } from './features/directory/import/routes';
import { followMerges } from './features/directory/duplicates/follow-merges';
import { duplicateRoutes } from './features/directory/duplicates/routes';
import { eventRoutes } from './features/schedule/events/routes';
import { exportRoutes } from './features/sharing/export/routes';
import { favoriteRoutes } from './features/people/favorites/routes';
import { parishFeedRoutes } from './features/schedule/feed/routes';
import { groupMemberRoutes } from './features/people/groups/member-routes';
import { groupStaffRoutes } from './features/people/groups/staff-routes';
import { healthRoutes } from './features/operations/health/routes';
import { imageRoutes } from './features/library/images/routes';
import { linkRoutes } from './features/sharing/links/routes';
import { inboxRoutes } from './features/messaging/messages/inbox-routes';
import { sendingRoutes } from './features/messaging/messages/sending-routes';
import { nearbyRoutes } from './features/schedule/nearby/routes';
import { overviewRoutes } from './features/directory/overview/routes';
import { parishDetailRoutes } from './features/parishes/details/detail-routes';
import { parishRoutes } from './features/parishes/details/routes';
import { prayerPublisherRoutes } from './features/library/prayers/publisher-routes';
import { prayerRoutes } from './features/library/prayers/routes';
import { publicPageRoutes } from './features/sharing/public-pages/routes';
import { readingPublisherRoutes } from './features/library/readings/publisher-routes';
import { readingRoutes } from './features/library/readings/routes';
import { regularTimeRoutes } from './features/schedule/regular-times/routes';
import { scheduleCheckRoutes } from './features/schedule/checks/routes';
import { signInRoutes } from './features/people/sign-in/routes';
import { staffRoutes } from './features/people/staff/routes';
import { timeReportRoutes } from './features/schedule/time-reports/routes';
import { unsubscribeRoutes } from './features/messaging/unsubscribe/routes';
import { wordImportRoutes } from './features/bulletins/word-import/routes';
import { createApi, type Api } from './http/api';

export async function createApp(context: Context): Promise<Api> {
  const api = await createApi(context);
  followMerges(api, context);

  accountRoutes(api, context);
  artPublisherRoutes(api, context);
  activityRoutes(api, context);
  artRoutes(api, context);
  bulletinReaderRoutes(api, context);
  bulletinStaffRoutes(api, context);
  calendarImportRoutes(api, context);
  calendarRoutes(api);
  channelRoutes(api, context);
  checklistRoutes(api, context);
  churchRoutes(api, context);
  claimRoutes(api, context);
  contactRoutes(api, context);
  deletionPageRoutes(api, context);
  devotionalRoutes(api, context);
  directoryRoutes(api, context);
  duplicateRoutes(api, context);
  eventRoutes(api, context);
  exportRoutes(api, context);
  favoriteRoutes(api, context);
  groupMemberRoutes(api, context);
  groupStaffRoutes(api, context);
  healthRoutes(api, context);
  imageRoutes(api, context);
  inboxRoutes(api, context);
  linkRoutes(api, context);
  nearbyRoutes(api, context);
  overviewRoutes(api, context);
  parishDetailRoutes(api, context);
  parishFeedRoutes(api, context);
  parishRoutes(api, context);
  prayerPublisherRoutes(api, context);
  prayerRoutes(api, context);
  publicPageRoutes(api, context);
  readingPublisherRoutes(api, context);
  readingRoutes(api, context);
  regularTimeRoutes(api, context);
  sendingRoutes(api, context);
  scheduleCheckRoutes(api, context);
  signInRoutes(api, context);
  staffRoutes(api, context);
  timeReportRoutes(api, context);
  twilioRoutes(api, context);
  unsubscribeRoutes(api, context);
  wordImportRoutes(api, context);

  return api;
}

/** A process that only sends still answers its health check. */
export async function createWorkerApp(context: Context): Promise<Api> {
  const api = await createApi(context);
  healthRoutes(api, context);

  return api;
}
