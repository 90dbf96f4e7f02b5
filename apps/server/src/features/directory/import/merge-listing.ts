import assert from 'node:assert';
import { calendarRegionOfState } from '@parish/liturgy/calendar';
import { isNear } from '../../parishes/places/find-conflict';
import type { Gazetteer, ZipArea } from '../../parishes/places/gazetteer';
import { isSamePosition, type Position } from '../../parishes/places/position';
import { timeZoneAfterMove, timeZoneAt } from '../../parishes/places/time-zone';
import type { Listing } from './listing';
import type { ParishFacts } from './stored-parishes';

type StoredParish = ParishFacts & { editedFields: string[] };

/** Each field prefers an edit in the office, then the cell, the stored value, a derived one. */
export function mergeListing(
  listing: Listing,
  before: StoredParish | undefined,
  gazetteer: Gazetteer,
): ParishFacts {
  function choose<Field extends keyof ParishFacts>(field: Field, listed?: ParishFacts[Field]) {
    const had: ParishFacts[Field] | undefined = before?.[field];

    return before?.editedFields.includes(field) ? had : (listed ?? had);
  }

  const region = choose('region', listing.region);
  assert(region, 'A new parish without a state is skipped before this');

  const usualCalendar = calendarRegionOfState(region);
  const newCalendar = region === before?.region ? undefined : usualCalendar;
  const calendarRegion = choose('calendarRegion', listing.calendarRegion ?? newCalendar);

  // A ZIP that is now found to be wrong does not stay because an earlier import stored it.
  const hadSameZip = listing.written.postalCode === before?.postalCode;
  const postalCode =
    choose('postalCode', listing.postalCode ?? (hadSameZip ? '' : undefined)) ?? '';
  const area = calendarRegion === 'general' ? undefined : gazetteer.findZip(postalCode);
  const city = choose('city', listing.city) ?? area?.city ?? '';

  const given = givenPosition(listing, before, area);
  const position = given ?? area ?? gazetteer.findTown({ city, region }) ?? before;
  assert(position, 'A new parish that cannot be placed is skipped before this');

  const zoneThere = before
    ? timeZoneAfterMove(before.timezone, before, position)
    : timeZoneAt(position);

  return {
    name: choose('name', listing.name) ?? listing.name,
    street: choose('street', listing.street) ?? '',
    city,
    region,
    postalCode,
    lat: position.lat,
    lng: position.lng,
    positionGiven: given !== undefined,
    timezone: choose('timezone', listing.timezone ?? zoneThere) ?? zoneThere,
    calendarRegion: calendarRegion ?? usualCalendar,
    phone: choose('phone', listing.phone) ?? null,
    email: choose('email', listing.email) ?? null,
    website: choose('website', listing.website) ?? null,
    givingUrl: choose('givingUrl', listing.givingUrl) ?? null,
  };
}

/** The church's own position, as against the centre of its ZIP or town, if we have one to trust. */
function givenPosition(
  listing: Listing,
  before: StoredParish | undefined,
  area: ZipArea | undefined,
): Position | undefined {
  const stored = before?.positionGiven ? before : undefined;
  if (stored?.editedFields.some((field) => field === 'lat' || field === 'lng')) return stored;

  // A position that came with another ZIP holds only if it is near the one that the parish has now.
  const suitsZip = (position: Position, itsZip = '') =>
    !area || itsZip.startsWith(area.zip) || isNear(position, area);

  const { position, written } = listing;
  if (position && suitsZip(position, listing.postalCode)) return position;

  const isFoundWrong = stored && written.position && isSamePosition(written.position, stored);
  return stored && !isFoundWrong && suitsZip(stored, stored.postalCode) ? stored : undefined;
}
