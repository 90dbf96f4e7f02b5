import { addMinutes, EventDetails, minutesBetween } from '@parish/contract';
import { giveWay } from '../../../../give-way';
import { carriedChange } from '../../events/carry-changes';
import type { Series } from '../../events/recurrence';
import {
  type DateChange,
  isUnchanged,
  seriesOf,
  type SourceEvent,
  unchanged,
} from '../source-event';
import { choose, disagree, each, type Versions } from './versions';

const detailNames = EventDetails.keyof().options;

/** The changed dates of a merged series. Each version may hold them in several pieces. */
export async function mergeDates(versions: Versions<SourceEvent[]>, merged: Series) {
  const dates = {
    base: await carryDates(versions.base, merged),
    ours: await carryDates(versions.ours, merged),
    theirs: await carryDates(versions.theirs, merged),
  };

  const changes: DateChange[] = [];
  const disputed: { kept: DateChange; theirs: DateChange }[] = [];

  for (const start of [...new Set([...dates.ours.keys(), ...dates.theirs.keys()])].sort()) {
    const date = each(dates, (version) => version.get(start) ?? unchanged(start));
    const change = mergeDate(date);

    if (!isUnchanged(change)) changes.push(change);
    if (!change.cancelled && isDisputed(date)) disputed.push({ kept: change, theirs: date.theirs });
    await giveWay();
  }

  return { changes, disputed };
}

/** One version's changed dates as they would be in the merged series, by their original start. */
async function carryDates(pieces: SourceEvent[], merged: Series) {
  const dates = new Map<string, DateChange>();

  for (const { fields, changes } of pieces) {
    for (const change of changes) {
      const carried = carriedChange(change, seriesOf(fields, merged.timezone), merged);

      if (carried) dates.set(carried.originalStart, atNewHour(carried, change));
      await giveWay();
    }
  }
  return dates;
}

/** A date of which only the end was changed starts with its series, and keeps its own length. */
function atNewHour(carried: DateChange, { originalStart, movedStart, movedEnd }: DateChange) {
  if (movedStart !== originalStart || !movedEnd) return carried;

  const start = carried.originalStart;
  const end = addMinutes(start, minutesBetween(movedStart, movedEnd));

  return { ...carried, movedStart: start, movedEnd: end };
}

function mergeDate(date: Versions<DateChange>): DateChange {
  const details = detailNames
    .map((name) => [name, choose(detailOf(date, name))] as const)
    .filter(([, value]) => value !== undefined);

  return {
    originalStart: date.ours.originalStart,
    cancelled: choose(each(date, ({ cancelled }) => cancelled)),
    ...choose(each(date, moveOf)),
    details: details.length > 0 ? Object.fromEntries(details) : null,
  };
}

function isDisputed(date: Versions<DateChange>): boolean {
  return (
    disagree(each(date, moveOf)) ||
    disagree(detailOf(date, 'title')) ||
    disagree(detailOf(date, 'location'))
  );
}

function detailOf(date: Versions<DateChange>, name: keyof EventDetails) {
  return each(date, ({ details }) => details?.[name]);
}

/** `routine` says who made the move, so it is merged together with the move's times. */
function moveOf({ movedStart, movedEnd, routine }: DateChange) {
  return { movedStart, movedEnd, routine };
}
