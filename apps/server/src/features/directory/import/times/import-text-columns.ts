import type { Context } from '../../../../context';
import { inBatches } from '../../../../files/in-batches';
import { listSchedules, parishesAtOnce } from '../../../schedule/regular-times/list-schedules';
import { isEmpty } from '../../../schedule/regular-times/time';
import type { DirectoryRow } from '../directory-file';
import type { DirectoryImport } from '../match-rows';

/** Stores the times in a directory's text columns, and gives the parishes whose times change. */
export async function importTextColumns(
  context: Context,
  rowsByParish: Map<string, DirectoryRow>,
  { report }: DirectoryImport,
  dryRun: boolean,
): Promise<string[]> {
  for (const { times } of rowsByParish.values()) {
    report.timesRead += times.schedule.times.length;
    for (const cell of times.leftOut) report.leftOut.push(cell);
  }

  const withTimes = [...rowsByParish].filter(([, { times }]) => !isEmpty(times.schedule));
  const changedIds: string[] = [];

  for await (const batch of inBatches(withTimes, parishesAtOnce)) {
    const schedules = new Map(batch.map(([parishId, { times }]) => [parishId, times.schedule]));

    const listed = await listSchedules(context, { schedules, dryRun });
    changedIds.push(...listed.changedIds);

    for (const { parishId, reason } of listed.refused) {
      report.leftOut.push({ row: rowsByParish.get(parishId)?.row ?? 0, column: 'Times', reason });
    }
  }
  return changedIds;
}
