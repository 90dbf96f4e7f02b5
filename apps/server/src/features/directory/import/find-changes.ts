import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../../context';
import { headingOf } from '../../../files/columns';
import type { DirectoryImport, MatchedListing } from './match-rows';
import { mergeListing } from './merge-listing';
import { editedMeanwhile, loadParishes, toRow, type ParishRow } from './stored-parishes';

/** The parishes that these listings add or change. Each is counted in the report. */
export async function findChanges(
  context: Context,
  listings: MatchedListing[],
  { report, gazetteer }: DirectoryImport,
): Promise<ParishRow[]> {
  const storedIds = listings.filter(({ isNew }) => !isNew).map(({ parishId }) => parishId);
  const stored = await loadParishes(context, storedIds);
  const changes: ParishRow[] = [];

  for (const { listing, parishId, isNew } of listings) {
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
