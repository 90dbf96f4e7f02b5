import { expect, test } from 'vitest';
import { expo } from './expo';

test.each(['', 'http://api.example.org', 'api.example.org'])(
  'a release is refused when the address of the server is "%s"',
  async (apiUrl) => {
    await expect(expo(['export'], { apiUrl })).rejects.toThrow(
      'A release needs EXPO_PUBLIC_API_URL set to the HTTPS address',
    );
  },
);
