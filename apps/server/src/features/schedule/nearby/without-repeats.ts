import type { Occurrence } from '@parish/contract';
import { giveWay } from '../../../give-way';
import {
  compareSites,
  isOnePlace,
  mayBeOnePlace,
  type Site,
} from '../../parishes/likeness/likeness';
import { compareNames, nameKeyOf } from '../../parishes/likeness/names';
import type { NearbySite } from './sites';

export interface Found {
  occurrence: Occurrence;
  site: NearbySite;
}

interface Listing extends Found {
  nameKey: string;
  /** The name of the other church at which its location says that it is held. */
  hostKey: string | undefined;
}

/** Farther off, a church of the right name is likelier a namesake than a sister church. */
const clusterKm = 10;

/** Keeps one of each Mass that several parishes list. */
export async function withoutRepeats(atOneTime: Found[]): Promise<Found[]> {
  const groups: [Listing, ...Listing[]][] = [];

  for (const listing of atOneTime.map(toListing)) {
    const same = groups.find((group) => belongsIn(group, listing));

    if (same) same.push(listing);
    else groups.push([listing]);

    await giveWay();
  }
  return groups.map(bestOf);
}

function toListing({ occurrence, site }: Found): Listing {
  const hostKey = hostKeyOf(occurrence.location, site);

  return { occurrence, site, nameKey: nameKeyOf(site.name), hostKey };
}

/** "St. Joseph Chapel" is a side chapel, and not the St. Joseph's down the road. */
function hostKeyOf(location: string | null, site: Site): string | undefined {
  if (!location || /chapel|capilla/i.test(location)) return undefined;

  return compareNames(location, site.name) === 'different' ? nameKeyOf(location) : undefined;
}

/** What one parish lists twice is two things, such as a Mass in the church and one in the hall. */
function belongsIn(group: Listing[], listing: Listing): boolean {
  return (
    group.some((other) => isSameKind(listing, other) && isSamePlace(listing, other)) &&
    group.every((other) => other.occurrence.parishId !== listing.occurrence.parishId)
  );
}

function isSameKind({ occurrence: a }: Listing, { occurrence: b }: Listing): boolean {
  if (a.category !== b.category) return false;
  if (a.language && b.language && a.language !== b.language) return false;

  return a.category !== 'event' || a.title === b.title;
}

function isSamePlace(a: Listing, b: Listing): boolean {
  if (isHeldAt(a, b) || isHeldAt(b, a)) return true;
  if (a.site.distinctIds.includes(b.occurrence.parishId)) return false;

  return mayBeOnePlace(a.site, b.site) && isOnePlace(compareSites(a.site, b.site));
}

/** A directory lists a cluster's Masses under each church, with the true one as their location. */
function isHeldAt({ hostKey, site }: Listing, host: Listing): boolean {
  if (!hostKey || hostKey !== host.nameKey) return false;

  const { km, samePhone } = compareSites(site, host.site);
  return km <= clusterKm || samePhone;
}

/** Of the host church's listings: a cancelled one, a confirmed one, or one with a language. */
function bestOf(group: [Listing, ...Listing[]]): Listing {
  const own = group.filter((listing) => !group.some((host) => isHeldAt(listing, host)));

  return (
    own.find(({ occurrence }) => occurrence.cancelled) ??
    own.find(({ site }) => site.parish.timesConfirmedAt) ??
    own.find(({ occurrence }) => occurrence.language) ??
    own[0] ??
    group[0]
  );
}
