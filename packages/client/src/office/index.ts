import { createClient } from '../client';
import { createSend, type Connection } from '../send';
import { activityRequests } from './activity';
import { bulletinCopyRequests } from './bulletin-copies';
import { bulletinImportRequests } from './bulletin-import';
import { calendarImportRequests } from './calendar-import';
import { checklistRequests } from './checklist';
import { churchRequests } from './churches';
import { contactRequests } from './contacts';
import { duplicateRequests } from './duplicates';
import { intentionRequests } from './intentions';
import { leaderRequests } from './leaders';
import { messageReportRequests } from './message-reports';
import { parishDetailRequests } from './parish-details';
import { publisherRequests } from './publisher';
import { queueRequests } from './queues';
import { saintRequests } from './saints';
import { scheduleRequests } from './schedule';
import { shortAddressRequests } from './short-address';
import { uploadRequests } from './uploads';

/** The phone's client, plus the requests that only the office makes and the phone never bundles. */
export function createOfficeClient(connection: Connection) {
  const send = createSend(connection);

  return {
    ...createClient(connection),
    ...activityRequests(send),
    ...bulletinCopyRequests(send),
    ...bulletinImportRequests(send),
    ...calendarImportRequests(send),
    ...checklistRequests(send),
    ...churchRequests(send),
    ...contactRequests(send),
    ...duplicateRequests(send),
    ...intentionRequests(send),
    ...leaderRequests(send),
    ...messageReportRequests(send),
    ...parishDetailRequests(send),
    ...publisherRequests(send),
    ...queueRequests(send),
    ...saintRequests(send),
    ...scheduleRequests(send),
    ...shortAddressRequests(send),
    ...uploadRequests(send),
  };
}
