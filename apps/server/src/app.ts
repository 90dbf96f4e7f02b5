import type { Context } from './context';
import { bulletinCopyRoutes } from './features/bulletins/copies/routes';
import { bulletinReaderRoutes } from './features/bulletins/editions/reader-routes';
import { bulletinStaffRoutes } from './features/bulletins/editions/staff-routes';
import { bulletinImportRoutes } from './features/bulletins/import/routes';
import { claimRoutes } from './features/directory/claims/routes';
import { followMerges } from './features/directory/duplicates/follow-merges';
import { duplicateRoutes } from './features/directory/duplicates/routes';
import { directoryRoutes } from './features/directory/import/routes';
import { overviewRoutes } from './features/directory/overview/routes';
import { artPublisherRoutes } from './features/library/art/publisher-routes';
import { artRoutes } from './features/library/art/routes';
import { calendarRoutes } from './features/library/calendar/routes';
import { devotionalRoutes } from './features/library/devotionals/routes';
import { imageRoutes } from './features/library/images/routes';
import { prayerPublisherRoutes } from './features/library/prayers/publisher-routes';
import { prayerRoutes } from './features/library/prayers/routes';
import { readingPublisherRoutes } from './features/library/readings/publisher-routes';
import { readingRoutes } from './features/library/readings/routes';
import { saintPublisherRoutes } from './features/library/saints/publisher-routes';
import { allowanceRoutes } from './features/messaging/allowances/routes';
import { channelRoutes } from './features/messaging/channels/routes';
import { flyerRoutes } from './features/messaging/flyers/routes';
import { draftRoutes } from './features/messaging/drafts/routes';
import { twilioRoutes } from './features/messaging/inbound-texts/twilio-routes';
import { mailReportRoutes } from './features/messaging/mail-reports/routes';
import { inboxRoutes } from './features/messaging/messages/inbox-routes';
import { messagePreviewRoutes } from './features/messaging/messages/preview-routes';
import { sendingRoutes } from './features/messaging/messages/sending-routes';
import { choicesPageRoutes } from './features/messaging/choices-page/routes';
import { reachRoutes } from './features/messaging/reach/routes';
import { messageReportRoutes, outgoingRoutes } from './features/messaging/reports/routes';
import { unsubscribeRoutes } from './features/messaging/unsubscribe/routes';
import { healthRoutes } from './features/operations/health/routes';
import { activityRoutes } from './features/parishes/activity/routes';
import { churchRoutes } from './features/parishes/churches/routes';
import { parishRoutes } from './features/parishes/details/routes';
import { placeRoutes } from './features/parishes/places/routes';
import { searchRoutes } from './features/parishes/search/routes';
import { shortAddressRoutes } from './features/parishes/short-address/routes';
import { deletionPageRoutes } from './features/people/accounts/deletion-page-routes';
import { accountRoutes } from './features/people/accounts/routes';
import { checklistRoutes } from './features/people/checklist/routes';
import { contactImportRoutes } from './features/people/contact-import/routes';
import { contactRoutes } from './features/people/contacts/routes';
import { favoriteRoutes } from './features/people/favorites/routes';
import { groupContactRoutes } from './features/people/groups/contact-routes';
import { groupMemberRoutes } from './features/people/groups/member-routes';
import { groupStaffRoutes } from './features/people/groups/staff-routes';
import { leaderRoutes } from './features/people/leaders/routes';
import { signInRoutes } from './features/people/sign-in/routes';
import { staffRoutes } from './features/people/staff/routes';
import { calendarImportRoutes } from './features/schedule/calendar-import/routes';
import { scheduleCheckRoutes } from './features/schedule/checks/routes';
import { eventRoutes } from './features/schedule/events/routes';
import { parishFeedRoutes } from './features/schedule/feed/routes';
import { intentionRoutes } from './features/schedule/intentions/routes';
import { nearbyRoutes } from './features/schedule/nearby/routes';
import { regularTimeRoutes } from './features/schedule/regular-times/routes';
import { seriesRoutes } from './features/schedule/series/routes';
import { specialDayRoutes } from './features/schedule/special-days/routes';
import { timeReportRoutes } from './features/schedule/time-reports/routes';
import { exportRoutes } from './features/sharing/export/routes';
import { joinPageRoutes } from './features/sharing/join-page/routes';
import { linkRoutes } from './features/sharing/links/routes';
import { publicPageRoutes } from './features/sharing/public-pages/routes';
import { createApi, type Api } from './http/api';

export async function createApp(context: Context): Promise<Api> {
  const api = await createApi(context);
  followMerges(api, context);

  // Parishes
  activityRoutes(api, context);
  placeRoutes(api, context);
  parishRoutes(api, context);
  shortAddressRoutes(api, context);
  churchRoutes(api, context);
  searchRoutes(api, context);

  // People
  contactRoutes(api, context);
  contactImportRoutes(api, context);
  groupContactRoutes(api, context);
  reachRoutes(api, context);
  deletionPageRoutes(api, context);
  accountRoutes(api, context);
  signInRoutes(api, context);
  favoriteRoutes(api, context);
  groupMemberRoutes(api, context);
  groupStaffRoutes(api, context);
  checklistRoutes(api, context);
  staffRoutes(api, context);
  leaderRoutes(api, context);

  // Library
  imageRoutes(api, context);
  artPublisherRoutes(api, context);
  artRoutes(api, context);
  calendarRoutes(api);
  readingPublisherRoutes(api, context);
  readingRoutes(api, context);
  devotionalRoutes(api, context);
  prayerPublisherRoutes(api, context);
  prayerRoutes(api, context);
  saintPublisherRoutes(api, context);

  // Schedule
  eventRoutes(api, context);
  regularTimeRoutes(api, context);
  seriesRoutes(api, context);
  calendarImportRoutes(api, context);
  specialDayRoutes(api, context);
  intentionRoutes(api, context);
  scheduleCheckRoutes(api, context);
  timeReportRoutes(api, context);
  parishFeedRoutes(api, context);
  nearbyRoutes(api, context);

  // Messaging
  channelRoutes(api, context);
  twilioRoutes(api, context);
  mailReportRoutes(api, context);
  inboxRoutes(api, context);
  messagePreviewRoutes(api, context);
  sendingRoutes(api, context);
  messageReportRoutes(api, context);
  outgoingRoutes(api, context);
  allowanceRoutes(api, context);
  draftRoutes(api, context);
  flyerRoutes(api, context);
  unsubscribeRoutes(api, context);
  choicesPageRoutes(api, context);

  // Bulletins
  bulletinReaderRoutes(api, context);
  bulletinStaffRoutes(api, context);
  bulletinCopyRoutes(api, context);
  bulletinImportRoutes(api, context);

  // Directory
  directoryRoutes(api, context);
  duplicateRoutes(api, context);
  claimRoutes(api, context);
  overviewRoutes(api, context);

  // Sharing
  linkRoutes(api, context);
  publicPageRoutes(api, context);
  joinPageRoutes(api, context);
  exportRoutes(api, context);

  // Operations
  healthRoutes(api, context);

  return api;
}

/** A process that only sends still answers its health check. */
export async function createWorkerApp(context: Context): Promise<Api> {
  const api = await createApi(context);
  healthRoutes(api, context);

  return api;
}
