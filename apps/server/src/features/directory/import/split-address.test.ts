import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitAddress } from './split-address';

const areas = [
  { zip: '76701', city: 'Waco', region: 'TX' },
  { zip: '10001', city: 'New York', region: 'NY' },
  { zip: '11050', city: 'Port Washington', region: 'NY' },
  { zip: '20001', city: 'Washington', region: 'DC' },
  { zip: '25301', city: 'Charleston', region: 'WV' },
  { zip: '55101', city: 'Saint Paul', region: 'MN' },
];

const split = (cells) => splitAddress(cells, (zip) => areas.find((area) => area.zip === zip));

test.each([
  ['1 Elm St, Waco, TX 76701-1234, USA', '1 Elm St', 'Waco', 'TX', '76701'],
  ['1 Elm St, Suite 4, Bellmead, Texas', '1 Elm St, Suite 4', 'Bellmead', 'Texas', undefined],
  ['1 Elm St St. Paul MN 55101', '1 Elm St', 'St. Paul', 'MN', '55101'],
  ['1 Elm St, West St. Paul, MN 55101', '1 Elm St', 'West St. Paul', 'MN', '55101'],
  ['1 Elm St Charleston West Virginia 25301', '1 Elm St', 'Charleston', 'West Virginia', '25301'],
  ['1 Elm St, Port Washington 11050', '1 Elm St', 'Port Washington', undefined, '11050'],
  ['1 Elm St NE, Washington, D.C. 20001', '1 Elm St NE', 'Washington', 'D.C.', '20001'],
  ['1 Elm St, New York, New York, 10001', '1 Elm St', 'New York', 'New York', '10001'],
  ['1 Elm St, 76701', '1 Elm St', undefined, undefined, '76701'],
  ['12 Oak Ct, 76701', '12 Oak Ct', undefined, undefined, '76701'],
  ['Waco Texas 76701', '', 'Waco', 'Texas', '76701'],
  ['Waco, TX', '', 'Waco', 'TX', undefined],
])('%s is split', (text, street, city, state, zip) => {
  expect(split({ street: text })).toEqual({ street, city, state, zip });
});

test.each(['12 Oak Ct', '1 Elm St, NE', 'PO Box 76701', '100 W Waco', 'Parish Hall, Oak Ct'])(
  '%s is only a street',
  (street) => {
    expect(split({ street, city: 'Waco' })).toEqual({ street, city: 'Waco' });
  },
);

test("a state and ZIP are taken from the city's cell", () => {
  expect(split({ city: 'Waco, TX 76701' })).toEqual({ city: 'Waco', state: 'TX', zip: '76701' });
});

test('a cell that is filled is not overwritten', () => {
  const { zip } = split({ street: '1 Elm St, Waco, TX 76701', zip: '76706' });

  expect(zip).toBe('76706');
});

test('an address comes apart into what it was joined from', () => {
  const streets = fc.constantFrom('1 Elm St', '12 Oak Ct', '10001 Texas', '9 Main St NE, Suite 4');
  const gaps = fc.constantFrom(' ', ', ', ',');

  fc.assert(
    fc.property(
      streets,
      fc.constantFrom(...areas),
      fc.tuple(gaps, gaps, gaps),
      (street, { city, region, zip }, [a, b, c]) => {
        const text = `${street}${a}${city}${b}${region}${c}${zip}`;

        expect(split({ street: text })).toEqual({ street, city, state: region, zip });
      },
    ),
    { seed: 1 },
  );
});
