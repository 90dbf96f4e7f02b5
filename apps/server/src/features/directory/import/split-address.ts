import { townKeyOf } from '../../../text/search-words';
import { stateCodeOf } from '../../../text/states';
import type { Gazetteer } from '../../parishes/places/gazetteer';

type AddressCells = Partial<Record<'street' | 'city' | 'state' | 'zip', string>>;

type FindZip = Gazetteer['findZip'];

/** A text with its last words cut off. */
interface Cut {
  head: string;
  tail: string;
}

const mostWordsInName = 4;

/**
 * Moves a city, state and ZIP from the end of the street's cell, or a state and ZIP from the end
 * of the city's, to cells of their own. A cell that is already filled stays as it is.
 */
export function splitAddress(cells: AddressCells, findZip: FindZip): AddressCells {
  return splitStreet(splitCity(cells, findZip), findZip);
}

function splitCity(cells: AddressCells, findZip: FindZip): AddressCells {
  const { street, city = '', state, zip } = cells;
  const found = /[,\d]/.test(city) ? readTail(`, ${city}`, { state, zip }, findZip) : undefined;
  if (!found?.city || found.street) return cells;

  return { street, city: found.city, state: state ?? found.state, zip: zip ?? found.zip };
}

function splitStreet(cells: AddressCells, findZip: FindZip): AddressCells {
  const { street = '', city, state, zip } = cells;
  const found = readTail(street, cells, findZip);

  // In a row that has its city, "Parish Hall, Oak Ct" names no town in Connecticut.
  const namesOtherCity = city && found?.city && townKeyOf(found.city) !== townKeyOf(city);
  if (!found || namesOtherCity) return cells;

  return {
    street: found.street,
    city: city ?? found.city,
    state: state ?? found.state,
    zip: zip ?? found.zip,
  };
}

/** Undefined where the text is only a street: "12 Oak Ct" and "PO Box 76701" end in no state or ZIP. */
function readTail(text: string, known: AddressCells, findZip: FindZip): AddressCells | undefined {
  const domestic = text.replace(/,? (U\.?S\.?A?\.?|United States( of America)?)$/, '');
  const [, beforeZip = domestic, zip] =
    /^(.+?),? ?(?<!\d)(\d{5})(?:[- ]?\d{4})?\W*$/.exec(domestic) ?? [];
  if (!zip && !beforeZip.includes(',')) return undefined;

  const area = findZip(zip ?? known.zip);
  const town = known.city ?? area?.city;
  const region = stateCodeOf(known.state ?? '') ?? area?.region;
  const isTown = (words: string) => (town ? townKeyOf(words) === townKeyOf(town) : false);

  const stateCut = cutTail(beforeZip, (words) => stateCodeOf(words) !== undefined);
  const isExpectedState = stateCut !== undefined && stateCodeOf(stateCut.tail) === region;

  // The end of "Port Washington 11050" is no state.
  const townCut = isExpectedState ? undefined : cutTail(beforeZip, isTown);
  if (townCut) return { street: townCut.head, city: townCut.tail, zip };

  // Where nothing else can be told apart, the ZIP still says where the church is.
  const endsInZip = zip && !known.city && domestic.includes(',') && !/\bbox$/i.test(beforeZip);
  const zipAlone = endsInZip ? { street: beforeZip, zip } : undefined;
  if (!stateCut) return zipAlone;

  const { head, tail: state } = stateCut;
  const cityCut = cutAtLastComma(head) ?? cutTail(head, isTown);
  if (cityCut) return { street: cityCut.head, city: cityCut.tail, state, zip };

  const isCityAlone = !/\d/.test(head) && beforeZip.startsWith(`${head},`);
  if (isCityAlone) return { street: '', city: head, state, zip };

  return isExpectedState && zip ? { street: head, state, zip } : zipAlone;
}

/** Cuts off as many last words as pass the test, so that West Virginia is not Virginia. */
function cutTail(text: string, passes: (words: string) => boolean): Cut | undefined {
  const starts = [...text.matchAll(/[^\s,]+/g)].map(({ index }) => index).slice(-mostWordsInName);
  const start = starts.find((index) => !text.includes(',', index) && passes(text.slice(index)));

  return start === undefined ? undefined : cutAt(text, start);
}

/** No city's name has a digit, as "Suite 4" has. */
function cutAtLastComma(text: string): Cut | undefined {
  const comma = text.search(/,[^,\d]+$/);

  return comma < 0 ? undefined : cutAt(text, comma + 1);
}

function cutAt(text: string, index: number): Cut {
  return { head: text.slice(0, index).replace(/[\s,]+$/, ''), tail: text.slice(index).trim() };
}
