import { hash } from 'node:crypto';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../clock';
import { compress, type Encoding, encodingFor } from './compression';
import type { LaneName } from './lanes';

interface CachedReply {
  /** All that the reply depends on within its route. With a version here, a change shows at once. */
  key: unknown[];
  /** Text and bytes are sent as they are. Anything else is sent as JSON, by the route's schema. */
  load: () => Promise<object | string> | object;
  /** Where a costly `load` waits its turn. A reply that is kept, or is being loaded, does not wait. */
  lane?: LaneName;
  headers?: Record<string, string>;
}

interface KeptReply {
  body: Uint8Array;
  etag: string;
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
  const loading = new Set<string>();
  const replies = new LRUCache<string, KeptReply, () => Promise<KeptReply>>({
    max: 20_000,
    maxSize: 64 * 1024 * 1024,
    maxEntrySize: 4 * 1024 * 1024,
    sizeCalculation: ({ body }, key) => body.length + key.length,
    ttl: 30_000,
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
    // A reply that is evicted while it loads still goes to those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (id, _stale, { context: write }) => {
      loading.add(id);

      return write().finally(() => loading.delete(id));
    },
  });

  api.decorateReply('sendCached', async function ({ key, load, lane, headers = {} }: CachedReply) {
    const type = headers['content-type'] ?? 'application/json; charset=utf-8';
    const isText = !type.startsWith('image/');
    const encoding = isText ? encodingFor(this.request) : null;

    const id = JSON.stringify([this.routeOptions.url, key, encoding]);
    const fetchReply = () =>
      replies.forceFetch(id, { context: async () => pack(bytesOf(this, await load()), encoding) });

    const mustWait = lane !== undefined && !replies.has(id) && !loading.has(id);
    const { body, etag } = await (mustWait ? this.request.inLane(lane, fetchReply) : fetchReply());

    void this.headers(headers).type(type).header('etag', etag);
    if (isText) void this.header('vary', [headers.vary, 'accept-encoding'].filter(Boolean).join());
    if (encoding) void this.header('content-encoding', encoding);

    await this.send(body);
  });
}

function pack(bytes: Uint8Array, encoding: Encoding | null): KeptReply {
  return { body: encoding ? compress(bytes, encoding) : bytes, etag: `W/"${hashForEtag(bytes)}"` };
}

function bytesOf(reply: FastifyReply, content: object | string): Uint8Array {
  if (content instanceof Uint8Array) return content;

  const text = typeof content === 'string' ? content : reply.serialize(content);
  return typeof text === 'string' ? Buffer.from(text) : new Uint8Array(text);
}
