import type { Client } from '@parish/client';
import type { Block, Occurrence, Parish } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { scheduleRows, standingNoteRows, standingNotesOf } from '@parish/presentation';

export interface ParishWeek {
  parishId: string;
  firstDay: string;
}

interface Week {
  firstDay: string;
  occurrences: Occurrence[];
  parish: Parish;
}

export async function fetchWeek(api: Client, { parishId, firstDay }: ParishWeek): Promise<Week> {
  const [{ occurrences }, parish] = await Promise.all([
    api.listOccurrences({ parishIds: [parishId], from: firstDay, to: addDays(firstDay, 6) }),
    api.getParish(parishId),
  ]);

  return { firstDay, occurrences, parish };
}

function rowsOfWeek({ firstDay, occurrences, parish }: Week, language: Language) {
  return [
    ...scheduleRows(occurrences, firstDay, language),
    ...standingNoteRows(standingNotesOf(parish, firstDay, language), language),
  ];
}

/** The lower half of a schedule that was split gets none, or the week would be listed twice. */
export function freshRowsFor(schedule: Block, blocksAbove: Block[], week: Week) {
  const language = schedule.week?.language;
  const isLowerHalf =
    !schedule.title && blocksAbove.some((block) => block.week?.language === language);

  return language && !isLowerHalf ? rowsOfWeek(week, language) : [];
}

export async function fetchWeekRows(api: Client, week: ParishWeek, language: Language) {
  return rowsOfWeek(await fetchWeek(api, week), language);
}
