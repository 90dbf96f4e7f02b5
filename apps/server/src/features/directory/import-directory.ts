import type { ImportReport } from '@parish/contract/office';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { inTransaction } from '../../db/in-transaction';
import { inBatches } from '../../files/in-batches';
import { readSpreadsheet, type SpreadsheetRow } from '../../files/spreadsheet';
import { findChanges, startComparison } from './find-changes';
import { directoryColumns } from './listing';
import { setProgress } from './progress';
import { saveParishes, type ParishRow } from './stored-parishes';

// Imports take turns: here so that one file is in memory, and by a lock among copies of the server.
const inTurn = pLimit(1);

export function importDirectory(
  context: Context,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  return inTurn(async () => {
    const rows = await readSpreadsheet(bytes, ['name', 'state'], directoryColumns);

    try {
      return await importRows(context, rows, dryRun);
    } finally {
      await setProgress(context, { done: 0, total: 0 });
    }
  });
}

function importRows(context: Context, rows: SpreadsheetRow[], dryRun: boolean) {
  return inTransaction(context, async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('import directory'))`.execute(transaction.db);

    const comparison = await startComparison(transaction);
    let done = 0;

    // It reads outside the transaction, whose connection is meanwhile storing the batch before.
    async function prepare(batch: SpreadsheetRow[]) {
      await setProgress(context, { done, total: rows.length });
      done += batch.length;

      const changes = await findChanges(context, comparison, batch);
      return dryRun ? [] : changes;
    }

    let prepared: ParishRow[] = [];
    for await (const batch of inBatches(rows)) {
      [prepared] = await Promise.all([prepare(batch), saveParishes(transaction, prepared)]);
    }
    await saveParishes(transaction, prepared);

    comparison.report.skipped.sort((a, b) => a.row - b.row);
    return comparison.report;
  });
}
