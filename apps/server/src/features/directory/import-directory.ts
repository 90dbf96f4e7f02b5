import { isDeepStrictEqual } from 'node:util';
import type { ImportReport } from '@parish/contract/office';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { inBatches } from '../../files/in-batches';
import { readSpreadsheet, type SpreadsheetRow } from '../../files/spreadsheet';
import { Refusal } from '../../refusal';
import { directoryKeyOf } from './directory-key';
import { directoryColumns, readListing, type Listing, type ParishFacts } from './listing';
import { loadMatcher } from './matcher';
import { mergeListing } from './merge-listing';
import { findCentres } from './places';
import { setProgress } from './progress';
import { loadParishes, saveParishes, type ListedParish } from './stored-parishes';

/** What one import carries from batch to batch. */
interface Run {
  dryRun: boolean;
  report: ImportReport;
  match: Awaited<ReturnType<typeof loadMatcher>>;
  rowOfParish: Map<string, number>;
}

// Imports take turns: here so that one file is in memory, and by a lock among copies of the server.
const inTurn = pLimit(1);

export function importDirectory(
  context: Context,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReport> {
  return inTurn(async () => {
    const rows = await readSpreadsheet(bytes, ['name', 'state'], directoryColumns);

    return context.db.transaction().execute(async (db) => {
      const transaction = { ...context, db };
      await sql`select pg_advisory_xact_lock(hashtext('import directory'))`.execute(db);

      const report: ImportReport = { added: 0, updated: 0, skipped: [] };
      const match = await loadMatcher(transaction);
      const run: Run = { dryRun, report, match, rowOfParish: new Map() };
      let done = 0;

      try {
        for await (const batch of inBatches(rows)) {
          await setProgress(context, { done, total: rows.length });
          await importBatch(transaction, run, batch);
          done += batch.length;
        }
      } finally {
        await setProgress(context, { done: 0, total: 0 });
      }

      report.skipped.sort((a, b) => a.row - b.row);
      return report;
    });
  });
}

async function importBatch(transaction: Context, run: Run, batch: SpreadsheetRow[]) {
  const { dryRun, report, match, rowOfParish } = run;

  const entries = skippingRefused(report, batch, ({ row, cells }) => {
    const listing = readListing(cells);
    const directoryKey = directoryKeyOf(listing);

    return { row, listing, directoryKey, id: match({ ...listing, directoryKey }) };
  });

  const ids = entries.map(({ id }) => id);
  const stored = await loadParishes(transaction, ids, { lock: !dryRun });

  const unplaced = entries.filter(({ listing }) => !listing.position);
  const zips = unplaced.flatMap(({ listing }) => listing.postalCode ?? []);
  const centres = await findCentres(transaction, zips);

  const changed = skippingRefused(report, entries, ({ row, listing, directoryKey, id }) => {
    const earlierRow = rowOfParish.get(id);
    if (earlierRow) throw new Refusal('bad_input', `The same parish as row ${earlierRow}`);

    const before = stored.get(id);
    if (before && before.directoryKey !== directoryKey) checkIsSameParish(listing, before);

    const facts = mergeListing(listing, before, centres.get(listing.postalCode ?? ''));
    const directoryId = listing.directoryId ?? before?.directoryId ?? null;
    const parish: ListedParish = { ...facts, id, directoryId, directoryKey };

    rowOfParish.set(id, row);
    report[before ? 'updated' : 'added'] += 1;

    return isDeepStrictEqual(before, { ...before, ...parish }) ? [] : [parish];
  });

  if (!dryRun) await saveParishes(transaction, changed.flat());
}

/** Two dioceses may both number their parishes from 1. */
function checkIsSameParish(listing: Listing, before: ParishFacts): void {
  const fields = ['street', 'city', 'postalCode'] as const;
  const isElsewhere = fields.every((field) => listing[field] && listing[field] !== before[field]);

  if (isElsewhere && (listing.name !== before.name || listing.region !== before.region)) {
    throw new Refusal('bad_input', `Its id belongs to ${before.name} in ${before.city}`);
  }
}

/** Maps the rows, except that one which is refused goes into the report. */
function skippingRefused<Entry extends { row: number }, Result>(
  report: ImportReport,
  entries: Entry[],
  read: (entry: Entry) => Result,
): Result[] {
  const results: Result[] = [];

  for (const entry of entries) {
    try {
      results.push(read(entry));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;

      report.skipped.push({ row: entry.row, reason: error.message });
    }
  }
  return results;
}
