import { expect, test } from 'vitest';
import { splitAtStreetAddresses } from './street-addresses';

const placesIn = (text) =>
  splitAtStreetAddresses(text)
    .filter(({ isPlace }) => isPlace)
    .map((piece) => piece.text);

test.each([
  ['Meet at 524 East Lawrence Avenue at noon.', '524 East Lawrence Avenue'],
  ['The hall (12 N. 6th St.) is open', '12 N. 6th St'],
  ['Go to 40 Oak Dr., Springfield, IL 62701.', '40 Oak Dr., Springfield, IL 62701'],
  ['At 4431 Lindell Blvd, St. Louis, MO today', '4431 Lindell Blvd, St. Louis, MO'],
])('"%s" holds the address %s', (text, place) => {
  expect(placesIn(text)).toEqual([place]);
});

test.each([
  'January 10 Coat Drive',
  'January 13 Wednesday St. Hilary',
  '7:00 Emmaus Road study group',
  '$25 Main Street raffle tickets',
])('"%s" holds no address', (text) => {
  expect(placesIn(text)).toEqual([]);
});
