import type { StandingNote } from '@parish/contract';
import { importOutcomes, type ScheduleImport } from '@parish/contract/office';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import type { TimesKeeper } from '../../../db/tables';
import type { IncomingFile } from '../../../files/incoming-file';
import { recordActivity } from '../../parishes/activity/record-activity';
import { changeSchedule } from '../events/change-schedule';
import { type Compared, compareNotes, compareTimes, countOutcomes, remaining } from './compare';
import { isGivenBy } from './event-of-times';
import { isCounted, withPerpetualTimes } from './perpetual-times';
import { includes, placeTimes } from './place-times';
import { groupTimes, rowOf } from './rows';
import { storeSchedules } from './store-schedules';
import { keeperOf, loadSchedule, type StoredSchedule, toSchedule } from './stored-schedule';
import { checkLimits, type GivenSchedule, isEmpty, type Time } from './time';

/** Reads a written schedule into a parish's regular times and standing notes. */
export async function importSchedule(
  context: Context,
  editor: Caller,
  parishId: string,
  file: IncomingFile,
  { dryRun }: { dryRun: boolean },
): Promise<ScheduleImport> {
  const written = await context.fileReaders.read('schedule', file);
  const skipped = written.unread.map(({ line, text, reason }) => ({ row: line, text, reason }));

  // A text of which nothing was read must not confirm the times that the parish had.
  if (dryRun || isEmpty(written)) {
    const { report } = await planImport(context, editor, parishId, written);

    return { ...report, skipped };
  }

  return changeSchedule(context, parishId, async (transaction) => {
    const { keeper, after, report } = await planImport(transaction, editor, parishId, written);

    await storeSchedules(transaction, keeper, [after]);
    await recordActivity(transaction, editor, { parishId, action: 'saved the regular times' });

    return { ...report, skipped };
  });
}

async function planImport(
  context: Context,
  editor: Caller,
  parishId: string,
  written: GivenSchedule,
) {
  const keeper: TimesKeeper = await keeperOf(context, editor, parishId);
  const stored = await loadSchedule(context, parishId);
  const { times, notes, outcomes } = compare(stored, withPerpetualTimes(written), keeper);
  const after = { stored, times: remaining(times), notes: remaining(notes) };
  checkLimits(after);

  const report = {
    ...countOutcomes(outcomes),
    rows: rowsOf(times),
    notes,
    before: toSchedule(stored),
  };

  return { keeper, after, report };
}

/**
 * Under each heading that it has times for, a text replaces what somebody else listed. Its weekly
 * Mass also replaces anybody's monthly one at that hour, which would otherwise show twice. It
 * replaces no seasonal time, since it may have been written for another part of the year.
 */
function compare(stored: StoredSchedule, written: GivenSchedule, keeper: TimesKeeper) {
  const isMentioned = ({ category }: Time | StandingNote) =>
    written.times.some((time) => time.category === category);
  const takesOver = stored.timesKeeper !== keeper;
  const isOthers = ({ eventId }: Time) =>
    (keeper === 'staff' || takesOver) &&
    stored.events.some(({ id, listed }) => id === eventId && listed);

  const given = placeTimes(stored, written.times);
  const all = compareTimes(
    stored.times,
    given,
    (time) => !time.season && ((isMentioned(time) && isOthers(time)) || isIncludedIn(given, time)),
  );
  const notes = compareNotes(stored.notes, written.notes, (note) => isMentioned(note) && takesOver);

  // A series that ends, or repeats in some other way, may already give a time that looks new.
  const staffs = stored.events.filter(({ listed }) => !listed);
  const isThere = (time: Compared<Time>) =>
    time.outcome === 'added' &&
    (isGivenBy(staffs, time, stored.today) || isIncludedIn(remaining(all), time));

  return {
    times: all.filter((time) => !isThere(time)),
    notes,
    outcomes: all.filter(isCounted).map((time) => (isThere(time) ? 'unchanged' : time.outcome)),
  };
}

function isIncludedIn(times: Time[], time: Time): boolean {
  return times.some((wider) => includes(wider, time));
}

function rowsOf(times: Compared<Time>[]): ScheduleImport['rows'] {
  return importOutcomes.flatMap((outcome) => {
    const groups = groupTimes(times.filter((time) => time.outcome === outcome));

    return groups.map((group) => ({ ...rowOf(group), outcome }));
  });
}
