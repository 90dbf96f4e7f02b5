import {
  nextEditionFrom,
  scheduleRows,
  type Block,
  type Bulletin,
  type Edition,
  type ScheduleRow,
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
  const { parishId } = last;
  const next = nextEditionFrom(last, today);
  if (last.editionDate === null || next.editionDate === null) return next;

  const [oldWeek, week] = await Promise.all([
    fetchWeek(api, { parishId, firstDay: last.editionDate }),
    fetchWeek(api, { parishId, firstDay: next.editionDate }),
  ]);
  const blocks = next.blocks.map((block) => {
    const language =
      block.rows && languages.find((each) => listsDaysOf(block, scheduleRows(oldWeek, each)));

    return language ? { ...block, rows: scheduleRows(week, language) } : block;
  });

  return { ...next, blocks };
}

function listsDaysOf({ rows = [] }: Block, week: ScheduleRow[]) {
  const days = week.map(({ label }) => label);

  return rows.length > 0 && rows.every(({ label }) => days.includes(label));
}
