// The rows of a bulletin's schedule that came from the calendar follow it, until staff edit them.
import type { Block, ScheduleRow } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import { type CalendarWeek, freshRowsFor, rowsOfWeek } from '@parish/presentation';
import type { Context } from '../../../context';
import { getParish } from '../../parishes/details/get-parish';
import { listOccurrences } from '../events/list-occurrences';
import { intentionOf, loadIntentionTexts } from '../events/masses';
import { spanOfDates } from '../events/span';

interface ParishEdition {
  parishId: string;
  blocks: Block[];
}

/** The blocks as readers get them, with a Mass or an intention where it now is. */
export async function withCurrentTimes(context: Context, edition: ParishEdition): Promise<Block[]> {
  const calendar = await loadWeek(context, edition);
  if (!calendar) return edition.blocks;

  return edition.blocks.map((block) => {
    if (!block.week || !block.rows) return block;

    return { ...block, rows: refreshRows(block.rows, rowsOfWeek(calendar, block.week.language)) };
  });
}

/** For another parish's edition: this parish's week, then the rows that staff added. */
export async function withOwnTimes(context: Context, edition: ParishEdition): Promise<Block[]> {
  const calendar = await loadWeek(context, edition);
  if (!calendar) return edition.blocks;

  return edition.blocks.map((block, index, blocks) => {
    if (!block.week || !block.rows) return block;

    const fresh = freshRowsFor(block, blocks.slice(0, index), calendar);
    const own = fresh.map((row): ScheduleRow => ({ ...row, origin: 'calendar' }));
    const added = block.rows.filter(({ origin }) => !origin);
    const week = { ...block.week, firstDay: calendar.firstDay };

    return { ...block, week, rows: [...own, ...added] };
  });
}

// An edition cannot be published with schedules of different weeks.
async function loadWeek(
  context: Context,
  { parishId, blocks }: ParishEdition,
): Promise<CalendarWeek | undefined> {
  const firstDay = blocks.find(({ week }) => week)?.week?.firstDay;
  if (!firstDay) return undefined;

  const parishIds = [parishId];
  const lastDay = addDays(firstDay, 6);
  const listed = await listOccurrences(context, { parishIds, from: firstDay, to: lastDay });
  const texts = await loadIntentionTexts(context.db, parishIds, spanOfDates(firstDay, lastDay));
  const occurrences = listed.map((each) => ({ ...each, intention: intentionOf(each, texts) }));

  return { firstDay, occurrences, parish: await getParish(context, parishId) };
}

/** No row is added, since staff may have removed it. */
function refreshRows(rows: ScheduleRow[], fresh: ScheduleRow[]): ScheduleRow[] {
  const freshByLabel = Map.groupBy(fresh, ({ label }) => label);

  return rows.flatMap((row) => {
    if (!row.origin) return [row];

    const current = freshByLabel.get(row.label)?.shift();
    if (row.origin === 'edited') return [row];

    return current ? [{ ...row, value: current.value }] : [];
  });
}
