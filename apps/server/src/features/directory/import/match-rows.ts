import type { ImportReport } from '@parish/contract/office';
import type { Context } from '../../../context';
import { batchesOf, type PackedList, packList, unpackList } from '../../../files/packed-list';
import { giveWay } from '../../../give-way';
import { Refusal } from '../../../refusal';
import type { Gazetteer } from '../../parishes/places/gazetteer';
import type { DirectoryRow } from './directory-file';
import type { DirectoryName } from './directory-names';
import { readListing, type Listing } from './listing';
import {
  checkFitsInMemory,
  claimParish,
  findParishId,
  loadMatcher,
  mayBeSecondListing,
  takeUnsavedNames,
  withoutForeignId,
  type Matcher,
} from './matcher';

/** What one import carries from step to step. */
export interface DirectoryImport {
  report: ImportReport &
    Required<Pick<ImportReport, 'unchanged' | 'timesRead' | 'leftOut' | 'columns'>>;
  gazetteer: Gazetteer;
}

export interface MatchedListing {
  listing: Listing;
  parishId: string;
  isNew: boolean;
}

export interface MatchedBatch {
  matched: MatchedListing[];
  /** To be stored once the batch's parishes are. */
  names: DirectoryName[];
}

const placeColumns = ['state', 'zip', 'latitude', 'longitude'];

/** One listing for each parish of the file, a batch at a time. Other rows are skipped. */
export async function* matchRows(
  context: Context,
  rows: PackedList<DirectoryRow>,
  { report, gazetteer }: DirectoryImport,
): AsyncGenerator<MatchedBatch> {
  const matcher = await loadMatcher(context);

  function read(batch: DirectoryRow[]) {
    return skippingRefused(report, batch, (row) => readListing(row, gazetteer));
  }

  async function match(listings: Listing[]) {
    const matched = await skippingRefused(report, listings, (listing) =>
      matchListing(listing, matcher, gazetteer),
    );
    checkFitsInMemory(matcher);

    return { matched, names: takeUnsavedNames(matcher) };
  }

  // Second listings are matched last, so that a parish's details come from its own row. They wait
  // packed, since every row of a file may be one.
  const waiting: PackedList<DirectoryRow>[] = [];

  for await (const batch of batchesOf(rows)) {
    const ready: Listing[] = [];
    const second: DirectoryRow[] = [];

    for (const listing of await read(batch)) {
      const { row, cells, times } = listing;

      if (mayBeSecondListing(matcher, listing)) second.push({ row, cells, times });
      else ready.push(listing);
    }

    if (second.length > 0) waiting.push(packList(second));
    yield match(ready);
  }

  for (const second of waiting) yield match(await read(await unpackList(second)));
}

function matchListing(asRead: Listing, matcher: Matcher, gazetteer: Gazetteer): MatchedListing {
  const listing = withoutForeignId(matcher, asRead);
  const isNew = findParishId(matcher, listing) === undefined;
  if (isNew) checkCanBePlaced(listing, gazetteer);

  return { listing, parishId: claimParish(matcher, listing), isNew };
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

/** Maps the rows. One that throws a `Refusal` is reported and skipped. */
async function skippingRefused<Entry extends { row: number }, Result>(
  report: ImportReport,
  entries: Entry[],
  read: (entry: Entry) => Result,
): Promise<Result[]> {
  const results: Result[] = [];

  for (const entry of entries) {
    await giveWay();

    try {
      results.push(read(entry));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;

      report.skipped.push({ row: entry.row, reason: error.message });
    }
  }
  return results;
}
