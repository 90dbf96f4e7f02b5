import type { TimeCategory } from '@parish/contract';
import type { ImportOutcome } from '@parish/contract/office';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { compareNotes, compareTimes, remaining } from './compare';
import { placeTimes } from './place-times';
import { storeSchedules } from './store-schedules';
import { loadSchedules, withDatedTimes, type StoredSchedule } from './stored-schedule';
import type { GivenSchedule } from './time';

interface Listing {
  /** By parish. */
  schedules: Map<string, GivenSchedule>;
  /** Those that the directory speaks of. A list of Masses leaves Confession as it was. */
  categories: Set<TimeCategory>;
  dryRun: boolean;
}

export interface ListedSchedule {
  /** One for each time. */
  outcomes: ImportOutcome[];
  isChanged: boolean;
}

/**
 * Replaces the times that the directory keeps, within the caller's transaction. A parish whose
 * times its staff or the publisher keep is left alone, and is missing from the result.
 */
export async function listSchedules(
  context: Context,
  { schedules, categories, dryRun }: Listing,
): Promise<Map<string, ListedSchedule>> {
  const ofDirectory = context.db
    .selectFrom('parishes')
    .select('id')
    .where('id', '=', sql<string>`any(${[...schedules.keys()]})`)
    .where('timesKeeper', '=', 'directory');
  const parishes = await (dryRun ? ofDirectory : ofDirectory.forNoKeyUpdate()).execute();

  const storedSchedules = await loadSchedules(
    context,
    parishes.map(({ id }) => id),
  );
  const compared = storedSchedules.flatMap((stored) => {
    const given = schedules.get(stored.parishId);

    return given ? compare(withDatedTimes(stored), given, categories) : [];
  });

  if (!dryRun) await storeSchedules(context, 'directory', compared);

  return new Map(
    compared.map(({ stored, outcomes, isChanged }) => [stored.parishId, { outcomes, isChanged }]),
  );
}

function compare(stored: StoredSchedule, given: GivenSchedule, categories: Set<TimeCategory>) {
  const isReplaced = ({ category }: { category: TimeCategory }) => categories.has(category);
  const times = compareTimes(stored.times, placeTimes(stored, given.times), isReplaced);
  const notes = compareNotes(stored.notes, given.notes, isReplaced);

  return {
    stored,
    times: remaining(times),
    notes: remaining(notes),
    outcomes: times.map(({ outcome }) => outcome),
    isChanged: [...times, ...notes].some(
      ({ outcome }) => outcome !== 'unchanged' && outcome !== 'kept',
    ),
  };
}
