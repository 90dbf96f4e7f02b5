// Staff often type their Mass times first, and bring in the parish's calendar afterwards.
import { type EventFields, plainTitle } from '@parish/contract';
import type { Database } from '../../../db/database';
import { mayAgree } from '../events/compare-words';
import { givesStart, nextStarts } from '../events/recurrence';
import { selectEvents, type StoredEvent, toStaffEvent } from '../events/stored-event';
import { loadStaffPieces } from './imported-pieces';
import { timingOf } from './merging/timing';
import { seriesOf, type SourceEvent } from './source-event';

export type TypedEvents = Awaited<ReturnType<typeof loadTypedEvents>>;

/** Two weeks of a daily series. */
const datesCompared = 14;

/** The coming events that staff entered themselves, by their time of day. */
export async function loadTypedEvents(db: Database, parishId: string, thisMorning: string) {
  const unimported = await selectEvents(db)
    .where('parishId', '=', parishId)
    .where('endsBy', '>=', thisMorning)
    .where('listed', '=', false)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('importedEvents').whereRef('eventId', '=', 'events.id'))),
    )
    .execute();

  const staffPieces = [...(await loadStaffPieces(db, parishId)).values()].flat();
  const offImported = new Set(staffPieces.filter(({ key }) => key).map(({ eventId }) => eventId));
  const events = unimported.filter(({ id }) => !offImported.has(id));

  return {
    thisMorning,
    byTime: Map.groupBy(events, ({ localStart }) => localStart.slice(11)),
    /** Those that an event of the calendar has already been found to be. */
    takenIds: new Set<string>(),
    splitIds: new Set(
      events.flatMap(({ id, firstEventId }) => (firstEventId ? [id, firstEventId] : [])),
    ),
  };
}

/** The typed event that is this very one: the same thing at the same time, on all or some of its days. */
export function findTwin(typed: TypedEvents, fields: EventFields): StoredEvent | undefined {
  function isGiven(event: StoredEvent, dates: number) {
    const series = seriesOf(fields, event.timezone);
    const starts = nextStarts(event, typed.thisMorning, dates);

    return starts.length > 0 && starts.every((start) => givesStart(series, start));
  }

  const overlapping = alikeAmong(typed, fields).filter((event) => isGiven(event, 1));

  return overlapping.find((event) => {
    if (typed.splitIds.has(event.id)) return false;

    const { days } = timingOf(toStaffEvent(event), event.timezone);
    if (days === timingOf(fields, event.timezone).days) return true;

    // Monday to Friday may grow to take in Saturday. A First Friday Mass is not the daily one.
    return overlapping.length === 1 && days?.includes('WEEKLY') && isGiven(event, datesCompared);
  });
}

/** Whether typed series give a series' dates in another way, as five days give "weekdays". */
export function isGivenByTyped(typed: TypedEvents, fields: EventFields): boolean {
  const alike = alikeAmong(typed, fields);
  if (!alike[0] || !fields.rrule) return false;

  const starts = nextStarts(seriesOf(fields, alike[0].timezone), typed.thisMorning, datesCompared);

  return (
    starts.length > 0 && starts.every((start) => alike.some((event) => givesStart(event, start)))
  );
}

/**
 * What a twin is merged from, as if it had been imported before. It takes the calendar's times, and
 * a place or language that it lacks. It keeps the words and season that staff typed.
 */
export function baseOfTwin(twin: StoredEvent, fields: EventFields): SourceEvent {
  const { start, end, rrule } = toStaffEvent(twin);
  const location = twin.location && fields.location;
  const language = twin.language && fields.language;

  return { fields: { ...fields, start, end, rrule, location, language }, changes: [] };
}

function alikeAmong({ byTime, takenIds }: TypedEvents, fields: EventFields): StoredEvent[] {
  return (byTime.get(fields.start.slice(11)) ?? []).filter((event) => {
    const isSameWorship =
      fields.category !== 'event' &&
      event.category === fields.category &&
      event.occasion === fields.occasion &&
      event.churchId === null;

    return (
      !takenIds.has(event.id) &&
      (isSameWorship || plainTitle(event.title) === plainTitle(fields.title)) &&
      event.allDay === fields.allDay &&
      (event.rrule === null) === (fields.rrule === null) &&
      mayAgree(event.location, fields.location) &&
      mayAgree(event.language, fields.language)
    );
  });
}
