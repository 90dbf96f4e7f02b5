import { hash } from 'node:crypto';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../clock';

interface CachedReply {
  /** All that the reply depends on within its route. With a version here, a change shows at once. */
  key: unknown[];
  /** Text and bytes are sent as they are. Anything else is sent as JSON, by the route's schema. */
  load: () => Promise<object | string> | object;
  headers?: Record<string, string>;
}

declare module 'fastify' {
  interface FastifyReply {
    /** For a reply that is the same for everyone. Requests that come together share one `load`. */
    sendCached: (cached: CachedReply) => Promise<void>;
  }
}

/** With the half minute in memory, this stays under the minute within which an edit must show. */
export const cdnHeaders = { 'cache-control': 'public, max-age=25, stale-if-error=86400' };

/** For what a whole congregation asks for at once, from one address: no rate limit, and no log line. */
export const busyRoute = { config: { access: 'anyone', rateLimit: false, logged: false } } as const;

export function hashForEtag(body: string | Uint8Array): string {
  return hash('sha1', body, 'base64');
}

export function cacheReplies(api: FastifyInstance, clock: Clock): void {
  const replies = new LRUCache<
    string,
    { body: Uint8Array; etag: string },
    () => Promise<Uint8Array>
  >({
    max: 20_000,
    maxSize: 64 * 1024 * 1024,
    maxEntrySize: 4 * 1024 * 1024,
    sizeCalculation: ({ body }, key) => body.length + key.length,
    ttl: 30_000,
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
    // A reply that is evicted while it loads still goes to those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: write }) => {
      const body = await write();

      return { body, etag: `"${hashForEtag(body)}"` };
    },
  });

  api.decorateReply('sendCached', async function ({ key, load, headers }: CachedReply) {
    const { body, etag } = await replies.forceFetch(JSON.stringify([this.routeOptions.url, key]), {
      context: async () => bytesOf(this, await load()),
    });

    await this.headers({
      'content-type': 'application/json; charset=utf-8',
      etag,
      ...headers,
    }).send(body);
  });
}

function bytesOf(reply: FastifyReply, content: object | string): Uint8Array {
  if (content instanceof Uint8Array) return content;

  const text = typeof content === 'string' ? content : reply.serialize(content);
  return typeof text === 'string' ? Buffer.from(text) : new Uint8Array(text);
}
