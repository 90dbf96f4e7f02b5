import type { Client } from '@parish/client';
import type { Block, Bulletin, Edition, Occurrence, Parish } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { languages, type Language } from '@parish/liturgy/vocabulary';
import {
  dayLabel,
  scheduleRows,
  standingNoteRows,
  standingNotesOf,
  timeCategoryNames,
} from '@parish/presentation';
import { nextEditionFrom } from './next-edition';

export interface ParishWeek {
  parishId: string;
  firstDay: string;
}

interface Week {
  firstDay: string;
  occurrences: Occurrence[];
  parish: Parish;
}

async function fetchWeek(api: Client, { parishId, firstDay }: ParishWeek): Promise<Week> {
  const [{ occurrences }, parish] = await Promise.all([
    api.listOccurrences({ parishIds: [parishId], from: firstDay, to: addDays(firstDay, 6) }),
    api.getParish(parishId),
  ]);

  return { firstDay, occurrences, parish };
}

function rowsOf({ firstDay, occurrences, parish }: Week, language: Language) {
  return [
    ...scheduleRows(occurrences, firstDay, language),
    ...standingNoteRows(standingNotesOf(parish, firstDay, language), language),
  ];
}

export async function fetchWeekRows(api: Client, week: ParishWeek, language: Language) {
  return rowsOf(await fetchWeek(api, week), language);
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

    return language ? { ...block, rows: rowsOf(week, language) } : block;
  });

  return { ...next, blocks };
}

function listsWeekFrom(firstDay: string, { rows = [] }: Block, language: Language) {
  const days = Array.from({ length: 7 }, (_, day) => dayLabel(addDays(firstDay, day), language));
  const noteLabels = Object.values(timeCategoryNames[language]);
  const dayRows = rows.filter(({ label }) => !noteLabels.includes(label));

  return dayRows.length > 0 && dayRows.every(({ label }) => days.includes(label));
}
