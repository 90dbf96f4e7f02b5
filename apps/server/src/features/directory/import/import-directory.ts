import { isDeepStrictEqual } from 'node:util';
import type { ImportReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import { headingOf } from '../../../files/columns';
import type { IncomingFile } from '../../../files/incoming-file';
import { giveWay } from '../../../give-way';
import { loadGazetteer } from '../../parishes/places/gazetteer';
import type { DirectoryFile } from './directory-file';
import { saveNames } from './directory-names';
import {
  type DirectoryImport,
  type MatchedBatch,
  type MatchedListing,
  matchRows,
} from './match-rows';
import { mergeListing } from './merge-listing';
import { type Connections, runImport, setProgress } from './run-import';
import {
  editedMeanwhile,
  loadParishes,
  type ParishRow,
  saveParishes,
  toRow,
} from './stored-parishes';
import { importTextColumns } from './times/import-text-columns';

export function importDirectory(
  context: Context,
  file: IncomingFile,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  return runImport(
    context,
    { dryRun },
    () => context.fileReaders.read('directory', file),
    (connections, sheet) => importRows(connections, sheet, dryRun, file.signal),
  );
}

async function importRows(
  connections: Connections,
  { rows, columns, hidden }: DirectoryFile,
  dryRun: boolean,
  signal: AbortSignal | undefined,
) {
  const { outside } = connections;
  const run: DirectoryImport = {
    report: {
      added: 0,
      updated: 0,
      unchanged: 0,
      timesRead: 0,
      skipped: [],
      leftOut: [],
      columns,
      hidden,
    },
    gazetteer: await loadGazetteer(outside.db),
  };
  const { report } = run;

  await setProgress(outside, { done: 0, total: rows.length });

  for await (const batch of matchRows(outside, rows, run)) {
    if (dryRun) signal?.throwIfAborted();

    await importBatch(connections, batch, run, dryRun);

    const done = report.added + report.updated + report.unchanged + report.skipped.length;
    await setProgress(outside, { done, total: rows.length });
  }

  report.skipped.sort((a, b) => a.row - b.row);
  report.leftOut.sort((a, b) => a.row - b.row);
  return report;
}

async function importBatch(
  { transaction, outside }: Connections,
  { matched, names }: MatchedBatch,
  run: DirectoryImport,
  dryRun: boolean,
): Promise<void> {
  const changes = await findChanges(outside, matched, run);
  if (!dryRun) await saveParishes(transaction, changes);

  const rowsByParish = new Map(matched.map(({ parishId, listing }) => [parishId, listing]));
  const retimedIds = await importTextColumns(transaction, rowsByParish, run, dryRun);

  const changedIds = new Set(changes.map(({ id }) => id));
  const onlyRetimed = retimedIds.filter((id) => !changedIds.has(id)).length;
  run.report.updated += onlyRetimed;
  run.report.unchanged -= onlyRetimed;

  if (!dryRun) await saveNames(transaction, names);
}

/** The parishes that these listings add or change. Each is counted in the report. */
async function findChanges(
  context: Context,
  listings: MatchedListing[],
  { report, gazetteer }: DirectoryImport,
): Promise<ParishRow[]> {
  const storedIds = listings.filter(({ isNew }) => !isNew).map(({ parishId }) => parishId);
  const stored = await loadParishes(context, storedIds);
  const changes: ParishRow[] = [];

  for (const { listing, parishId, isNew } of listings) {
    await giveWay();

    const before = stored.get(parishId);
    if (!isNew && !before) throw editedMeanwhile();

    const facts = mergeListing(listing, before, gazetteer);

    for (const { column, reason } of listing.faults) {
      report.leftOut.push({ row: listing.row, column: headingOf(report.columns, column), reason });
    }

    if (before && isDeepStrictEqual(before, { ...before, ...facts })) {
      report.unchanged += 1;
    } else {
      report[before ? 'updated' : 'added'] += 1;
      changes.push(toRow({ id: parishId, facts, version: (before?.version ?? 0) + 1 }));
    }
  }
  return changes;
}
