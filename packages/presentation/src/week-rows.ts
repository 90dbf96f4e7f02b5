import type { Block, Occurrence, Parish, ScheduleRow } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { scheduleRows, standingNoteRows } from './schedule-rows';
import { standingNotesOf } from './standing-notes';

/** What a bulletin's schedule is filled from. */
export interface CalendarWeek {
  firstDay: string;
  occurrences: Occurrence[];
  parish: Parish;
}

export function rowsOfWeek(week: CalendarWeek, language: Language): ScheduleRow[] {
  const { firstDay, occurrences, parish } = week;

  return [
    ...scheduleRows(occurrences, firstDay, language),
    ...standingNoteRows(standingNotesOf(parish, firstDay, language), language),
  ];
}

/** The lower half of a schedule that was split gets none, or the week would be listed twice. */
export function freshRowsFor(schedule: Block, blocksAbove: Block[], week: CalendarWeek) {
  const language = schedule.week?.language;
  const isLowerHalf =
    !schedule.title && blocksAbove.some((block) => block.week?.language === language);

  return language && !isLowerHalf ? rowsOfWeek(week, language) : [];
}
