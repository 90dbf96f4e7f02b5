import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { deflateSync, inflate } from 'node:zlib';
import { needsTooMuchMemory } from './reader-pool';

/**
 * How a reader returns a long list. Received as objects, it would block the server's event loop and
 * fill its heap. Packed, it is a few megabytes, and is unpacked a batch at a time.
 */
export interface PackedList<Item> {
  length: number;
  batches: Buffer[];
  /** Never set. It only carries the type. */
  item?: Item;
}

const batchLength = 1_000;
const maxBatchBytes = 40 * 1024 * 1024;
const inflateAsync = promisify(inflate);

/** Given a generator, it holds only one batch of items at a time. A large item may count as many. */
export function packList<Item>(
  items: Iterable<Item>,
  countsAs: (item: Item) => number = () => 1,
): PackedList<Item> {
  const list: PackedList<Item> = { length: 0, batches: [] };
  const batch: Item[] = [];
  let count = 0;

  for (const item of items) {
    list.length += 1;
    batch.push(item);
    count += countsAs(item);

    if (count >= batchLength) {
      list.batches.push(packBatch(batch.splice(0)));
      count = 0;
    }
  }
  if (batch.length > 0) list.batches.push(packBatch(batch));

  return list;
}

/** Each batch is inflated in the background, so other requests are served between batches. */
export async function* batchesOf<Item>(list: PackedList<Item>): AsyncGenerator<Item[]> {
  for (const batch of list.batches) yield deserialize(await inflateAsync(batch));
}

export async function unpackList<Item>(list: PackedList<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const batch of batchesOf(list)) items.push(...batch);

  return items;
}

function packBatch(batch: unknown[]): Buffer {
  const bytes = serialize(batch);

  // A workbook stores a repeated text once, so its rows can be far larger than the file.
  if (bytes.length > maxBatchBytes) throw needsTooMuchMemory();

  return deflateSync(bytes, { level: 1 });
}
