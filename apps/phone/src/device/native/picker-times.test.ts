import { afterEach, expect, test, vi } from 'vitest';
import { fromPickerTime, toPickerTime } from './picker-times';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
  'a time comes back from the picker as it went in, on a phone in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const times = ['00:00', '02:30', '09:05', '23:59'];

    expect(times.map(toPickerTime).map(fromPickerTime)).toEqual(times);
  },
);
