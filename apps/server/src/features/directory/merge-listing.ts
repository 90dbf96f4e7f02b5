import { calendarRegionOfState } from '@parish/liturgy/calendar';
import timeZoneAt from '@photostructure/tz-lookup';
import { Refusal } from '../../refusal';
import type { Position } from '../parishes/position';
import type { Listing, ParishFacts } from './listing';
import { usTimeZoneAt } from './us-time-zone';

type StoredParish = ParishFacts & { staffEdited: string[] };

/** Each fact is the first there is of: the staff's edit, the cell, what we had, what follows. */
export function mergeListing(
  listing: Listing,
  before: StoredParish | undefined,
  zipCentre: Position | undefined,
): ParishFacts {
  function choose<Field extends keyof ParishFacts>(field: Field, listed?: ParishFacts[Field]) {
    const had: ParishFacts[Field] | undefined = before?.[field];

    return before?.staffEdited.includes(field) ? had : (listed ?? had);
  }

  const region = choose('region', listing.region);
  if (!region) throw new Refusal('bad_input', 'No state');

  const usualCalendar = calendarRegionOfState(region);
  const newCalendar = region === before?.region ? undefined : usualCalendar;
  const calendarRegion = choose('calendarRegion', listing.calendarRegion ?? newCalendar);

  const postalCode = choose('postalCode', listing.postalCode) ?? '';
  const position = listing.position ?? (postalCode === before?.postalCode ? undefined : zipCentre);
  const lat = choose('lat', position?.lat);
  const lng = choose('lng', position?.lng);
  if (lat === undefined || lng === undefined) {
    throw new Refusal('bad_input', 'No latitude and longitude, and no known ZIP code');
  }

  const zoneAt = calendarRegion === 'general' ? timeZoneAt : usTimeZoneAt;
  const zoneThere = zoneAt(lat, lng);
  if (calendarRegion !== 'general' && !/^(America|Pacific)\//.test(zoneThere)) {
    throw new Refusal('bad_input', `The position ${lat}, ${lng} is outside the United States`);
  }

  // The look-up is rough near a border, so a zone that was put right stays until the parish crosses one.
  const staysInZone = before && zoneAt(before.lat, before.lng) === zoneThere;
  const timezone = choose('timezone', listing.timezone ?? (staysInZone ? undefined : zoneThere));

  return {
    name: choose('name', listing.name) ?? listing.name,
    street: choose('street', listing.street) ?? '',
    city: choose('city', listing.city) ?? '',
    region,
    postalCode,
    lat,
    lng,
    timezone: timezone ?? zoneThere,
    calendarRegion: calendarRegion ?? usualCalendar,
    phone: choose('phone', listing.phone) ?? null,
    website: choose('website', listing.website) ?? null,
    givingUrl: choose('givingUrl', listing.givingUrl) ?? null,
  };
}
