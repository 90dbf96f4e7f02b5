/** Cuts a list between each two neighbours that do not belong together. */
export function chunkWhile<Item>(
  items: Item[],
  belongTogether: (before: Item, after: Item) => boolean,
): Item[][] {
  const chunks: Item[][] = [];

  for (const [index, item] of items.entries()) {
    const before = items[index - 1];

    if (before !== undefined && belongTogether(before, item)) chunks.at(-1)?.push(item);
    else chunks.push([item]);
  }
  return chunks;
}

/** Each item with the one after it. */
export function pairsOf<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const next = items[index + 1];

    return next === undefined ? [] : [[item, next]];
  });
}

/** The lower of two middle values, and 0 for no values. */
export function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** From 0 to 1. */
export function shareOf<Item>(items: Item[], matches: (item: Item) => boolean): number {
  return items.filter(matches).length / Math.max(items.length, 1);
}
