import type { NearbyOccurrence } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import {
  compareSites,
  isOnePlace,
  sameAreaKm,
  siteColumns,
  type Site,
} from '../duplicates/likeness';
import { compareNames, nameKeyOf } from '../duplicates/names';
import { kmBetween } from '../parishes/place/gazetteer';

interface Listing {
  occurrence: NearbyOccurrence;
  site: Site;
  nameKey: string;
  /** The name of the other church at which its location says that it is held. */
  hostKey: string | undefined;
  /** The parishes that the publisher has said are not this one. */
  distinctIds: string[];
}

/** Farther off, a church of the right name is likelier a namesake than a sister church. */
const clusterKm = 10;

/** Keeps one of each Mass that several parishes list, in the place of the first. */
export async function withoutRepeats(db: Database, found: NearbyOccurrence[]) {
  const groups: [Listing, ...Listing[]][] = [];

  for (const listing of await withSites(db, found)) {
    const same = groups.find((group) => belongsIn(group, listing));

    if (same) same.push(listing);
    else groups.push([listing]);
  }
  return groups.map((group) => bestOf(group).occurrence);
}

async function withSites(db: Database, found: NearbyOccurrence[]): Promise<Listing[]> {
  const distinctIds = sql<string[]>`array(
    select other_id from distinct_parishes where parish_id = parishes.id
  )`;
  const rows = await db
    .selectFrom('parishes')
    .select(['id', ...siteColumns, distinctIds.as('distinctIds')])
    .where(sql<boolean>`id = any(${found.map(({ parishId }) => parishId)})`)
    .execute();
  const parishes = new Map(rows.map((row) => [row.id, row]));

  return found.flatMap((occurrence) => {
    const parish = parishes.get(occurrence.parishId);
    if (!parish) return [];

    const site = occurrence.church ?? parish;
    const names = { nameKey: nameKeyOf(site.name), hostKey: hostKeyOf(occurrence.location, site) };

    return { occurrence, site, ...names, distinctIds: parish.distinctIds };
  });
}

/** "St. Joseph Chapel" is a side chapel, and not the St. Joseph's down the road. */
function hostKeyOf(location: string | null, site: Site): string | undefined {
  if (!location || /chapel|capilla/i.test(location)) return undefined;

  return compareNames(location, site.name) === 'different' ? nameKeyOf(location) : undefined;
}

/** What one parish lists twice is two things, such as a Mass in the church and one in the hall. */
function belongsIn(group: Listing[], listing: Listing): boolean {
  return (
    group.some((other) => isSameTime(listing, other) && isSamePlace(listing, other)) &&
    group.every((other) => other.occurrence.parishId !== listing.occurrence.parishId)
  );
}

function isSameTime({ occurrence: a }: Listing, { occurrence: b }: Listing): boolean {
  if (a.start !== b.start || a.category !== b.category) return false;
  if (a.language && b.language && a.language !== b.language) return false;

  return a.category !== 'event' || a.title === b.title;
}

function isSamePlace(a: Listing, b: Listing): boolean {
  if (isHeldAt(a, b) || isHeldAt(b, a)) return true;
  if (a.distinctIds.includes(b.occurrence.parishId)) return false;

  return kmBetween(a.site, b.site) <= sameAreaKm && isOnePlace(compareSites(a.site, b.site));
}

/** A directory lists a cluster's Masses under each church, with the true one as their location. */
function isHeldAt({ hostKey, site }: Listing, host: Listing): boolean {
  if (!hostKey || hostKey !== host.nameKey) return false;

  const { km, samePhone } = compareSites(site, host.site);
  return km <= clusterKm || samePhone;
}

/** The listing of the church itself. Of two such, one that staff confirmed, or one with a language. */
function bestOf(group: [Listing, ...Listing[]]): Listing {
  const own = group.filter((listing) => !group.some((host) => isHeldAt(listing, host)));

  return (
    own.find(({ occurrence }) => occurrence.parish.timesConfirmedAt) ??
    own.find(({ occurrence }) => occurrence.language) ??
    own[0] ??
    group[0]
  );
}
