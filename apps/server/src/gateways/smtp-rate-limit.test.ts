import { expect, test } from 'vitest';
import { millisecondsBetweenMessages } from './smtp-rate-limit';

test('messages leave a fifth of the rate limit to codes', () => {
  expect(millisecondsBetweenMessages('smtp://localhost?rateLimit=10')).toBe(1000 / 8);
});

test('the limit can be for another period than a second', () => {
  expect(millisecondsBetweenMessages('smtp://localhost?rateLimit=10&rateDelta=60000')).toBe(7500);
});

test('without a limit, messages do not wait', () => {
  expect(millisecondsBetweenMessages('smtp://localhost')).toBe(0);
});
