import { mentionsConfession, type EventCategory } from '@parish/contract';
import { looksLikeHome, looksPublic } from './looks-public';
import { keyOf } from './reading/gather-families';
import type { CalendarEvent } from './reading/read-calendar';
import { replacesMass } from './reading/read-title';
import { fieldsOfDate, isUnchanged, type DateChange, type HeldDate } from './source-event';

/** An event, and those of its dates that wait for approval. */
export interface EventAndDates {
  event: CalendarEvent;
  dates: CalendarEvent[];
}

/**
 * Takes each private-looking title or place off its date, to wait for approval by itself. Meanwhile
 * the date has the series' own title and place, so that one renamed Sunday takes no Mass away.
 * `shownAs` is the series' category on the parish's calendar, which staff may have chosen.
 */
export function setDatesAside(
  event: CalendarEvent,
  approvedKeys: Set<string>,
  shownAs?: EventCategory | null,
): EventAndDates {
  const isConfession = shownAs === 'confession' || mentionsConfession(event.source.fields.title);
  const changes: DateChange[] = [];
  const dates: CalendarEvent[] = [];

  for (const change of event.source.changes) {
    const words = privateWordsOf(change, isConfession);

    // With the words in its key, a date that is renamed again is asked about again.
    const key = keyOf([event.key, change.originalStart, ...words].join(' '));

    if (words.length === 0 || approvedKeys.has(key)) {
      changes.push(change);
    } else {
      const timesOnly = withoutOwnWords(change);
      if (!isUnchanged(timesOnly)) changes.push(timesOnly);

      dates.push({ key, row: event.row, source: toHeldDate(event, change) });
    }
  }

  return { event: { ...event, source: { ...event.source, changes } }, dates };
}

function privateWordsOf({ details }: DateChange, isConfession: boolean): string[] {
  const words: string[] = [];

  if (details?.title && !looksPublic(details.title, { isConfession })) words.push(details.title);
  if (details?.location && looksLikeHome(details.location)) words.push(details.location);
  return words;
}

/** What takes the place of a Mass must not pass for it, so that date shows as cancelled. */
function withoutOwnWords(change: DateChange): DateChange {
  const { allDay, category = 'mass', title = '' } = change.details ?? {};
  const cancelled = change.cancelled || (category !== 'mass' && replacesMass(title));

  return { ...change, cancelled, details: allDay === undefined ? null : { allDay } };
}

function toHeldDate({ key, source: { fields } }: CalendarEvent, change: DateChange): HeldDate {
  return { fields: fieldsOfDate(fields, change), changes: [], seriesKey: key, change };
}
