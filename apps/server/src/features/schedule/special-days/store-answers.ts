import { isDeepStrictEqual } from 'node:util';
import type { TimeAnswer } from '@parish/contract';
import { datesBetween } from '@parish/liturgy/dates';
import type { Insertable } from 'kysely';
import type { Context } from '../../../context';
import type { OccurrenceChanges } from '../../../db/tables';
import { saveChange } from '../events/change-occurrence';
import { DayAnswers, noAnswers } from '../events/day-answers';
import { lastsSeveralDays, touches } from '../events/day-status';
import { goodFridayOf, massDatesOf } from '../events/feasts';
import type { Entry, StoredSheet } from './stored-sheet';

export interface DatedAnswer extends TimeAnswer {
  date: string;
}

type Stored = DayAnswers & { cancelled: boolean };

/** Stores the answers of one entry's rows. The sheet has its days closed as they are to be. */
export async function storeAnswers(
  context: Context,
  sheet: StoredSheet,
  entry: Entry,
  answers: DatedAnswer[],
): Promise<void> {
  const { eventId, originalStart } = entry.occurrence;
  const { change } = entry.slot;
  const before = {
    ...DayAnswers.parse(change ?? noAnswers),
    cancelled: change?.cancelled ?? false,
  };
  let after = before;

  for (const answer of answers) {
    const isOn = sheet.closedDates.includes(answer.date) ? answer.keptIfClosed : answer.kept;
    const keeping = lastsSeveralDays(entry)
      ? keepingOfOneDay(entry, after, answer.date, isOn)
      : keepingOfWhole(entry, after, answer, isOn);

    after = { ...after, ...keeping, ...feastAnswerOf(sheet, entry, answer) };
  }
  if (isDeepStrictEqual(before, after)) return;

  await saveAnswers(context, { eventId, originalStart, ...after });
}

/** An answer is no edit of its series: a time from the directory stays the directory's. */
export async function saveAnswers({ db, clock }: Context, change: Insertable<OccurrenceChanges>) {
  await saveChange(db, change);
  await db
    .updateTable('events')
    .set({ updatedAt: clock.now() })
    .where('id', '=', change.eventId)
    .execute();
}

function keepingOfWhole(entry: Entry, stored: Stored, answer: DatedAnswer, isOn: boolean) {
  const closed = entry.event.closedDates.filter((date) => touches(entry, date));
  if (isOn) return { cancelled: false, daysOff: [], daysOn: closed };
  if (answer.kept) return { cancelled: false, daysOff: [], daysOn: [] };

  // What runs into another sheet's closed day is off already, and comes back when that day reopens.
  const isOffAlready =
    entry.occurrence.cancelled && closed.some((date) => !entry.dates.includes(date));

  return { daysOff: isOffAlready ? stored.daysOff : entry.dates, daysOn: [] };
}

function keepingOfOneDay(entry: Entry, stored: Stored, date: string, isOn: boolean) {
  if (stored.cancelled && !isOn) return {};

  const { start, end } = entry.slot;
  const off = stored.cancelled ? datesBetween(start.date, end.date) : stored.daysOff;
  const others = off.filter((each) => each !== date);

  return { cancelled: false, daysOff: isOn ? others : [...others, date].sort() };
}

function feastAnswerOf({ feast }: StoredSheet, { occurrence }: Entry, answer: TimeAnswer) {
  const { localDate } = occurrence;
  if (!feast) return {};

  return {
    answeredFor: localDate,
    countsForFeast: answer.countsForFeast && massDatesOf(feast).includes(localDate),
    passionLiturgy: answer.passionLiturgy && localDate === goodFridayOf(feast),
  };
}
