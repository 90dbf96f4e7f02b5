import { openAsBlob } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';
import { referencePath, referenceTable } from './reference-table';

const rows = referenceTable('samples/directory/times.csv');
const times = await openAsBlob(referencePath('samples/directory/times.csv'));

const { guest, given, stop } = await startTestServer();
const { api } = await given.publisher();
afterAll(stop);

await api.importDirectory(await openAsBlob(referencePath('samples/directory/churches.csv')));
const report = await api.importTimes(times);

test('under one in five hundred rows with a day and a time is skipped', () => {
  const isWeekly = (cells) => cells.Day !== '' && cells['Time Start'] !== '';
  const skipped = report.skipped.filter(({ row }) => isWeekly(rows[row - 2]));

  expect(skipped.length).toBeLessThan(rows.filter(isWeekly).length / 500);
});

test('the counts cover every row', () => {
  const { added, repeated = 0, noteRows = 0, skipped } = report;

  expect(added + repeated + noteRows + skipped.length).toBeGreaterThanOrEqual(rows.length);
});

test('the same file again changes nothing', async () => {
  const again = await api.importTimes(times, { dryRun: true });

  expect(again).toMatchObject({ added: 0, updated: 0, removed: 0, unchanged: report.added });
}, 120_000);

test('near me in Chicago fills a page with Masses', async () => {
  const { occurrences } = await guest.findNearby({ lat: 41.88, lng: -87.63, category: 'mass' });

  expect(occurrences).toHaveLength(50);
});
