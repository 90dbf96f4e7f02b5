const pageSize = 20;

/** One row more than a page shows whether another page follows. */
export const rowsPerPage = pageSize + 1;

export function toPage<Row extends { number: number }>(found: Row[]) {
  const rows = found.slice(0, pageSize);
  const last = rows.at(-1);

  return { rows, nextCursor: last && found.length > pageSize ? String(last.number) : null };
}
