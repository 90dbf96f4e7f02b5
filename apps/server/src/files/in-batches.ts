import { giveWay } from '../give-way';

/** Splits a long list into batches, and gives way between them. */
export async function* inBatches<Item>(items: Item[], size = 1_000): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
    await giveWay();
  }
}
