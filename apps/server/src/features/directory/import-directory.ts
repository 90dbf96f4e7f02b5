import type { ImportReport } from '@parish/contract/office';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { inTransaction } from '../../db/in-transaction';
import { inBatches } from '../../files/in-batches';
import { readRowsAndColumns, type Spreadsheet } from '../../files/spreadsheet';
import { loadGazetteer } from '../parishes/place/gazetteer';
import { saveNames } from './directory-names';
import { findChanges } from './find-changes';
import { directoryColumns } from './listing';
import { matchRows, type DirectoryImport } from './match-rows';
import { setProgress } from './progress';
import { saveParishes, type ParishRow } from './stored-parishes';

interface Connections {
  /** Stores the parishes: all of them, or none. */
  transaction: Context;
  /** Reads the parishes as they were, and writes progress where others can see it. */
  outside: Context;
}

const requiredColumns = ['name', ['state', 'zip', 'street', 'latitude']];

// Imports take turns: here so that one file is in memory, and by a lock among copies of the server.
const inTurn = pLimit(1);

export function importDirectory(
  context: Context,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  return inTurn(async () => {
    const sheet = await readRowsAndColumns(bytes, requiredColumns, directoryColumns);

    try {
      return await onTwoConnections(context, (connections) =>
        importRows(connections, sheet, dryRun),
      );
    } finally {
      await setProgress(context, { done: 0, total: 0 });
    }
  });
}

/** Both are taken before any lock. Later, saves that wait for the import may hold the whole pool. */
function onTwoConnections(
  context: Context,
  work: (connections: Connections) => Promise<ImportReport>,
) {
  return context.db.connection().execute((db) => {
    const outside = { ...context, db };

    return inTransaction(context, (transaction) => work({ transaction, outside }));
  });
}

async function importRows(
  { transaction, outside }: Connections,
  { rows, columns }: Spreadsheet,
  dryRun: boolean,
) {
  await sql`select pg_advisory_xact_lock(hashtext('import directory'))`.execute(transaction.db);

  const run: DirectoryImport = {
    report: { added: 0, updated: 0, unchanged: 0, skipped: [], leftOut: [], columns },
    gazetteer: await loadGazetteer(outside.db),
  };
  const { matched, names } = await matchRows(outside, rows, run);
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

    unsaved = dryRun ? [] : changes;
    done += batch.length;
  }
  await saveParishes(transaction, unsaved);
  for await (const batch of inBatches(dryRun ? [] : names)) await saveNames(transaction, batch);

  run.report.skipped.sort((a, b) => a.row - b.row);
  run.report.leftOut.sort((a, b) => a.row - b.row);
  return run.report;
}
