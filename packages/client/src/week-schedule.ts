import {
  dayLabel,
  nextEditionFrom,
  scheduleRows,
  type Block,
  type Bulletin,
  type Edition,
} from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { languages, type Language } from '@parish/liturgy/vocabulary';
import type { Client } from './client';

export interface ParishWeek {
  parishId: string;
  firstDay: string;
}

async function fetchWeek(api: Client, { parishId, firstDay }: ParishWeek) {
  const { occurrences } = await api.listOccurrences({
    parishIds: [parishId],
    from: firstDay,
    to: addDays(firstDay, 6),
  });

  return occurrences;
}

export async function fetchWeekRows(api: Client, week: ParishWeek, language: Language) {
  return scheduleRows(await fetchWeek(api, week), language);
}

/**
 * A schedule of the last edition's dates is filled afresh, in its own language. Any other, such as
 * office hours, stays.
 */
export async function nextEditionWithItsWeek(
  api: Client,
  last: Bulletin,
  today: string,
): Promise<Edition> {
  const { parishId, editionDate: lastDate } = last;
  const next = nextEditionFrom(last, today);
  if (lastDate === null || next.editionDate === null) return next;

  const week = await fetchWeek(api, { parishId, firstDay: next.editionDate });
  const blocks = next.blocks.map((block) => {
    const language = languages.find((each) => listsWeekFrom(lastDate, block, each));

    return language ? { ...block, rows: scheduleRows(week, language) } : block;
  });

  return { ...next, blocks };
}

function listsWeekFrom(firstDay: string, { rows = [] }: Block, language: Language) {
  if (rows.length === 0) return false;

  const days = Array.from({ length: 7 }, (_, day) => dayLabel(addDays(firstDay, day), language));

  return rows.every(({ label }) => days.includes(label));
}
