import type { Client } from '@parish/client';
import type { Occurrence, Parish } from '@parish/contract';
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

export function rowsOfWeek({ firstDay, occurrences, parish }: Week, language: Language) {
  return [
    ...scheduleRows(occurrences, firstDay, language),
    ...standingNoteRows(standingNotesOf(parish, firstDay, language), language),
  ];
}

export async function fetchWeekRows(api: Client, week: ParishWeek, language: Language) {
  return rowsOfWeek(await fetchWeek(api, week), language);
}
