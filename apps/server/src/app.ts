import type { Context } from './context';
import { deletionPageRoutes } from './features/accounts/deletion-page-routes';
import { accountRoutes } from './features/accounts/routes';
import { activityRoutes } from './features/activity/routes';
import { artPublisherRoutes } from './features/art/publisher-routes';
import { artRoutes } from './features/art/routes';
import { bulletinReaderRoutes } from './features/bulletins/reader-routes';
import { bulletinStaffRoutes } from './features/bulletins/staff-routes';
import { calendarImportRoutes } from './features/calendar-import/routes';
import { calendarRoutes } from './features/calendar/routes';
import { channelRoutes } from './features/channels/routes';
import { checklistRoutes } from './features/checklist/routes';
import { churchRoutes } from './features/churches/routes';
import { claimRoutes } from './features/claims/routes';
import { contactRoutes } from './features/contacts/routes';
import { twilioRoutes } from './features/delivery/twilio-routes';
import { devotionalRoutes } from './features/devotionals/routes';
import { directoryRoutes } from './features/directory/routes';
import { followMerges } from './features/duplicates/follow-merges';
import { duplicateRoutes } from './features/duplicates/routes';
import { eventRoutes } from './features/events/routes';
import { exportRoutes } from './features/export/routes';
import { favoriteRoutes } from './features/favorites/routes';
import { parishFeedRoutes } from './features/feed/routes';
import { groupMemberRoutes } from './features/groups/member-routes';
import { groupStaffRoutes } from './features/groups/staff-routes';
import { healthRoutes } from './features/health/routes';
import { imageRoutes } from './features/images/routes';
import { linkRoutes } from './features/links/routes';
import { inboxRoutes } from './features/messages/inbox-routes';
import { sendingRoutes } from './features/messages/sending-routes';
import { nearbyRoutes } from './features/nearby/routes';
import { overviewRoutes } from './features/overview/routes';
import { parishDetailRoutes } from './features/parishes/detail-routes';
import { parishRoutes } from './features/parishes/routes';
import { prayerPublisherRoutes } from './features/prayers/publisher-routes';
import { prayerRoutes } from './features/prayers/routes';
import { publicPageRoutes } from './features/public-pages/routes';
import { readingPublisherRoutes } from './features/readings/publisher-routes';
import { readingRoutes } from './features/readings/routes';
import { regularTimeRoutes } from './features/regular-times/routes';
import { scheduleCheckRoutes } from './features/schedule-checks/routes';
import { signInRoutes } from './features/sign-in/routes';
import { staffRoutes } from './features/staff/routes';
import { timeReportRoutes } from './features/time-reports/routes';
import { unsubscribeRoutes } from './features/unsubscribe/routes';
import { wordImportRoutes } from './features/word-import/routes';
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
