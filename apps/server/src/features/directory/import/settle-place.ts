import { findConflict } from '../../parishes/places/find-conflict';
import type { Gazetteer, Whereabouts } from '../../parishes/places/gazetteer';
import type { Position } from '../../parishes/places/position';
import { isInUnitedStates } from '../../parishes/places/time-zone';

const columnOfPart = {
  region: 'state',
  postalCode: 'zip',
  position: 'latitude',
} as const;

const nameOfPart = { region: 'state', postalCode: 'ZIP', position: 'position' };

type Report = (column: 'state' | 'zip' | 'latitude', reason: string) => void;

/**
 * A row's place in the United States, with its state filled in and any clearly wrong part dropped.
 */
export function settlePlace(
  gazetteer: Gazetteer,
  { street = '', ...written }: Whereabouts & { street: string | undefined },
  report: Report,
): Whereabouts {
  const place = {
    ...written,
    position: written.position && mendPosition(written.position, report),
  };

  if (place.postalCode && !gazetteer.findZip(place.postalCode)) {
    report('zip', `${place.postalCode} is not a known ZIP code`);
    place.postalCode = undefined;
  }

  // Software that gathers listings takes the first five digits of an address for its ZIP.
  if (
    place.postalCode &&
    place.postalCode === street.split(' ')[0] &&
    findConflict(gazetteer, place)
  ) {
    report('zip', `${place.postalCode} is the house number, not the ZIP code`);
    place.postalCode = undefined;
  }

  const conflict = findConflict(gazetteer, place);
  if (conflict) {
    const { complaint, doubted, isOutvoted } = conflict;
    const outcome = isOutvoted
      ? `The ${nameOfPart[doubted]} is left out.`
      : 'Check which is right.';

    report(columnOfPart[doubted], `${complaint}. ${outcome}`);
    if (isOutvoted) place[doubted] = undefined;
  }

  return { ...place, region: place.region ?? regionOf(gazetteer, place) };
}

/** Tries the two numbers the other way round, and with the signs that a position here has. */
function mendPosition(written: Position, report: Report): Position | undefined {
  const isHere = (position: Position) => Math.abs(position.lat) <= 90 && isInUnitedStates(position);
  if (isHere(written)) return written;

  const { lat, lng } = written;
  const mended = [
    { lat: Math.abs(lat), lng: -Math.abs(lng) },
    { lat: Math.abs(lng), lng: -Math.abs(lat) },
    { lat: lng, lng: lat },
  ].find(isHere);

  const outcome = mended
    ? `is read as ${mended.lat}, ${mended.lng}`
    : 'is outside the United States';
  report('latitude', `The position ${lat}, ${lng} ${outcome}`);

  return mended;
}

function regionOf(gazetteer: Gazetteer, { city, postalCode, position }: Whereabouts) {
  const ofZip = gazetteer.findZip(postalCode)?.region;
  if (ofZip) return ofZip;

  const regions = position ? gazetteer.regionsAt(position) : [];
  if (regions.length === 1) return regions[0];

  // Near a state line, the town decides which state it is.
  const withTown = regions.filter((region) => gazetteer.findTown({ city, region }));
  return withTown.length === 1 ? withTown[0] : undefined;
}
