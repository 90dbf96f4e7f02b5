import type { Database } from '../../../db/database';
import { townKeyOf } from '../../../text/search-words';
import type { Position } from './position';

/** Its position is its centre. */
export interface ZipArea extends Position {
  zip: string;
  city: string | null;
  region: string | null;
}

interface Town extends Position {
  searchKey: string;
  region: string;
}

/** The parts of an address that say where it is. Any may be missing. */
export interface Whereabouts {
  city?: string | undefined;
  region?: string | undefined;
  postalCode?: string | undefined;
  position?: Position | undefined;
}

/** The ZIP codes and towns of the United States, in memory, so that a row needs no query. */
export interface Gazetteer {
  findZip: (postalCode: string | undefined) => ZipArea | undefined;
  findTown: (place: Whereabouts) => Position | undefined;
  /** The ZIP whose centre is nearest, and any that are not much farther. */
  zipsAt: (position: Position) => ZipArea[];
  /** By those ZIPs, so a position near a state line is in both states. */
  regionsAt: (position: Position) => string[];
}

const marginKm = 25;

let wholeGazetteer: Gazetteer | undefined;

/** It reads 70,000 rows that only a migration changes, so a process reads them once. */
export async function loadGazetteer(db: Database): Promise<Gazetteer> {
  if (wholeGazetteer) return wholeGazetteer;

  const zips = await db.selectFrom('zipCodes').selectAll().orderBy('zip').execute();
  const towns = await selectTowns(db).execute();

  wholeGazetteer = gazetteerOf(zips, towns);
  return wholeGazetteer;
}

/** Only the part that bears on one address. */
export async function loadGazetteerAround(db: Database, place: Whereabouts): Promise<Gazetteer> {
  const { city = '', postalCode = '', position } = place;

  const zips = await db
    .selectFrom('zipCodes')
    .selectAll()
    .where((where) => {
      const hasSameOffice = where('zip', '^@', sortingOfficeOf(postalCode));
      if (!position) return hasSameOffice;

      const { lat, lng } = position;
      const isAround = where
        .between('lat', lat - 2, lat + 2)
        .and(where.between('lng', lng - 2, lng + 2));
      return hasSameOffice.or(isAround);
    })
    .orderBy('zip')
    .execute();
  const towns = await selectTowns(db).where('searchKey', '=', townKeyOf(city)).execute();

  return gazetteerOf(zips, towns);
}

/** Flat-earth arithmetic, which is close enough for telling near from far. */
export function kmBetween(a: Position, b: Position): number {
  const kmPerDegree = 111.2;
  const narrowing = Math.cos((((a.lat + b.lat) / 2) * Math.PI) / 180);

  return kmPerDegree * Math.hypot(a.lat - b.lat, (a.lng - b.lng) * narrowing);
}

function selectTowns(db: Database) {
  return db.selectFrom('towns').select(['searchKey', 'region', 'lat', 'lng']);
}

function gazetteerOf(zips: ZipArea[], towns: Town[]): Gazetteer {
  const zipsByCode = new Map(zips.map((area) => [area.zip, area]));
  const zipsByOffice = groupZips(zips, ({ zip }) => sortingOfficeOf(zip));
  const zipsBySquare = groupZips(zips, squareOf);
  const townsByName = new Map(towns.map((town) => [`${town.searchKey} ${town.region}`, town]));

  // As in search, an unlisted ZIP falls back to the closest number with the same first three
  // digits.
  function findZip(postalCode = '') {
    const zip = postalCode.slice(0, 5);
    if (!/^\d{5}$/.test(zip)) return undefined;
    if (zipsByCode.has(zip)) return zipsByCode.get(zip);

    const gapTo = (area: ZipArea) => Math.abs(Number(area.zip) - Number(zip));
    const neighbours = zipsByOffice.get(sortingOfficeOf(zip)) ?? [];
    const [closest] = neighbours.toSorted((a, b) => gapTo(a) - gapTo(b));

    return closest && { ...closest, zip, city: null };
  }

  function findTown({ city, region }: Whereabouts) {
    return city && region ? townsByName.get(`${townKeyOf(city)} ${region}`) : undefined;
  }

  function zipsAt(position: Position) {
    const around = squaresAround(position)
      .flatMap((square) => zipsBySquare.get(square) ?? [])
      .map((area) => ({ area, km: kmBetween(area, position) }));
    const nearestKm = Math.min(...around.map(({ km }) => km));

    return around.filter(({ km }) => km <= nearestKm + marginKm).map(({ area }) => area);
  }

  function regionsAt(position: Position) {
    return [...new Set(zipsAt(position).flatMap(({ region }) => region ?? []))];
  }

  return { findZip, findTown, zipsAt, regionsAt };
}

function groupZips(zips: ZipArea[], keyOf: (area: ZipArea) => string) {
  const groups = new Map<string, ZipArea[]>();

  for (const area of zips) {
    const key = keyOf(area);
    const group = groups.get(key) ?? [];

    group.push(area);
    groups.set(key, group);
  }
  return groups;
}

function sortingOfficeOf(zip: string): string {
  return zip.slice(0, 3);
}

/** The square of one degree that holds a position. */
function squareOf({ lat, lng }: Position): string {
  return `${Math.floor(lat)} ${Math.floor(lng)}`;
}

function squaresAround({ lat, lng }: Position): string[] {
  const steps = [-1, 0, 1];

  return steps.flatMap((north) =>
    steps.map((east) => squareOf({ lat: lat + north, lng: lng + east })),
  );
}
