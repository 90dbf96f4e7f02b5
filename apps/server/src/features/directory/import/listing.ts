import type { SpreadsheetRow } from '../../../files/spreadsheet';
import { Refusal } from '../../../refusal';
import { directoryKeyOf } from '../../parishes/details/directory-key';
import type { Gazetteer } from '../../parishes/places/gazetteer';
import type { Position } from '../../parishes/places/position';
import {
  isPlaceholder,
  readCalendarRegion,
  readDegrees,
  readEmail,
  readForeignPhone,
  readId,
  readLatitude,
  readLine,
  readName,
  readPhone,
  readState,
  readWebAddress,
  readZip,
  readZone,
  tidy,
  type Reading,
} from './cells';
import type { DirectoryRow } from './directory-file';
import { settlePlace } from './settle-place';
import { splitAddress } from './split-address';

export const directoryColumns = {
  id: ['parish id', 'church id', 'external id'],
  name: ['parish name', 'church name', 'parish', 'church'],
  street: [
    'street address',
    'address',
    'address 1',
    'address line 1',
    'full address',
    'physical address',
    'church address',
    'parish address',
  ],
  city: ['town', 'city/town', 'city, state, zip', 'city, state'],
  state: ['state/province', 'state code', 'st', 'region'],
  zip: ['zip code', 'postal code', 'zip/postal code', 'postcode'],
  latitude: ['lat'],
  longitude: ['lng', 'lon', 'long'],
  timeZone: ['tz'],
  calendarRegion: [],
  phone: ['phone number', 'telephone', 'tel'],
  email: ['email address', 'parish email', 'office email'],
  website: ['url', 'web', 'web address', 'website url'],
  givingUrl: ['giving link'],
};

type Column = keyof typeof directoryColumns;

type Cells = Partial<Record<Column, string>>;

/** A cell that was left out, wholly or in part, or is questioned. */
interface CellFault {
  column: Column;
  reason: string;
}

export type Listing = ReturnType<typeof readListing>;

// Longer than any value that is kept. It bounds the work that one cell can cause.
const longestCell = 2_001;

/** What one row says of a parish. A cell that is blank or was left out is undefined. */
export function readListing({ row, cells: rawCells, times }: DirectoryRow, gazetteer: Gazetteer) {
  const filled = filledCells(rawCells);
  const cells = { ...filled, ...splitAddress(filled, gazetteer.findZip) };
  const { read, report, faults } = cellReader(cells);

  const name = read('name', readName);
  if (!name) throw new Refusal('bad_input', 'No name');

  const calendarRegion = read('calendarRegion', readCalendarRegion);
  const isAbroad = calendarRegion === 'general';

  const street = read('street', readLine);
  const written = {
    city: read('city', readLine),
    region: read('state', isAbroad ? readLine : readState),
    postalCode: read('zip', isAbroad ? readLine : readZip),
    position: positionOf(
      read('latitude', isAbroad ? readLatitude : readDegrees),
      read('longitude', readDegrees),
    ),
  };
  if (!cells.latitude !== !cells.longitude) {
    report(
      cells.latitude ? 'latitude' : 'longitude',
      'A position needs a latitude and a longitude',
    );
  }

  // An earlier import may have known the parish by its street cell as it stands.
  const streets = new Set([street, readLine(filled.street ?? '').value]);
  const keys = [...streets].map((spelling) =>
    directoryKeyOf({ ...written, name, street: spelling }),
  );

  return {
    row,
    cells: rawCells,
    times,
    directoryId: read('id', readId),
    keys,
    name,
    street,
    ...(isAbroad ? written : settlePlace(gazetteer, { ...written, street }, report)),
    /** The place as the row has it, before a wrong part was left out. */
    written,
    timezone: read('timeZone', readZone),
    calendarRegion,
    phone: read('phone', isAbroad ? readForeignPhone : readPhone),
    email: read('email', readEmail),
    website: read('website', readWebAddress),
    givingUrl: read('givingUrl', readWebAddress),
    faults,
  };
}

function filledCells(rawCells: SpreadsheetRow['cells']): Cells {
  const cells: SpreadsheetRow['cells'] = {};

  for (const [column, raw = ''] of Object.entries(rawCells)) {
    const lineBreak = column === 'street' ? ', ' : ' ';
    const text = tidy(raw.slice(0, longestCell).replace(/,? *\n+/g, lineBreak));

    if (!isPlaceholder(text)) cells[column] = text;
  }
  return cells;
}

/** Reads a row's cells one by one, and gathers what is wrong with them. */
function cellReader(cells: Cells) {
  const faults: CellFault[] = [];

  function report(column: Column, reason: string) {
    faults.push({ column, reason });
  }

  function read<Value>(column: Column, readCell: (text: string) => Reading<Value>) {
    const text = cells[column];
    if (!text) return undefined;

    const { value, fault } = readCell(text);
    if (fault) report(column, fault);

    return value;
  }

  return { read, report, faults };
}

function positionOf(lat: number | undefined, lng: number | undefined): Position | undefined {
  if (lat === undefined || lng === undefined) return undefined;

  // Geocoders write zeros for an address that they could not find.
  return lat === 0 && lng === 0 ? undefined : { lat, lng };
}
