import type { CalendarReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import type { IncomingFile } from '../../../files/incoming-file';
import { unpackList } from '../../../files/packed-list';
import { recordActivity, type Author } from '../../parishes/activity/record-activity';
import { getParish } from '../../parishes/details/get-parish';
import { changeSchedule } from '../events/change-schedule';
import { applyPlan } from './apply-plan';
import { planImport } from './plan-import';
import type { Calendar } from './reading/read-calendar';
import { reportOf } from './report-plan';

export interface ImportOptions {
  dryRun: boolean;
  titles: boolean;
}

export async function importCalendar(
  context: Context,
  author: Author,
  parishId: string,
  file: IncomingFile,
  options: ImportOptions & { removeMissing: boolean },
): Promise<CalendarReport> {
  const calendar = await readForParish(context, parishId, file);
  const destination = { parishId, feedId: null };

  if (options.dryRun) {
    return reportOf(await planImport(context, destination, calendar, options), options);
  }

  return changeSchedule(context, parishId, async (inside) => {
    const plan = await planImport(inside, destination, calendar, options);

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
