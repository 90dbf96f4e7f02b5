import type { ImportOutcome, ImportReport } from '@parish/contract/office';
import type { Context } from '../../../../context';
import { inBatches } from '../../../../files/in-batches';
import { readRowsAndColumns, type Spreadsheet } from '../../../../files/spreadsheet';
import { countOutcomes } from '../../../schedule/regular-times/compare';
import { listSchedules, parishesAtOnce } from '../../../schedule/regular-times/list-schedules';
import { type Connections, runImport, setProgress } from '../run-import';
import { timeRowColumns } from './read-time-row';
import { readTimesSheet } from './read-times-sheet';

const requiredColumns = ['parishId', 'start', ['day', 'pattern', 'date']];

/** Imports a file with a row for each time. It counts times, so a row for "Mon-Fri" is five. */
export function importTimes(
  context: Context,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  const read = () => readRowsAndColumns(bytes, requiredColumns, timeRowColumns);

  return runImport(context, { dryRun }, read, importRows);
}

async function importRows(
  { transaction, outside }: Connections,
  sheet: Spreadsheet,
  dryRun: boolean,
) {
  const { schedules, noteRows, skipped, leftOut } = await readTimesSheet(outside, sheet);
  const outcomes: ImportOutcome[][] = [];
  let repeated = 0;
  let done = 0;

  for await (const batch of inBatches([...schedules], parishesAtOnce)) {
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
  };
}
