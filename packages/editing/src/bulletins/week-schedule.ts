import type { Client } from '@parish/client';
import { addDays } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { type CalendarWeek, rowsOfWeek } from '@parish/presentation';

export interface ParishWeek {
  parishId: string;
  firstDay: string;
}

export async function fetchWeek(
  api: Client,
  { parishId, firstDay }: ParishWeek,
): Promise<CalendarWeek> {
  const [{ occurrences }, parish] = await Promise.all([
    api.listOccurrences({ parishIds: [parishId], from: firstDay, to: addDays(firstDay, 6) }),
    api.getParish(parishId),
  ]);

  return { firstDay, occurrences, parish };
}

export async function fetchWeekRows(api: Client, week: ParishWeek, language: Language) {
  return rowsOfWeek(await fetchWeek(api, week), language);
}
