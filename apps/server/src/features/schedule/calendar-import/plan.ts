import type { Disagreement, EventSummary } from '@parish/contract/office';
import type { Earlier, Rewrite } from './plan-rewrites';
import type { Calendar, CalendarEvent } from './reading/read-calendar';

/** All that an import would do. A preview stops here. */
export interface Plan {
  calendarId: string;
  publish: (CalendarEvent & { beforeHold?: unknown })[];
  hold: CalendarEvent[];
  /** Single dates of a series, whose own titles or places wait for approval. */
  holdDates: CalendarEvent[];
  rewrite: Rewrite[];
  /** A feed's public events whose new titles or places need approval. */
  holdAgain: (CalendarEvent & Earlier)[];
  /** The keys of events that came with another file, and now come with this file or feed. */
  adopt: string[];
  /** The keys of events that leave the parish's calendar. */
  withdraw: string[];
  /** How many of those were public, and not only waiting. */
  removed: number;
  /** How many events the outside calendar has not changed. */
  unchanged: number;
  missing: EventSummary[];
  disagreements: Disagreement[];
  skipped: Calendar['skipped'];
  leftOut: Calendar['leftOut'];
}
