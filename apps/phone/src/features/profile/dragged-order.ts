export interface Drag {
  id: string;
  /** In points, and positive downward. */
  distance: number;
}

type Heights = Record<string, number>;

export function topOf(id: string, order: string[], heights: Heights): number {
  const above = order.slice(0, order.indexOf(id));

  return above.reduce((top, each) => top + (heights[each] ?? 0), 0);
}

/** The order once the row is dropped. It passes each row that it covers more than half of. */
export function orderAfter({ id, distance }: Drag, order: string[], heights: Heights): string[] {
  const top = topOf(id, order, heights) + distance;
  const others = order.filter((each) => each !== id);
  const above = others.filter(
    (each) => topOf(each, others, heights) + (heights[each] ?? 0) / 2 < top,
  );

  return [...above, id, ...others.slice(above.length)];
}
