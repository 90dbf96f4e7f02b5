import type { Client } from '@parish/client';
import {
  nextEditionFrom,
  scheduleRows,
  type Block,
  type Bulletin,
  type Edition,
  type ScheduleRow,
} from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';

export interface ParishWeek {
  parishId: string;
  firstDay: string;
}

export async function fetchWeekRows(api: Client, week: ParishWeek, language: Language) {
  const { occurrences } = await api.listOccurrences({
    parishIds: [week.parishId],
    from: week.firstDay,
    to: addDays(week.firstDay, 6),
  });

  return scheduleRows(occurrences, language);
}

/** A schedule of the last edition's dates is filled afresh. Any other, such as office hours, stays. */
export async function nextEditionWithItsWeek(
  api: Client,
  last: Bulletin,
  today: string,
  language: Language,
): Promise<Edition> {
  const { parishId } = last;
  const next = nextEditionFrom(last, today);
  if (last.editionDate === null || next.editionDate === null) return next;

  const [oldRows, rows] = await Promise.all([
    fetchWeekRows(api, { parishId, firstDay: last.editionDate }, language),
    fetchWeekRows(api, { parishId, firstDay: next.editionDate }, language),
  ]);
  const blocks = next.blocks.map((block) =>
    listsDaysOf(block, oldRows) ? { ...block, rows } : block,
  );

  return { ...next, blocks };
}

function listsDaysOf({ rows = [] }: Block, week: ScheduleRow[]) {
  const days = week.map(({ label }) => label);

  return rows.length > 0 && rows.every(({ label }) => days.includes(label));
}
