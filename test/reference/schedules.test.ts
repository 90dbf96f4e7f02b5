import { readFileSync } from 'node:fs';
import { readSchedule } from '@parish/server/features/schedule/written-schedule/read-schedule';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { referencePath } from './reference-table';

/** Model-labelled: `times` must be read, `optional` may be, and anything else is wrong. */
const Samples = z.array(
  z.object({ text: z.string(), times: z.array(z.string()), optional: z.array(z.string()) }),
);

/** Each time as the labels write it, such as "confession 1FR 15:00-16:00 es". They leave English unmarked. */
function timesIn(text: string): string[] {
  const times = readSchedule(text).times.map(
    ({ category, week, weekday, start, end, language }) => {
      const hours = end ? `${start}-${end}` : start;
      return [category, `${week ?? ''}${weekday}`, hours, language === 'en' ? null : language]
        .filter(Boolean)
        .join(' ');
    },
  );

  return [...new Set(times)];
}

function readSamples() {
  const samples = Samples.parse(
    JSON.parse(readFileSync(referencePath('samples/schedules.json'), 'utf8')),
  );
  return samples.map((sample) => ({ ...sample, read: timesIn(sample.text) }));
}

test('at least 90% of the times in parishes’ schedules are read', () => {
  const samples = readSamples();
  const wanted = samples.flatMap(({ times }) => times);
  const found = samples.flatMap(({ times, read }) => times.filter((time) => read.includes(time)));

  console.info(`Schedules: ${found.length} of ${wanted.length} times are read.`);
  expect(found.length / wanted.length).toBeGreaterThanOrEqual(0.9);
});

test('at most 2% of what is read from parishes’ schedules is wrong', () => {
  const samples = readSamples();
  const all = samples.flatMap(({ read }) => read);
  const wrong = samples.flatMap(({ times, optional, read }) =>
    read.filter((time) => !times.includes(time) && !optional.includes(time)),
  );

  console.info(`Schedules: ${wrong.length} of ${all.length} times read are wrong.`, wrong);
  expect(wrong.length / all.length).toBeLessThanOrEqual(0.02);
});
