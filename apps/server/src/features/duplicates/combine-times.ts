import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { compareNotes } from '../regular-times/compare';
import { storeSchedules } from '../regular-times/store-schedules';
import { loadSchedule, withDatedTimes } from '../regular-times/stored-schedule';
import { fallsOn, isSameHour, startsTogether, type Time } from '../regular-times/time';
import type { Pair } from './pair';

/** Times that someone entered by hand stand as they are. Two of the directory's are added together. */
export async function combineTimes(context: Context, { duplicate, kept }: Pair): Promise<void> {
  if (kept.timesKeeper !== 'directory') return;

  const { db } = context;
  const keeper = duplicate.timesKeeper === 'publisher' ? 'publisher' : 'directory';
  const load = async (parishId: string) => withDatedTimes(await loadSchedule(context, parishId));
  const [ofKept, ofDuplicate] = [await load(kept.id), await load(duplicate.id)];

  const { times, notes } =
    keeper === 'publisher'
      ? ofDuplicate
      : {
          times: addTogether(ofKept.times, ofDuplicate.times),
          notes: compareNotes(ofKept.notes, ofDuplicate.notes, () => false),
        };

  // The events move, rather than being made anew, because reminders on phones hold their ids.
  for (const table of ['events', 'occurrenceChanges'] as const) {
    await db
      .updateTable(table)
      .set({ parishId: kept.id })
      .where('parishId', '=', duplicate.id)
      .execute();
  }
  const stored = await load(kept.id);
  await storeSchedules(context, keeper, [{ stored, times, notes }]);
  await passOnReminders(db, stored.times, times);

  // Storing dated them today, but a merge makes them no fresher.
  const listedAt = keeper === 'publisher' ? null : kept.timesListedAt;
  await db
    .updateTable('parishes')
    .set({ timesListedAt: listedAt ?? duplicate.timesListedAt })
    .where('id', '=', kept.id)
    .execute();
}

function addTogether(ofKept: Time[], others: Time[]): Time[] {
  // A listing with two Masses at one hour, as in two languages, knows more than one with a single.
  const own = ofKept.filter(
    (time) => atHourOf(time, ofKept).length >= atHourOf(time, others).length,
  );
  const gained = others.filter((other) => !own.some((time) => covers(time, other)));
  const staying = own.filter((time) => !gained.some((other) => covers(other, time)));

  return [...withLanguagesFrom(others, staying), ...gained];
}

/** Where either has two Masses at one hour, there is no telling which is which. */
function withLanguagesFrom(others: Time[], own: Time[]): Time[] {
  return own.map((time) => {
    const [twin, ...more] = atHourOf(time, others);
    if (!twin || more.length > 0 || atHourOf(time, own).length > 1) return time;

    return { ...time, language: time.language ?? twin.language };
  });
}

function atHourOf(time: Time, times: Time[]): Time[] {
  return times.filter((each) => startsTogether(each, time));
}

/** True if every date of `other` is one of `time`, as a First Friday is a Friday. */
function covers(time: Time, other: Time): boolean {
  if (!isSameHour(time, other)) return false;
  if (other.date) return fallsOn(time, other.date);

  return !time.date && (time.week === null || time.week === other.week);
}

/** The event that stands in for a deleted one continues its series, which a reminder follows. */
async function passOnReminders(db: Database, before: Time[], after: Time[]) {
  const gone = before.filter(({ eventId }) => !after.some((time) => time.eventId === eventId));

  for (const time of gone) {
    const successor = after.find((each) => covers(each, time));
    if (!successor) continue;

    await db
      .updateTable('events')
      .set({ firstEventId: time.eventId })
      .where('id', '=', successor.eventId)
      .where('firstEventId', 'is', null)
      .execute();
  }
}
