import { setImmediate } from 'node:timers/promises';

/** A long list a little at a time, so that the server answers other requests in between. */
export async function* inBatches<Item>(items: Item[], size = 1_000): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
    await setImmediate();
  }
}

/** The same, for work that takes one item at a time. */
export async function* withPauses<Item>(items: Item[]): AsyncGenerator<Item> {
  for await (const batch of inBatches(items, 100)) yield* batch;
}
