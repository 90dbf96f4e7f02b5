import { expect, test } from 'vitest';
import { fromPickerDate, toPickerDates } from './picker-dates';

test.each(['2027-01-01', '2027-03-14', '2028-02-29', '2027-12-31'])(
  '%s comes back from the picker as it went in',
  (value) => {
    expect(fromPickerDate(toPickerDates({ value }).value)).toBe(value);
  },
);
