import { isDeepStrictEqual } from 'node:util';
import type { ImportReport } from '@parish/contract/office';
import type { Context } from '../../context';
import type { SpreadsheetRow } from '../../files/spreadsheet';
import { Refusal } from '../../refusal';
import { directoryKeyOf } from './directory-key';
import { readListing, type Listing, type ParishFacts } from './listing';
import { loadMatcher, type Matcher } from './matcher';
import { mergeListing } from './merge-listing';
import { addCentres, type Centres } from './places';
import { loadParishes, toRow, type ParishRow } from './stored-parishes';

/** What one import carries from batch to batch. */
interface Comparison {
  report: ImportReport & { unchanged: number };
  matcher: Matcher;
  centres: Centres;
  rowOfParish: Map<string, number>;
}

export async function startComparison(context: Context): Promise<Comparison> {
  return {
    report: { added: 0, updated: 0, unchanged: 0, skipped: [] },
    matcher: await loadMatcher(context),
    centres: new Map(),
    rowOfParish: new Map(),
  };
}

/** The parishes that these rows add or change. Every row is counted in the report. */
export async function findChanges(
  context: Context,
  { report, matcher, centres, rowOfParish }: Comparison,
  rows: SpreadsheetRow[],
): Promise<ParishRow[]> {
  const entries = skippingRefused(report, rows, ({ row, cells }) => {
    const listing = readListing(cells);
    const directoryKey = directoryKeyOf(listing);
    const id = matcher.idOf({ directoryId: listing.directoryId, directoryKey });

    return { row, listing, directoryKey, id };
  });

  const storedIds = entries.map(({ id }) => id).filter(matcher.isStored);
  const stored = await loadParishes(context, storedIds);

  const unplaced = entries.filter(({ listing }) => !listing.position);
  const zips = unplaced.flatMap(({ listing }) => listing.postalCode ?? []);
  await addCentres(context, centres, zips);

  const changes = skippingRefused(report, entries, ({ row, listing, directoryKey, id }) => {
    const earlierRow = rowOfParish.get(id);
    if (earlierRow) throw new Refusal('bad_input', `The same parish as row ${earlierRow}`);

    const before = stored.get(id);
    if (before && before.directoryKey !== directoryKey) checkIsSameParish(listing, before);

    const facts = mergeListing(listing, before, centres.get(listing.postalCode ?? ''));
    const directoryId = listing.directoryId ?? before?.directoryId ?? null;
    rowOfParish.set(id, row);

    if (before && isDeepStrictEqual(before, { ...before, ...facts, directoryId, directoryKey })) {
      report.unchanged += 1;
      return [];
    }

    report[before ? 'updated' : 'added'] += 1;
    return [toRow({ id, directoryId, directoryKey, facts, version: (before?.version ?? 0) + 1 })];
  });

  return changes.flat();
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
