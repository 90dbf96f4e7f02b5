// Each edit returns a new list. An editor's items may be blocks, or blocks with keys of its own.

export function addBlock<Item>(blocks: Item[], block: Item, index = blocks.length): Item[] {
  return [...blocks.slice(0, index), block, ...blocks.slice(index)];
}

export function replaceBlock<Item>(blocks: Item[], index: number, block: Item): Item[] {
  return blocks.map((other, place) => (place === index ? block : other));
}

export function removeBlock<Item>(blocks: Item[], index: number): Item[] {
  return blocks.filter((_block, place) => place !== index);
}

/** A move past either end stops there. */
export function moveBlock<Item>(blocks: Item[], from: number, to: number): Item[] {
  const block = blocks[from];
  if (block === undefined) return blocks;

  return addBlock(removeBlock(blocks, from), block, Math.max(to, 0));
}
