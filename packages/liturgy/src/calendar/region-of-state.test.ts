import { expect, test } from 'vitest';
import { calendarRegionOfState } from './region-of-state';

test.each(['CT', 'MA', 'ME', 'NE', 'NH', 'NY', 'PA', 'RI', 'VT'])(
  '%s keeps the Ascension on Thursday',
  (state) => {
    expect(calendarRegionOfState(state)).toBe('us-ascension-thursday');
  },
);

test.each(['IL', 'NJ', 'CA'])('%s has the usual US calendar', (state) => {
  expect(calendarRegionOfState(state)).toBe('us');
});

test('a state may be typed in lower case', () => {
  expect(calendarRegionOfState('ny')).toBe('us-ascension-thursday');
});
