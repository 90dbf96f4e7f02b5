interface Entry {
  key: string;
  bytes: number;
}

const megabyte = 1_000_000;

// A reply makes room only on its own shelf, so paging through the calendar costs no bulletin.
const browsed = { replies: 200, bytes: 3 * megabyte };
const reserved = [
  { roots: ['bulletin'], replies: 60, bytes: 3 * megabyte },
  { roots: ['devotional', 'devotionals'], replies: 70, bytes: megabyte },
  { roots: ['prayers'], replies: 4, bytes: 2 * megabyte },
  { roots: ['me'], replies: 200, bytes: 2 * megabyte },
];

function shelfOf({ key }: Entry) {
  return reserved.find(({ roots }) => roots.some((root) => key.startsWith(`${root}/`))) ?? browsed;
}

/** The oldest entries of each shelf, for which it has no room. */
export function overflowOf(newestFirst: Entry[]) {
  const overflow: Entry[] = [];

  for (const shelf of [...reserved, browsed]) {
    const entries = newestFirst.filter((entry) => shelfOf(entry) === shelf);
    let bytes = 0;

    for (const [position, entry] of entries.entries()) {
      bytes += entry.bytes;
      if (position >= shelf.replies || bytes > shelf.bytes) overflow.push(entry);
    }
  }

  return overflow;
}
