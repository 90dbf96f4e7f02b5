import { accountRequests } from './accounts';
import { bulletinRequests } from './bulletins';
import { calendarRequests } from './calendar';
import { claimRequests } from './claims';
import { devotionalRequests } from './devotionals';
import { eventRequests } from './events';
import { favoriteRequests } from './favorites';
import { groupRequests } from './groups';
import { imageRequests } from './images';
import { waitingIntentionRequests } from './intentions';
import { messageDraftRequests } from './message-drafts';
import { messageRequests } from './messages';
import { nearbyRequests } from './nearby';
import { parishRequests } from './parishes';
import { prayerRequests } from './prayers';
import { readingRequests } from './readings';
import { scheduleCheckRequests } from './schedule-checks';
import { createSend, type Connection } from './send';
import { sendingRequests } from './sending';
import { specialDayRequests } from './special-days';
import { staffRequests } from './staff';
import { timeReportRequests } from './time-reports';

/** Every request resolves to the checked reply, or throws one of the errors in errors.ts. */
export function createClient(connection: Connection) {
  const send = createSend(connection);

  return {
    ...accountRequests(send),
    ...bulletinRequests(send),
    ...calendarRequests(send),
    ...claimRequests(send),
    ...devotionalRequests(send),
    ...eventRequests(send),
    ...favoriteRequests(send),
    ...groupRequests(send),
    ...imageRequests(send, connection.baseUrl),
    ...messageRequests(send),
    ...sendingRequests(send),
    ...messageDraftRequests(send),
    ...nearbyRequests(send),
    ...parishRequests(send),
    ...prayerRequests(send),
    ...readingRequests(send),
    ...scheduleCheckRequests(send),
    ...waitingIntentionRequests(send),
    ...specialDayRequests(send),
    ...staffRequests(send),
    ...timeReportRequests(send),
  };
}

export type Client = ReturnType<typeof createClient>;
