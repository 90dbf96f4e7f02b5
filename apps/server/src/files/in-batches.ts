import { setImmediate } from 'node:timers/promises';

const batchSize = 1_000;

/** A long list a little at a time, so that the server answers other requests in between. */
export async function* inBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += batchSize) {
    yield items.slice(start, start + batchSize);
    await setImmediate();
  }
}
