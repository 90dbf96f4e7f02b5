import { readFileSync } from 'node:fs';
import { addDays } from '@parish/liturgy/dates';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';
import { referencePath } from './reference-table';

const sample = (name) => readFileSync(referencePath(`samples/ics/${name}`));
const { files } = JSON.parse(sample('expected.json'));

const { given, guest, stop } = await startTestServer();
afterAll(stop);

async function imported(name) {
  const parish = await given.parish({ timezone: files[name].zone });
  const { api } = await given.staff(parish);
  const report = await api.importCalendar(parish.id, new Blob([sample(name)]));

  /** A year at a time, since the API gives no more than 400 days at once. */
  async function occurrences(first, last) {
    const found = [];

    for (let from = first; from <= last; from = addDays(from, 365)) {
      const [to] = [addDays(from, 364), last].sort();
      found.push(
        ...(await guest.listOccurrences({ parishIds: [parish.id], from, to })).occurrences,
      );
    }
    return found;
  }

  async function starts(from, to) {
    const held = (await occurrences(from, to)).filter(({ cancelled }) => !cancelled);

    return held.map(({ start }) => new Date(start).toISOString());
  }

  return { report, occurrences, starts };
}

describe.each(Object.entries(files))('%s', (name, { statedBySource }) => {
  test('no event is skipped', async () => {
    expect((await imported(name)).report.skipped).toEqual([]);
  });

  test.each(statedBySource)('$count take place from $from to $to', async (check) => {
    const { from, to, count, starts = Array(count).fill(expect.any(String)) } = check;

    expect(await (await imported(name)).starts(from, to)).toEqual(starts);
  });
});

test('a changed date that comes before its series belongs to it', async () => {
  const { occurrences } = await imported('google-calendar-kiev-tz.ics');

  const found = await occurrences('2016-08-01', '2016-08-31');

  expect(found.map(({ title }) => title)).toEqual(['repeated', 'bla bla', 'repeated', 'repeated']);
  expect(new Set(found.map(({ eventId }) => eventId)).size).toBe(1);
});

test("of Apple's four statuses, only the cancelled one is cancelled", async () => {
  const { occurrences } = await imported('tentative-apple-calendar.ics');

  expect(await occurrences('2022-07-01', '2022-07-31')).toMatchObject([
    { title: 'Tentative', cancelled: false },
    { title: 'Confirmed', cancelled: false },
    { title: 'Cancelled', cancelled: true },
    { title: 'No Status', cancelled: false },
  ]);
});
