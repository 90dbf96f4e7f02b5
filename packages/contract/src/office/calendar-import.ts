import { z } from 'zod';
import { eventCategories } from '../events';
import { Id } from '../fields';
import { Instant } from '../replies';
import { StaffEvent } from '../staff-events';
import { ImportQuery, ImportReport } from './imports';

export const calendarLimits = {
  megabytes: 20,
  events: 25_000,
  changedDates: 150_000,
  changedDatesOfSeries: 10_000,
  feeds: 10,
  disagreements: 100,
} as const;

export const CalendarImportQuery = ImportQuery.extend({ titles: z.stringbool().default(false) });

export const CalendarFileQuery = CalendarImportQuery.extend({
  removeMissing: z.stringbool().default(false),
});

export const EventSummary = StaffEvent.pick({
  title: true,
  location: true,
  start: true,
  end: true,
  allDay: true,
  rrule: true,
});
export type EventSummary = z.infer<typeof EventSummary>;

/** Staff and the outside calendar changed the same thing, and staff's change was kept. */
export const Disagreement = z.object({ here: EventSummary, there: EventSummary });
export type Disagreement = z.infer<typeof Disagreement>;

export const CalendarReport = ImportReport.extend({
  /** Coming events that an earlier file of this calendar had. They stay, without `removeMissing`. */
  missing: z.array(EventSummary).optional(),
  disagreements: z.array(Disagreement).optional(),
  /** On request: what the new events are called, so that a private one is seen before it is public. */
  titles: z
    .array(
      z.object({
        title: z.string(),
        category: z.enum(eventCategories),
        count: z.int(),
        held: z.boolean(),
      }),
    )
    .optional(),
});
export type CalendarReport = z.infer<typeof CalendarReport>;

export const NewFeed = z.object({
  url: z
    .string()
    .trim()
    .max(2_000)
    .overwrite((url) => url.replace(/^webcals?:/i, 'https:'))
    .pipe(
      z.url({
        protocol: /^https$/,
        normalize: true,
        error: 'must begin with https:// or webcal://',
      }),
    ),
});
export type NewFeed = z.infer<typeof NewFeed>;

export const Feed = z.object({
  id: Id,
  /** The rest of the address is a secret, and never leaves the server. */
  host: z.string(),
  name: z.string().nullable(),
  readAt: Instant,
  /** Why the latest try failed, if it did. */
  failure: z.string().nullable(),
});
export type Feed = z.infer<typeof Feed>;

export const Feeds = z.object({ feeds: z.array(Feed), disagreements: z.array(Disagreement) });

export const FeedCheck = Feed.pick({ failure: true });
export type FeedCheck = z.infer<typeof FeedCheck>;

export const UnfollowQuery = z.object({ removeEvents: z.stringbool().default(false) });

/** A followed calendar's event that waits for staff to approve it. */
export const HeldEvent = StaffEvent.pick({
  id: true,
  title: true,
  category: true,
  location: true,
  start: true,
  allDay: true,
  rrule: true,
}).extend({ nextStart: z.string() });
export type HeldEvent = z.infer<typeof HeldEvent>;

export const HeldEvents = z.object({ events: z.array(HeldEvent) });

export const Approval = z.object({ category: z.enum(eventCategories) });
export type Approval = z.infer<typeof Approval>;
