const rowsInBatch = 500;

/** Changed dates count towards a batch's size, since one event may have thousands. */
export function* batchesOf<Item>(items: Item[], rowsOf: (item: Item) => number) {
  let batch: Item[] = [];
  let rows = 0;

  for (const item of items) {
    batch.push(item);
    rows += rowsOf(item);

    if (rows >= rowsInBatch) {
      yield batch;
      batch = [];
      rows = 0;
    }
  }

  if (batch.length > 0) yield batch;
}

export function countRows(events: { changes: unknown[] }[]): number {
  return events.reduce((count, { changes }) => count + 1 + changes.length, 0);
}
