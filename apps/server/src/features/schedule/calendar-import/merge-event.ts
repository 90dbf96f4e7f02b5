import { eventOfForm, formOfEvent, mergeEventForms } from '@parish/editing/event-form';
import { isDeepStrictEqual } from 'node:util';
import { giveWay } from '../../../give-way';
import { carriedChange } from '../events/carry-changes';
import type { Series } from '../events/recurrence';
import {
  isUnchanged,
  seriesOf,
  unchanged,
  type DateChange,
  type SourceEvent,
} from './source-event';

interface Versions<Value> {
  /** As it was last imported. */
  base: Value;
  /** As it stands on the parish's calendar. Where this differs from `base`, staff changed it. */
  ours: Value;
  /** As the outside calendar has it now. */
  theirs: Value;
}

/** Keeps what staff changed, and takes all else from the outside calendar. */
export async function mergeEvent(
  versions: Versions<SourceEvent>,
  timezone: string,
): Promise<SourceEvent> {
  await giveWay();

  const forms = each(versions, (version) => formOfEvent(version.fields, timezone));

  const isUntouched =
    isDeepStrictEqual(forms.ours, forms.base) &&
    isDeepStrictEqual(inOrder(versions.ours.changes), inOrder(versions.base.changes));
  if (isUntouched) return versions.theirs;

  const fields = eventOfForm(mergeEventForms(forms.base, forms.ours, forms.theirs));

  const series = seriesOf(fields, timezone);
  const dates = {
    base: await carryDates(versions.base, series),
    ours: await carryDates(versions.ours, series),
    theirs: await carryDates(versions.theirs, series),
  };

  // Even an empty change counts, since it keeps a Mass from being hidden in the Triduum.
  const hasChange = (start: string) => choose(each(dates, (version) => version.has(start)));

  const changes: DateChange[] = [];

  for (const start of new Set([...dates.ours.keys(), ...dates.theirs.keys()])) {
    const change = mergeDate(each(dates, (version) => version.get(start) ?? unchanged(start)));

    if (!isUnchanged(change) || hasChange(start)) changes.push(change);
    await giveWay();
  }

  return { fields, changes };
}

function inOrder(changes: DateChange[]): DateChange[] {
  return changes.toSorted((a, b) => a.originalStart.localeCompare(b.originalStart));
}

/** One version's changed dates as they would be in the merged series, by their original start. */
async function carryDates({ fields, changes }: SourceEvent, merged: Series) {
  const before = seriesOf(fields, merged.timezone);
  const dates = new Map<string, DateChange>();

  for (const change of changes) {
    const carried = carriedChange(change, before, merged);

    if (carried) dates.set(carried.originalStart, carried);
    await giveWay();
  }
  return dates;
}

function mergeDate(date: Versions<DateChange>): DateChange {
  return {
    originalStart: date.ours.originalStart,
    cancelled: choose(each(date, ({ cancelled }) => cancelled)),
    ...choose(each(date, moveOf)),
    details: choose(each(date, ({ details }) => details)),
  };
}

/** `routine` says who made the move, so it is merged together with the move's times. */
function moveOf({ movedStart, movedEnd, routine }: DateChange) {
  return { movedStart, movedEnd, routine };
}

function choose<Value>({ base, ours, theirs }: Versions<Value>): Value {
  return isDeepStrictEqual(ours, base) ? theirs : ours;
}

function each<From, To>({ base, ours, theirs }: Versions<From>, map: (version: From) => To) {
  return { base: map(base), ours: map(ours), theirs: map(theirs) };
}
