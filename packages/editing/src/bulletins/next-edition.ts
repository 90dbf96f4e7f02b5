import type { Client } from '@parish/client';
import type { Block, Bulletin, Edition, ScheduleRow } from '@parish/contract';
import { addDays, datesBetween, daysBetween, sundayOnOrAfter } from '@parish/liturgy/dates';
import { languages } from '@parish/liturgy/vocabulary';
import {
  freshRowsFor,
  dayLabel,
  timeCategoryNames,
  withoutIntentionLines,
} from '@parish/presentation';
import { fillSchedule, lastingRows } from './calendar-schedule';
import { fetchWeek } from './week-schedule';

/**
 * The same blocks on the same weekday, in the first later week that has not passed. The title, cover,
 * printed pages and intentions are left behind, so that last Sunday's cannot go out again by oversight.
 */
export function nextEditionFrom(last: Edition, today: string) {
  const editionDate = last.editionDate
    ? nextWeekly(last.editionDate, today)
    : sundayOnOrAfter(today);

  const blocks = last.blocks
    .filter((block) => !last.pages?.some(({ imageUrl }) => imageUrl === block.imageUrl))
    .map((block): Block => ({
      ...block,
      page: undefined,
      text: block.text && withoutIntentionLines(block.text),
      rows: block.rows?.map((row) => ({ ...row, value: withoutIntentionLines(row.value) })),
    }));

  return { title: '', editionDate, coverArtId: null, blocks };
}

/**
 * A schedule from the calendar is filled afresh, in its own language. Any other, such as office
 * hours, loses only its rows for last week's days.
 */
export async function nextEditionWithItsWeek(
  api: Client,
  last: Bulletin,
  today: string,
): Promise<Edition> {
  const next = nextEditionFrom(last, today);
  const firstDay = next.editionDate;
  const lastDate = last.editionDate ?? firstDay;
  const calendar = await fetchWeek(api, { parishId: last.parishId, firstDay });

  function renewed(schedule: Block, blocksAbove: Block[]): Block {
    if (!schedule.week) return { ...schedule, rows: lastingRows(schedule, lastDate, firstDay) };

    const { language } = schedule.week;
    const fresh = freshRowsFor(schedule, blocksAbove, calendar);

    return { ...schedule, ...fillSchedule(schedule, { firstDay, language }, fresh) };
  }

  const blocks = next.blocks.map((block, index) =>
    block.type === 'schedule'
      ? renewed(withKnownWeek(block, lastDate), next.blocks.slice(0, index))
      : block,
  );

  return { ...next, blocks };
}

function nextWeekly(date: string, today: string) {
  const weeks = Math.max(1, Math.ceil(daysBetween(date, today) / 7));

  return addDays(date, weeks * 7);
}

/** A schedule that release 0.1.0 filled has no `week`, and is known by the calendar's labels. */
function withKnownWeek(block: Block, firstDay: string): Block {
  const { week, rows = [] } = block;
  if (week) return block;

  for (const language of languages) {
    const days = datesBetween(firstDay, addDays(firstDay, 6)).map((day) => dayLabel(day, language));
    if (!rows.some(({ label }) => days.includes(label))) continue;

    const labels = [...days, ...Object.values(timeCategoryNames[language])];
    const withOrigin = (row: ScheduleRow): ScheduleRow =>
      labels.includes(row.label) ? { ...row, origin: 'calendar' } : row;

    return { ...block, week: { firstDay, language }, rows: rows.map(withOrigin) };
  }

  return block;
}
