import type { ImportReport } from '@parish/contract/office';
import type { Context } from '../../context';
import { withPauses } from '../../files/in-batches';
import type { SpreadsheetRow } from '../../files/spreadsheet';
import { Refusal } from '../../refusal';
import type { Gazetteer } from '../parishes/place/gazetteer';
import { readListing, type Listing } from './listing';
import { claimParish, findParishId, loadMatcher, ownRowsFirst, withoutForeignId } from './matcher';

/** What one import carries from step to step. */
export interface DirectoryImport {
  report: Required<Omit<ImportReport, 'removed'>>;
  gazetteer: Gazetteer;
}

export interface MatchedListing {
  listing: Listing;
  parishId: string;
  isNew: boolean;
}

const placeColumns = ['state', 'zip', 'latitude', 'longitude'];

/** One listing for each parish of the file, and the names to store. Other rows are skipped. */
export async function matchRows(
  context: Context,
  rows: SpreadsheetRow[],
  { report, gazetteer }: DirectoryImport,
) {
  const matcher = await loadMatcher(context);
  const listings = await skippingRefused(report, rows, (row) => readListing(row, gazetteer));

  const matched = await skippingRefused(
    report,
    ownRowsFirst(matcher, listings),
    (read): MatchedListing => {
      const listing = withoutForeignId(matcher, read);
      const isNew = findParishId(matcher, listing) === undefined;
      if (isNew) checkCanBePlaced(listing, gazetteer);

      return { listing, parishId: claimParish(matcher, listing), isNew };
    },
  );

  return { matched, names: [...matcher.unsavedNames.values()] };
}

function checkCanBePlaced(listing: Listing, gazetteer: Gazetteer): void {
  const position =
    listing.position ?? gazetteer.findZip(listing.postalCode) ?? gazetteer.findTown(listing);
  const isAbroad = listing.calendarRegion === 'general';
  if (listing.region && (isAbroad ? listing.position : position)) return;

  const lack = listing.region ? 'No position, and no known ZIP code or town' : 'No state';
  const faults = listing.faults.filter(({ column }) => placeColumns.includes(column));

  throw new Refusal('bad_input', [lack, ...faults.map(({ reason }) => reason)].join('. '));
}

/** Maps the rows, except that one which is refused goes into the report. */
async function skippingRefused<Entry extends { row: number }, Result>(
  report: ImportReport,
  entries: Entry[],
  read: (entry: Entry) => Result,
): Promise<Result[]> {
  const results: Result[] = [];

  for await (const entry of withPauses(entries)) {
    try {
      results.push(read(entry));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;

      report.skipped.push({ row: entry.row, reason: error.message });
    }
  }
  return results;
}
