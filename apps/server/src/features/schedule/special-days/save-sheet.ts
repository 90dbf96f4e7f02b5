import type { DaySheet, DaySheetEdit } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { getParish } from '../../parishes/details/get-parish';
import { changeSchedule } from '../events/change-schedule';
import { handTimesToStaff } from '../events/staff-times';
import { checkEdit, keyOfRow } from './check-edit';
import { getSheet, showSheet } from './get-sheet';
import { storeAdded } from './store-added';
import { type DatedAnswer, storeAnswers } from './store-answers';
import { storeDay } from './store-day';
import { digestOf, type Entry, loadSheet } from './stored-sheet';

/** A repeat of the last save changes nothing. Any other edit of an older version is refused. */
export function saveSheet(
  context: Context,
  author: Author,
  parishId: string,
  date: string,
  edit: DaySheetEdit,
): Promise<void> {
  return changeSchedule(context, parishId, async (inside) => {
    const { db, clock } = inside;
    const parish = await getParish(inside, parishId);
    const before = await loadSheet(db, parish, date);
    const lastSave = digestOf(edit);

    if (edit.version !== before.version) {
      if (lastSave === before.lastSave) return;

      throw new Refusal('edited_meanwhile', 'Someone else has just changed this day');
    }

    const shown = await showSheet(db, parish, before, 'en');
    checkEdit(shown, edit);

    for (const day of before.days) {
      const closed = edit.closedDates.includes(day);
      await storeDay(db, { parishId, date: day, closed, savedAt: clock.now(), lastSave });
    }
    await storeAdded(inside, author, parishId, before, edit.added);

    const after = await loadSheet(db, parish, date);
    for (const entry of after.entries) {
      await storeAnswers(inside, after, entry, answersFor(entry, shown, edit));
    }

    await handTimesToStaff(inside, parishId);
    await recordActivity(inside, author, {
      parishId,
      action: 'saved the times of',
      subject: before.date,
    });
  });
}

/** Saves a sheet with all that is on left on, which is what release 0.1.0's app asks for. */
export function confirmDay(context: Context, author: Author, parishId: string, date: string) {
  return changeSchedule(context, parishId, async (inside) => {
    const { version, days, times, added } = await getSheet(inside, parishId, date, 'en');

    await saveSheet(inside, author, parishId, date, {
      version,
      closedDates: days.filter(({ closed }) => closed).map((day) => day.date),
      times: times.map(({ occurrence, suggested, ...answer }) => ({
        ...answer,
        eventId: occurrence.eventId,
        originalStart: occurrence.originalStart,
        kept: suggested ? !occurrence.cancelReason : answer.kept,
      })),
      added,
    });
  });
}

function answersFor({ occurrence }: Entry, shown: DaySheet, edit: DaySheetEdit): DatedAnswer[] {
  const { eventId, originalStart, localDate } = occurrence;
  const added = edit.added.find(({ id }) => id === eventId);
  if (added) return [{ ...added, date: localDate }];

  return shown.times
    .filter((row) => row.occurrence.eventId === eventId)
    .filter((row) => row.occurrence.originalStart === originalStart)
    .map((row) => {
      const key = keyOfRow({ eventId, originalStart, date: row.date });

      return edit.times.find((time) => keyOfRow(time) === key) ?? row;
    });
}
