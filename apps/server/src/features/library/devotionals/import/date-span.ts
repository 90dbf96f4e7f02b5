/** The first and last of some dates. Undefined if there are none. */
export function spanOf(dates: string[]) {
  const sorted = dates.toSorted();
  const [from, to] = [sorted.at(0), sorted.at(-1)];

  return from && to ? { from, to } : undefined;
}
