import {
  addMinutes,
  guessLanguage,
  guessOccasion,
  minutesBetween,
  type EventFields,
} from '@parish/contract';
import { givesStart } from '../../events/recurrence';
import { seriesOf, unchanged, type DateChange } from '../source-event';
import { checkChangedDatesOfSeries } from './changed-dates-limit';
import { checkedTimes, checkSeries, type Times } from './checked-times';
import { parishTimeOf, type Entry, type Moment } from './read-entry';
import { categoryOfTitle, replacesMass } from './read-title';

interface Reading {
  entry: Entry;
  exceptions: Entry[];
  fields: EventFields;
  moves: DateChange[];
}

/** The dates that a calendar adds to a series, removes from it, moves or renames. */
export function readChanges({ entry, exceptions, fields, moves }: Reading, timezone: string) {
  const series = seriesOf(fields, timezone);
  checkSeries(series);

  const changes = new Map(moves.map((move) => [move.originalStart, move]));
  const movedFrom = new Map(moves.map((move) => [move.movedStart, move.originalStart]));

  const exists = (start: string) => changes.has(start) || givesStart(series, start);

  function change(originalStart: string, parts: Partial<DateChange>) {
    const before = changes.get(originalStart) ?? unchanged(originalStart);
    changes.set(originalStart, { ...before, ...parts });
  }

  /** Outlook names a day of an all-day series by a time, and some programs do the reverse. */
  function originalStartOf(moment: Moment) {
    if (fields.allDay || moment.isDate) {
      return `${moment.written.slice(0, 10)}${fields.start.slice(10)}`;
    }

    const time = parishTimeOf(moment);
    return movedFrom.get(time) ?? time;
  }

  function add(start: string, end = addMinutes(start, minutesBetween(fields.start, fields.end))) {
    if (!exists(start)) change(start, moveTo({ start, end, allDay: false }));
  }

  // In iCalendar the start is an occurrence even where it does not fit the rule.
  add(originalStartOf(entry.start));
  for (const each of entry.added) add(originalStartOf(each), each.end && parishTimeOf(each.end));

  const removed = entry.isCancelled ? [entry.start, ...entry.added] : entry.removed;
  for (const start of removed.map(originalStartOf).filter(exists)) {
    change(start, { cancelled: true });
  }

  for (const exception of exceptions) {
    const start = originalStartOf(exception.replaces ?? exception.start);

    if (exception.isCancelled || exception.isPrivate) {
      if (exists(start)) change(start, { cancelled: true });
      continue;
    }

    const move = moveTo(timesOf(exception));
    const usualEnd = addMinutes(start, minutesBetween(fields.start, fields.end));
    const staysPut = exists(start) && move.movedStart === start && move.movedEnd === usualEnd;
    const needsMove = !staysPut || changes.has(start);

    change(start, {
      cancelled: false,
      routine: false,
      details: ownDetails(exception, fields),
      ...(needsMove && move),
    });
  }

  checkChangedDatesOfSeries(changes.size);

  return [...changes.values()].sort((a, b) => a.originalStart.localeCompare(b.originalStart));
}

export function timesOf({ start, end }: Entry): Times {
  return { start: parishTimeOf(start), end: parishTimeOf(end), allDay: start.isDate };
}

function moveTo(times: Times) {
  const { start, end } = checkedTimes(times);

  return { movedStart: start, movedEnd: end };
}

function ownDetails({ title, location, start }: Entry, usual: EventFields): DateChange['details'] {
  // "Ash Wednesday" in a series of Masses is still a Mass.
  const category = categoryOfTitle(title);
  const namesCategory = category !== 'event' || (usual.category === 'mass' && replacesMass(title));
  const language = guessLanguage(title);
  const occasion = guessOccasion(title || usual.title);
  const details = {
    ...(title !== '' && title !== usual.title && { title }),
    ...(namesCategory && category !== usual.category && { category }),
    ...(language && language !== usual.language && { language }),
    ...(occasion !== usual.occasion && { occasion }),
    ...(location !== '' && location !== usual.location && { location }),
    ...(start.isDate !== usual.allDay && { allDay: start.isDate }),
  };

  return Object.keys(details).length > 0 ? details : null;
}
