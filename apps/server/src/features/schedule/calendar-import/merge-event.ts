import { eventOfForm, formOfEvent, mergeEventForms } from '@parish/editing/event-form';
import { isDeepStrictEqual } from 'node:util';
import { carriedChange } from '../events/carry-changes';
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
export function mergeEvent(versions: Versions<SourceEvent>, timezone: string): SourceEvent {
  const forms = each(versions, (version) => formOfEvent(version.fields, timezone));
  const fields = eventOfForm(mergeEventForms(forms.base, forms.ours, forms.theirs));

  const dates = each(versions, (version) => {
    const [before, after] = [seriesOf(version.fields, timezone), seriesOf(fields, timezone)];
    const carried = version.changes.flatMap((change) => carriedChange(change, before, after) ?? []);

    return new Map(carried.map((change) => [change.originalStart, change]));
  });

  // Even an empty change counts, since it keeps a Mass from being hidden in the Triduum.
  const hasChange = (start: string) => choose(each(dates, (version) => version.has(start)));

  const changes = [...new Set([...dates.ours.keys(), ...dates.theirs.keys()])]
    .map((start) => mergeDate(each(dates, (version) => version.get(start) ?? unchanged(start))))
    .filter((change) => !isUnchanged(change) || hasChange(change.originalStart));

  return { fields, changes };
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
