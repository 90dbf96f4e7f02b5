import { wallTimeAt } from '@parish/contract';
import type { ImportOutcome, ImportReport } from '@parish/contract/office';
import type { Context } from '../../../../context';
import { inBatches } from '../../../../files/in-batches';
import type { IncomingFile } from '../../../../files/incoming-file';
import { countOutcomes } from '../../../schedule/regular-times/compare';
import { listSchedules, parishesAtOnce } from '../../../schedule/regular-times/list-schedules';
import { type Connections, runImport, setProgress } from '../run-import';
import { gatherTimes } from './gather-times';
import type { TimeRows } from './times-file';

/** Imports a file with a row for each time. It counts times, so a row for "Mon-Fri" is five. */
export function importTimes(
  context: Context,
  file: IncomingFile,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  // Today's date in the westernmost time zone of the United States.
  const today = wallTimeAt(context.clock.now(), 'Pacific/Pago_Pago').slice(0, 10);

  return runImport(
    context,
    { dryRun },
    () => context.fileReaders.read('times', file, today),
    (connections, sheet) => importRows(connections, sheet, dryRun, file.signal),
  );
}

async function importRows(
  { transaction, outside }: Connections,
  sheet: TimeRows,
  dryRun: boolean,
  signal: AbortSignal | undefined,
) {
  const { schedules, noteRows, skipped, leftOut } = await gatherTimes(outside, sheet);
  const outcomes: ImportOutcome[][] = [];
  let repeated = 0;
  let done = 0;

  for await (const batch of inBatches([...schedules], parishesAtOnce)) {
    if (dryRun) signal?.throwIfAborted();

    await setProgress(outside, { done, total: schedules.size });

    const listed = await listSchedules(transaction, {
      schedules: new Map(batch),
      dryRun,
    });
    outcomes.push(listed.outcomes);
    repeated += listed.repeated;
    done += batch.length;

    for (const { parishId, reason } of listed.refused) {
      for (const row of schedules.get(parishId)?.rows ?? []) skipped.push({ row, reason });
    }
  }

  const skippedRows = new Set(skipped.map(({ row }) => row));

  return {
    ...countOutcomes(outcomes.flat()),
    repeated,
    noteRows: noteRows.filter((row) => !skippedRows.has(row)).length,
    skipped: skipped.sort((a, b) => a.row - b.row),
    leftOut: leftOut.sort((a, b) => a.row - b.row),
    columns: sheet.columns,
    hidden: sheet.hidden,
  };
}
