import { expect, test } from 'vitest';
import { readTitle } from './read-title';

test.each([
  ['Canceled: Evening Mass', 'Evening Mass'],
  ['Cancelado: Misa de 8:00', 'Misa de 8:00'],
  ['CANCELLED Fish Fry', 'Fish Fry'],
  ['**CANCELLED** Bingo', 'Bingo'],
  ['[Postponed] Youth Night: Pizza', 'Youth Night: Pizza'],
  ['❌ Cancelled due to snow - Holy Hour', 'Holy Hour'],
  ['8:00 Mass – CANCELLED', '8:00 Mass'],
  ['Mass-cancelled', 'Mass'],
  ['Mass (Spanish) (canceled)', 'Mass (Spanish)'],
  ['Mass - cancelled 1/17', 'Mass'],
  ['Mass is cancelled today, Fr. Tom is ill', 'Mass'],
  ['Picnic postponed until June', 'Picnic'],
  ['Picnic - postponed to May 3', 'Picnic'],
  ['Canceled event: Mass', 'Mass'],
  ['Mass will not be held', 'Mass'],
  ['Mass cancelled as Fr. Tom is not well', 'Mass'],
  ['9am Mass cancelled - come to the 11am Mass instead', '9am Mass'],
  ['Misa cancelada / Mass cancelled', 'Misa'],
  ['8:00 AM - No Mass', 'Mass'],
  ['8am NO Mass', 'Mass'],
  ['NO Mass', 'Mass'],
  ['No 8:15 Mass today!', '8:15 Mass'],
  ['No Mass, no Confessions', 'Mass'],
  ['Daily Mass - NO MASS TODAY', 'Daily Mass'],
  ['Confesiones suspendidas', 'Confesiones'],
  ['Se cancela la misa por nieve', 'misa'],
  ['¡Hoy no habrá Misa!', 'Misa'],
  ['Kermés (pospuesta)', 'Kermés'],
])('“%s” calls off “%s”', (written, title) => {
  expect(readTitle(written)).toEqual({ title, isCancelled: true });
});

test.each([
  'Liturgy of the Word (no Mass)',
  'No Mass - Communion Service',
  'Mass cancelled, prayer service instead',
  'Mass (Adoration cancelled)',
  'Labor Day Mass (no 7:00 Mass)',
  'Mass, no music',
  'No School',
  'No School - Mass at 9',
  'Mass is NOT cancelled',
  'La misa no se cancela',
  'Picnic (cancelled if it rains)',
  'Fish Fry (postponed from March 5)',
  'Cancelled stamps drive',
  'Sin and Grace',
])('“%s” takes place', (title) => {
  expect(readTitle(title)).toEqual({ title, isCancelled: false });
});

test.each(['Adoration (cancelled on holidays)', 'Daily Mass (no Mass Thursdays)'])(
  'the series “%s” goes on',
  (title) => {
    expect(readTitle(title, { repeats: true }).isCancelled).toBe(false);
  },
);

test.each([
  ['No Bible Study this week', 'Bible Study'],
  ['Snow day - no Mass', 'Daily Mass'],
  ['CANCELLED', 'Daily Mass'],
])('“%s” calls off a date of “%s”', (written, usualTitle) => {
  expect(readTitle(written, { usualTitle }).isCancelled).toBe(true);
});
