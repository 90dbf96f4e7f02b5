import { limits, ParishDetails } from '@parish/contract';
import { calendarRegions } from '@parish/liturgy/vocabulary';
import { Refusal } from '../../refusal';
import type { ParishColumns } from '../parishes/columns';
import { readTimeZone } from '../parishes/read-time-zone';
import { stateCodeOf } from '../parishes/states';
import type { Position } from '../parishes/position';

export const directoryColumns = {
  id: ['parish id', 'church id', 'external id'],
  name: ['parish name', 'church name', 'parish', 'church'],
  street: ['street address', 'address', 'address 1', 'address line 1'],
  city: ['town'],
  state: ['state/province', 'state code', 'st', 'region'],
  zip: ['zip code', 'postal code', 'zip/postal code', 'postcode'],
  latitude: ['lat'],
  longitude: ['lng', 'lon', 'long'],
  timeZone: ['tz'],
  calendarRegion: [],
  phone: ['phone number', 'telephone'],
  website: ['url', 'web'],
  givingUrl: ['giving link'],
};

type Cells = Partial<Record<keyof typeof directoryColumns, string>>;

export type ParishFacts = Omit<ParishColumns, 'id'>;

export type Listing = ReturnType<typeof readListing>;

/** What one row says of a parish. A blank cell is undefined. A refusal says why to skip the row. */
export function readListing(cells: Cells) {
  const { id, name, street, city, state, zip, timeZone } = cells;
  if (!name) throw new Refusal('bad_input', 'No name');

  if ([id, name, street, city, state].some((cell = '') => cell.length > limits.titleLength)) {
    throw new Refusal('bad_input', `A cell is over ${limits.titleLength} characters long`);
  }

  const calendarRegion = readCalendarRegion(cells.calendarRegion);
  const isAbroad = calendarRegion === 'general';

  return {
    directoryId: id?.replace(/^(\d+)\.0+$/, '$1'),
    name: oneLine(name),
    street: street && oneLine(street),
    city: city && oneLine(city),
    region: state && !isAbroad ? readState(state) : state,
    postalCode: zip && !isAbroad ? readZip(zip) : zip,
    position: readPosition(cells),
    // "Central" or "CST" says less than the position does.
    timezone: timeZone?.includes('/') ? readTimeZone(timeZone) : undefined,
    calendarRegion,
    phone: readExtra('phone', cells),
    website: readExtra('website', cells),
    givingUrl: readExtra('givingUrl', cells),
  };
}

function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function isPlaceholder(text: string): boolean {
  return /^(#?n\/?a|nan|none|null|unknown|-+)$/i.test(text);
}

function unreadable(text: string, expected: string): Refusal {
  return new Refusal('bad_input', `"${text.slice(0, 100)}" is not ${expected}`);
}

function readCalendarRegion(text: string | undefined) {
  const region = calendarRegions.find((known) => known === text?.toLowerCase());
  if (text && !region) throw unreadable(text, `one of ${calendarRegions.join(', ')}`);

  return region;
}

function readState(text: string): string {
  const code = stateCodeOf(text);
  if (!code) throw unreadable(text, 'a state');

  return code;
}

/** A spreadsheet takes 01103 for a number and drops its zero. A ZIP+4 is cut to five digits. */
function readZip(text: string): string | undefined {
  if (isPlaceholder(text)) return undefined;

  const digits = /^'?(\d{3,5})(?:[- ]?\d{4}|\.0+)?$/.exec(text)?.[1];
  if (!digits) throw unreadable(text, 'a ZIP code');

  return digits.padStart(5, '0');
}

function readPosition({ latitude, longitude }: Cells): Position | undefined {
  if (!latitude || !longitude || isPlaceholder(latitude)) return undefined;

  const lat = readDegrees(latitude, 90, 'a latitude');
  const lng = readDegrees(longitude, 180, 'a longitude');

  // Geocoders write zeros for an address that they could not find.
  return lat === 0 && lng === 0 ? undefined : { lat, lng };
}

function readDegrees(text: string, max: number, expected: string): number {
  const degrees = Number(text.replace(',', '.').replace('−', '-'));
  if (Number.isNaN(degrees) || Math.abs(degrees) > max) throw unreadable(text, expected);

  return degrees;
}

function readExtra(field: 'phone' | 'website' | 'givingUrl', cells: Cells): string | undefined {
  const text = cells[field];
  if (!text || isPlaceholder(text)) return undefined;

  const value = ParishDetails.shape[field].safeParse(text).data;
  if (!value) throw unreadable(text, field === 'phone' ? 'a phone number' : 'a web address');

  return value;
}
