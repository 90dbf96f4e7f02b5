import { isDeepStrictEqual } from 'node:util';
import type { EventFields } from '@parish/contract';
import { fieldsOfTiming, type Timing, timingOf } from './timing';
import { choose, disagree, each, type Versions } from './versions';

/** Where an event stands among the pieces of a split series. */
export interface Position {
  /** Given where the versions are different pieces, whose first dates cannot be compared. */
  firstDate?: string;
  /** Whether another piece of the outside calendar follows it. */
  isContinued: boolean;
}

export function mergeFields(versions: Versions<EventFields>, position: Position, timezone: string) {
  const field = <Name extends keyof EventFields>(name: Name) =>
    each(versions, (fields) => fields[name]);

  const timings = each(versions, (fields) => timingOf(fields, timezone));
  const { timing, isDisputed } = mergeTiming(timings, position);

  // A rule that nobody changed keeps its spelling.
  const asWritten = [versions.ours, versions.theirs].find((fields) =>
    isDeepStrictEqual(timing, timingOf(fields, timezone)),
  );
  const { start, end, allDay, rrule } = asWritten ?? fieldsOfTiming(timing);

  const fields: EventFields = {
    ...versions.ours,
    title: choose(field('title')),
    category: choose(field('category')),
    occasion: choose(field('occasion')),
    location: choose(field('location')),
    language: choose(field('language')),
    start,
    end,
    allDay,
    rrule,
    season: rrule && choose(each(versions, ({ season }) => season ?? null)),
  };

  return {
    fields,
    isDisputed: isDisputed || disagree(field('title')) || disagree(field('location')),
  };
}

function mergeTiming(timings: Versions<Timing>, { firstDate, isContinued }: Position) {
  const { ours, theirs } = timings;
  const part = <Name extends keyof Timing>(name: Name) => each(timings, (timing) => timing[name]);

  // A length in whole days goes only with an all-day event.
  const time = choose(part('time'));
  const isOneAllDay = (ours.time === null) !== (theirs.time === null);
  const lengthWithTime = time === ours.time ? ours.minutes : theirs.minutes;

  const timing: Timing = {
    firstDate: firstDate ?? choose(part('firstDate')),
    time,
    minutes: isOneAllDay ? lengthWithTime : choose(part('minutes')),
    days: choose(part('days')),
    lastDate: mergeLastDate(part('lastDate'), isContinued),
  };

  const isDateDisputed = timing.days === null && disagree(part('firstDate'));
  const isDisputed =
    isDateDisputed || disagree(part('time')) || disagree(part('minutes')) || disagree(part('days'));

  return { timing, isDisputed };
}

/** Where both have ended a series the earlier end holds, so that it never overlaps its next piece. */
function mergeLastDate(lastDates: Versions<string | null>, isContinued: boolean): string | null {
  const { base, ours, theirs } = lastDates;
  if (ours === base) return theirs;
  if (theirs === base && !isContinued) return ours;

  return [ours, theirs].filter((date) => date !== null).sort()[0] ?? null;
}
