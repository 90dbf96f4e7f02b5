import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { forHalfAMinute } from '../../cache-life';
import type { Context } from '../../context';
import { writeFeed } from './write-feed';

interface Feed {
  body: Buffer;
  etag: string;
}

/** By parish and not by URL, so that no query string has a year written out afresh. */
export function createFeedCache(context: Context) {
  const feeds = new LRUCache<string, Feed>({
    maxSize: 64 * 1024 * 1024,
    sizeCalculation: ({ body }) => body.length,
    ...forHalfAMinute(context.clock),
    // A feed that is evicted while it is being written still goes to those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (parishId) => {
      const body = Buffer.from(await writeFeed(context, parishId));

      return { body, etag: `"${createHash('sha256').update(body).digest('base64url')}"` };
    },
  });

  return { get: (parishId: string) => feeds.forceFetch(parishId) };
}
