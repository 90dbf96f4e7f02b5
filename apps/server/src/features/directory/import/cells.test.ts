import { limits } from '@parish/contract';
import { expect, test } from 'vitest';
import {
  readDegrees,
  readName,
  readPhone,
  readState,
  readWebAddress,
  readZip,
  readZone,
} from './cells';

test.each(['(254) 555-0100', '+1-254-555-0100', '12545550100', '254.555.0100 ext. 12'])(
  'the phone number %s is kept as it is written',
  (text) => {
    expect(readPhone(text)).toEqual({ value: text });
  },
);

test.each([
  '254-555-0100 or (254) 555-0199 (Rectory)',
  '254-555-0100, 254-555-0199',
  '254-555-0100/254-555-0199',
  'Office: 254-555-0100; Fax: 254-555-0199',
])('of %s the first number is kept, and the rest reported', (text) => {
  expect(readPhone(text)).toEqual({
    value: '254-555-0100',
    fault: `Only 254-555-0100 is kept of "${text}"`,
  });
});

test.each([
  ['example.org', 'https://example.org'],
  ['http//example.org', 'http://example.org'],
  ['https://http://example.org', 'http://example.org'],
  ['https:// http://example.org', 'http://example.org'],
  ['<www.example.org>.', 'https://www.example.org'],
  ['example.org/mass,times; example.com', 'https://example.org/mass,times'],
  ['javascript:alert(1)', undefined],
  ['under construction', undefined],
])('the web address %s is read as %s', (text, address) => {
  expect(readWebAddress(text).value).toBe(address);
});

test.each([
  ['TX 76701', '76701'],
  ['TX76701', '76701'],
  ['76701-1234?', '76701'],
  ['76,701', '76701'],
  ['11031234', '01103'],
  ['767011', undefined],
])('the ZIP %s is read as %s', (text, zip) => {
  expect(readZip(text).value).toBe(zip);
});

test.each(['Texas,', 'tx.', 'US-TX', 'TX 76701'])('the state %s is Texas', (text) => {
  expect(readState(text)).toEqual({ value: 'TX' });
});

test.each(['-97.1', '−97,1', '97.1° W', '-97.1W', '-9.71E+01'])(
  '%s is 97.1 degrees west',
  (text) => {
    expect(readDegrees(text)).toEqual({ value: -97.1 });
  },
);

test('a time zone that does not exist is reported', () => {
  expect(readZone('America/Waco')).toEqual({ fault: '"America/Waco" is not a time zone' });
});

test('a name that is too long is cut after a word', () => {
  expect(readName('Immaculate '.repeat(limits.titleLength)).value).toMatch(
    /^(Immaculate )+Immaculate…$/,
  );
});
