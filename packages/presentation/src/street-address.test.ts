import { expect, test } from 'vitest';
import { addressOf } from './street-address';

test('an address is written as on an envelope', () => {
  const church = { street: '1 Elm St', city: 'Waco', region: 'TX', postalCode: '76701' };

  expect(addressOf(church)).toBe('1 Elm St, Waco, TX 76701');
});

test('missing parts leave no stray comma', () => {
  expect(addressOf({ street: '', city: '', region: 'TX', postalCode: '' })).toBe('TX');
});
