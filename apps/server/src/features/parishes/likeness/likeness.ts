import type { ChurchDetails } from '@parish/contract';
import { plainWords } from '../../../text/search-words';
import { kmBetween } from '../places/gazetteer';
import { compareNames } from './names';

export const siteColumns = [
  'name',
  'street',
  'postalCode',
  'lat',
  'lng',
  'positionGiven',
  'phone',
] as const;

export interface Site extends Omit<ChurchDetails, 'city' | 'region'> {
  /** False where the position is only the centre of its ZIP or town. */
  positionGiven?: boolean;
  phone?: string | null;
}

export const nextDoorKm = 0.15;

/** Two directories may put one country address this far apart. */
export const sameAreaKm = 5;

const commonStreetWords = [
  ...['n', 'north', 's', 'south', 'e', 'east', 'w', 'west', 'ne', 'nw', 'se', 'sw'],
  ...['st', 'street', 'ave', 'avenue', 'rd', 'road', 'dr', 'drive', 'ln', 'lane', 'pl', 'way'],
  ...['blvd', 'boulevard', 'hwy', 'highway', 'pkwy', 'rt', 'route', 'calle'],
];

export type Likeness = ReturnType<typeof compareSites>;

export function compareSites(a: Site, b: Site) {
  const km = kmBetween(a, b);
  const isPlaced = a.positionGiven !== false && b.positionGiven !== false;
  const nextDoor = isPlaced && km <= nextDoorKm;
  const sameZip = a.postalCode !== '' && a.postalCode.slice(0, 5) === b.postalCode.slice(0, 5);

  // A church on a corner or a highway goes by more than one street's name.
  const sameStreet = nextDoor || shareStreetName(a.street, b.street);

  return {
    km,
    isPlaced,
    nextDoor,
    name: compareNames(a.name, b.name),
    sameZip,
    sameAddress: sameStreet && areEqual(houseNumberOf(a), houseNumberOf(b)),
    samePhone: areEqual(phoneDigitsOf(a), phoneDigitsOf(b)),
  };
}

/** Distance alone does not make a duplicate: different churches can be next door. */
export function isLikelyDuplicate(likeness: Likeness): boolean {
  const { km, nextDoor, name, sameZip, sameAddress, samePhone } = likeness;

  if (km > sameAreaKm && !sameZip) return false;
  if (sameAddress) return true;
  if (name === 'same') return sameZip || samePhone || nextDoor;

  return nextDoor && (name === 'alike' || samePhone);
}

/** Stricter than `isLikelyDuplicate`, since nobody reviews the result. */
export function isOnePlace(likeness: Likeness): boolean {
  const { km, nextDoor, name, sameAddress } = likeness;
  if (!isLikelyDuplicate(likeness)) return false;

  return sameAddress ? km <= nextDoorKm || name !== 'different' : nextDoor;
}

/** Rules out most pairs of one area for `isOnePlace`, without the cost of comparing names. */
export function mayBeOnePlace(a: Site, b: Site): boolean {
  const km = kmBetween(a, b);

  return km <= nextDoorKm || (km <= sameAreaKm && areEqual(houseNumberOf(a), houseNumberOf(b)));
}

/** Sorts by how much is shared, and then by distance. */
export function likeliestFirst(a: Likeness, b: Likeness): number {
  return scoreOf(b) - scoreOf(a) || a.km - b.km;
}

function scoreOf({ nextDoor, name, sameAddress, samePhone }: Likeness): number {
  const ofName = { same: 4, alike: 2, different: 0 }[name];

  return ofName + (sameAddress ? 3 : 0) + (nextDoor ? 2 : 0) + (samePhone ? 2 : 0);
}

function shareStreetName(a: string, b: string): boolean {
  const afterNumber = (street: string) => plainWords(street.replace(/^\S+/, ''));
  const ofB = afterNumber(b);

  return afterNumber(a).some((word) => ofB.includes(word) && !commonStreetWords.includes(word));
}

function houseNumberOf({ street }: Site): string | undefined {
  return /^\d[\w-]*/.exec(street)?.[0];
}

/** The first number in the cell, without its country code or extension. */
function phoneDigitsOf({ phone }: Site): string | undefined {
  return /^1?(\d{10})/.exec(phone?.replace(/\D/g, '') ?? '')?.[1];
}

function areEqual(a: string | undefined, b: string | undefined): boolean {
  return a !== undefined && a === b;
}
