interface Entry {
  key: string;
  bytes: number;
}

const megabyte = 1_000_000;

// Each bucket has its own limits, so paging through the calendar never evicts a bulletin.
const browsed = { replies: 200, bytes: 3 * megabyte };
const reserved = [
  { roots: ['bulletin'], replies: 60, bytes: 3 * megabyte },
  { roots: ['devotional', 'devotionals'], replies: 70, bytes: megabyte },
  { roots: ['prayers'], replies: 4, bytes: 2 * megabyte },
  { roots: ['me'], replies: 200, bytes: 2 * megabyte },
  { roots: ['received'], replies: 80, bytes: 3 * megabyte },
];

function bucketOf({ key }: Entry) {
  return reserved.find(({ roots }) => roots.some((root) => key.startsWith(`${root}/`))) ?? browsed;
}

/** The oldest entries of each bucket that is over its limits. */
export function entriesToEvict(newestFirst: Entry[]) {
  const overflow: Entry[] = [];

  for (const bucket of [...reserved, browsed]) {
    const entries = newestFirst.filter((entry) => bucketOf(entry) === bucket);
    let bytes = 0;

    for (const [position, entry] of entries.entries()) {
      bytes += entry.bytes;
      if (position >= bucket.replies || bytes > bucket.bytes) overflow.push(entry);
    }
  }

  return overflow;
}
