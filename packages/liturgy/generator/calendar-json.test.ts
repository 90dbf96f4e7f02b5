import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { calendarJson, calendarJsonUrl } from './calendar-json';

test(
  'the committed calendar is what `npm run calendar:generate` makes',
  { timeout: 60_000 },
  async () => {
    const committed = await readFile(calendarJsonUrl, 'utf8');

    expect(committed).toBe(await calendarJson());
  },
);
