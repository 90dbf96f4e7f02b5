import type { ImportReport } from '@parish/contract/office';
import type { Context } from '../../context';
import { inBatches } from '../../files/in-batches';
import { readRowsAndColumns, type Spreadsheet } from '../../files/spreadsheet';
import { loadGazetteer } from '../parishes/place/gazetteer';
import { saveNames } from './directory-names';
import { findChanges } from './find-changes';
import { directoryColumns } from './listing';
import { matchRows, type DirectoryImport } from './match-rows';
import { setProgress } from './progress';
import { runImport, type Connections } from './run-import';
import { saveParishes, type ParishRow } from './stored-parishes';
import { importTextColumns, textColumns } from './times/text-columns';

const requiredColumns = ['name', ['state', 'zip', 'street', 'latitude']];

export function importDirectory(
  context: Context,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  return runImport(
    context,
    () => readRowsAndColumns(bytes, requiredColumns, { ...directoryColumns, ...textColumns }),
    (connections, sheet) => importRows(connections, sheet, dryRun),
  );
}

async function importRows(
  { transaction, outside }: Connections,
  { rows, columns }: Spreadsheet,
  dryRun: boolean,
) {
  const run: DirectoryImport = {
    report: { added: 0, updated: 0, unchanged: 0, timesRead: 0, skipped: [], leftOut: [], columns },
    gazetteer: await loadGazetteer(outside.db),
  };
  const { matched, names } = await matchRows(outside, rows, run);
  const changedIds = new Set<string>();
  let unsaved: ParishRow[] = [];
  let done = 0;

  for await (const batch of inBatches(matched)) {
    await setProgress(outside, { done, total: matched.length });

    // PostgreSQL stores the last batch while this one is compared.
    const saving = saveParishes(transaction, unsaved);
    const comparing = findChanges(outside, batch, run);

    // If one fails, the other must still end before its connection goes back to the pool.
    await Promise.allSettled([saving, comparing]);
    await saving;
    const changes = await comparing;

    for (const { id } of changes) changedIds.add(id);
    unsaved = dryRun ? [] : changes;
    done += batch.length;
  }
  await saveParishes(transaction, unsaved);
  for await (const batch of inBatches(dryRun ? [] : names)) await saveNames(transaction, batch);

  const cellsByRow = new Map(rows.map(({ row, cells }) => [row, cells]));
  const rowsByParish = new Map(
    matched.map(({ parishId, listing: { row } }) => [
      parishId,
      { row, cells: cellsByRow.get(row) ?? {} },
    ]),
  );
  const retimedIds = await importTextColumns(transaction, rowsByParish, run, dryRun);
  const onlyRetimed = retimedIds.filter((id) => !changedIds.has(id)).length;
  run.report.updated += onlyRetimed;
  run.report.unchanged -= onlyRetimed;

  run.report.skipped.sort((a, b) => a.row - b.row);
  run.report.leftOut.sort((a, b) => a.row - b.row);
  return run.report;
}
