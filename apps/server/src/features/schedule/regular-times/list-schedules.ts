import type { TimeCategory, Weekday } from '@parish/contract';
import type { ImportOutcome } from '@parish/contract/office';
import type { Context } from '../../../context';
import { anyOf } from '../../../db/expressions';
import { compareNotes, compareTimes, remaining } from './compare';
import { isCounted, withPerpetualTimes } from './perpetual-times';
import { placeTimes } from './place-times';
import { type NewSchedule, storeSchedules } from './store-schedules';
import { loadSchedules, withDatedTimes } from './stored-schedule';
import { excessOf, type GivenSchedule } from './time';

/** Such as Sunday's Masses, or Confession on any day. */
export interface SchedulePart {
  category: TimeCategory;
  weekdays: readonly Weekday[];
}

export interface ListedSchedule extends GivenSchedule {
  /** The parts that it replaces. A list of Sunday Masses leaves the weekdays as they were. */
  replaces: SchedulePart[];
}

interface Listing {
  /** By parish. */
  schedules: Map<string, ListedSchedule>;
  dryRun: boolean;
}

/** For one call. Between calls, the server answers other requests. */
export const parishesAtOnce = 100;

const reasonsToLeave = {
  directory: undefined,
  publisher: 'The publisher has corrected this parish’s times',
  staff: 'This parish’s staff keep its times',
};

/** Replaces the times that the directory keeps, within the caller's transaction. */
export async function listSchedules(context: Context, { schedules, dryRun }: Listing) {
  const parishIds = [...schedules.keys()];
  if (!dryRun) await lockParishes(context, parishIds);

  const accepted: NewSchedule[] = [];
  const refused: { parishId: string; reason: string }[] = [];
  const outcomes: ImportOutcome[] = [];
  const changedIds: string[] = [];
  let repeated = 0;

  for (const stored of (await loadSchedules(context, parishIds)).map(withDatedTimes)) {
    const { parishId, timesKeeper } = stored;
    const given = withPerpetualTimes(
      schedules.get(parishId) ?? { times: [], notes: [], replaces: [] },
    );

    const reason = reasonsToLeave[timesKeeper] ?? excessOf(given);
    if (reason) {
      refused.push({ parishId, reason });
      continue;
    }

    const distinct = placeTimes(stored, given.times);
    repeated += given.times.length - distinct.length;

    const times = compareTimes(stored.times, distinct, ({ category, weekday }) =>
      given.replaces.some((part) => part.category === category && part.weekdays.includes(weekday)),
    );
    const noted = new Set([...given.replaces, ...given.notes].map(({ category }) => category));
    const notes = compareNotes(stored.notes, given.notes, ({ category }) => noted.has(category));

    accepted.push({ stored, times: remaining(times), notes: remaining(notes) });
    outcomes.push(...times.filter(isCounted).map(({ outcome }) => outcome));
    if ([...times, ...notes].some(isChange)) changedIds.push(parishId);
  }

  if (!dryRun) await storeSchedules(context, 'directory', accepted);

  return { outcomes, repeated, changedIds, refused };
}

/** Only those that the directory keeps, so that no other parish's staff wait for the import. */
async function lockParishes({ db }: Context, parishIds: string[]) {
  await db
    .selectFrom('parishes')
    .select('id')
    .where('id', '=', anyOf(parishIds))
    .where('timesKeeper', '=', 'directory')
    .forNoKeyUpdate()
    .execute();
}

function isChange({ outcome }: { outcome: ImportOutcome }): boolean {
  return outcome !== 'unchanged' && outcome !== 'kept';
}
