import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { compareNotes } from '../../schedule/regular-times/compare';
import { includes, isRepeat, withoutRepeats } from '../../schedule/regular-times/place-times';
import { storeSchedules } from '../../schedule/regular-times/store-schedules';
import {
  loadSchedule,
  withDatedTimes,
  type StoredSchedule,
} from '../../schedule/regular-times/stored-schedule';
import type { Time } from '../../schedule/regular-times/time';
import type { Pair } from './pair';

/** Times entered by hand are kept unchanged. Two schedules from the directory are combined. */
export async function combineTimes(context: Context, { duplicate, kept }: Pair): Promise<void> {
  if (kept.timesKeeper !== 'directory') return;

  const { db } = context;
  const keeper = duplicate.timesKeeper === 'publisher' ? 'publisher' : 'directory';
  const load = async (parishId: string) => withDatedTimes(await loadSchedule(context, parishId));
  const [ofKept, ofDuplicate] = [await load(kept.id), await load(duplicate.id)];

  const { times, notes } =
    keeper === 'publisher'
      ? { times: asListing(ofDuplicate), notes: ofDuplicate.notes }
      : {
          times: withoutRepeats([...asListing(ofKept), ...asListing(ofDuplicate)]),
          notes: compareNotes(ofKept.notes, ofDuplicate.notes, () => false),
        };

  // The events move, rather than being made anew, because reminders on phones hold their ids.
  await db
    .updateTable('events')
    .set({ parishId: kept.id })
    .where('parishId', '=', duplicate.id)
    .execute();
  const stored = await load(kept.id);
  await storeSchedules(context, keeper, [{ stored, times, notes }]);
  await passOnReminders(db, stored.times, times);

  // `storeSchedules` set the listing date to today, but a merge makes the times no newer.
  const listedAt = keeper === 'publisher' ? null : kept.timesListedAt;
  await db
    .updateTable('parishes')
    .set({ timesListedAt: listedAt ?? duplicate.timesListedAt })
    .where('id', '=', kept.id)
    .execute();
}

function asListing({ parishId, times }: StoredSchedule): Time[] {
  return times.map((time) => ({ ...time, listingId: parishId }));
}

/** Links each deleted event to its replacement, so that reminders on phones move to it. */
async function passOnReminders(db: Database, before: Time[], after: Time[]) {
  const gone = before.filter(({ eventId }) => !after.some((time) => time.eventId === eventId));

  // Only one for each, since events that share an id are pieces of one series.
  for (const [eventId, times] of Map.groupBy(gone, (time) => time.eventId)) {
    const successor = after.find((each) =>
      times.some((time) => isRepeat(each, time) || includes(each, time)),
    );
    if (!successor) continue;

    await db
      .updateTable('events')
      .set({ firstEventId: eventId })
      .where('id', '=', successor.eventId)
      .where('firstEventId', 'is', null)
      .execute();
  }
}
