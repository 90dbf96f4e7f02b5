import type { CalendarReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { IncomingFile } from '../../../files/incoming-file';
import { unpackList } from '../../../files/packed-list';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getParish } from '../../parishes/details/get-parish';
import { applyPlan } from './apply-plan';
import { planImport, type Plan } from './plan-import';
import type { Calendar } from './reading/read-calendar';

export interface ImportOptions {
  dryRun: boolean;
  titles: boolean;
}

export async function importCalendar(
  context: Context,
  author: Author,
  parishId: string,
  file: IncomingFile,
  options: ImportOptions,
): Promise<CalendarReport> {
  const calendar = await readForParish(context, parishId, file);
  const destination = { parishId, feedId: null };

  if (options.dryRun) return reportOf(await planImport(context.db, destination, calendar), options);

  return changeParish(context, parishId, async (inside) => {
    const plan = await planImport(inside.db, destination, calendar);

    await applyPlan(inside, destination, plan);
    await recordActivity(inside, author, { parishId, action: 'imported a calendar' });

    return reportOf(plan, options);
  });
}

export async function readForParish(
  context: Context,
  parishId: string,
  file: IncomingFile,
): Promise<Calendar> {
  const { timezone } = await getParish(context, parishId);
  const year = context.clock.now().getUTCFullYear();
  const calendar = await context.fileReaders.read('calendar', file, { timezone, year });

  return { ...calendar, events: await unpackList(calendar.events) };
}

export function reportOf(plan: Plan, { titles }: ImportOptions): CalendarReport {
  const held = [...plan.hold, ...plan.holdDates];

  return {
    added: plan.publish.length + plan.hold.length,
    updated: plan.update.length + plan.holdAgain.length,
    unchanged: plan.unchanged,
    removed: plan.removed,
    skipped: plan.skipped,
    ...(titles && { titles: [...titlesOf(plan.publish, false), ...titlesOf(held, true)] }),
  };
}

function titlesOf(events: Plan['publish'], held: boolean) {
  const titles = new Map<string, NonNullable<CalendarReport['titles']>[number]>();

  for (const { title, category } of events.map(({ source }) => source.fields)) {
    titles.set(title, { title, category, held, count: (titles.get(title)?.count ?? 0) + 1 });
  }

  return [...titles.values()].sort((a, b) => a.title.localeCompare(b.title));
}
