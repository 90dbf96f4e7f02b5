import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { forHalfAMinute } from '../cache-life';
import type { Clock } from '../clock';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Serves the route from memory. Its reply must depend on nothing in the request but the URL. */
    cached?: boolean;
  }
}

// With the half minute in memory, this stays under the minute within which an edit must show.
const secondsInCdn = 25;

const maxBytes = 32 * 1024 * 1024;

interface SavedReply {
  headers: Record<string, string>;
  body: Buffer;
}

export function cacheReplies(api: FastifyInstance, clock: Clock): void {
  const replies = new LRUCache<string, SavedReply>({
    max: 5_000,
    maxSize: maxBytes,
    sizeCalculation: ({ body }, url) => body.length + url.length,
    ...forHalfAMinute(clock),
  });

  api.addHook('onRoute', ({ url, config }) => {
    if (!config?.cached) return;
    if (config.access !== 'anyone') throw new Error(`${url} is private, so it cannot be cached`);

    config.rateLimit = false;
  });

  api.addHook('preParsing', (request, reply, _body, next) => {
    const saved = request.routeOptions.config.cached && replies.get(request.url);

    if (saved) void reply.headers(saved.headers).send(saved.body);
    else next();
  });

  api.addHook('onSend', (request, reply, payload, next) => {
    // A reply that was just serialised is a string. One that came from memory is a Buffer.
    const isNew = reply.statusCode === 200 && typeof payload === 'string';

    if (isNew && request.routeOptions.config.cached) {
      const saved = toSavedReply(payload);
      replies.set(request.url, saved);
      void reply.headers(saved.headers);
    }
    next();
  });
}

function toSavedReply(json: string): SavedReply {
  return {
    body: Buffer.from(json),
    headers: {
      'content-type': 'application/json; charset=utf-8',
      'cache-control': `public, max-age=${secondsInCdn}, stale-if-error=86400`,
      etag: `"${createHash('sha256').update(json).digest('base64url')}"`,
    },
  };
}
