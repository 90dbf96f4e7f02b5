import { setImmediate } from 'node:timers/promises';

/** Splits a long list into batches, and yields to the event loop between them. */
export async function* inBatches<Item>(items: Item[], size = 1_000): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
    await setImmediate();
  }
}
