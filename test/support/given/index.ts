import type { Context } from '@parish/server/context';
import { accountBuilders } from './accounts';
import { bulletinBuilders } from './bulletins';
import { calendarBuilders } from './calendars';
import { claimBuilders } from './claims';
import { eventBuilders } from './events';
import { groupBuilders } from './groups';
import { licensedReadingBuilders } from './licensed-readings';
import { listedTimeBuilders } from './listed-times';
import { messageDraftBuilders } from './message-drafts';
import { messageBuilders } from './messages';
import { parishBuilders } from './parishes';
import { prayerBuilders } from './prayers';

/** Builders for a test's own data. A test names the fields that matter to it; the rest are filled in. */
export function createGiven(context: Context, baseUrl: string) {
  return {
    ...accountBuilders(context, baseUrl),
    ...bulletinBuilders(context),
    ...calendarBuilders(context),
    ...claimBuilders(context, baseUrl),
    ...eventBuilders(context),
    ...groupBuilders(context),
    ...licensedReadingBuilders(context),
    ...listedTimeBuilders(context),
    ...messageDraftBuilders,
    ...messageBuilders(context),
    ...parishBuilders(context),
    ...prayerBuilders(context),
  };
}
