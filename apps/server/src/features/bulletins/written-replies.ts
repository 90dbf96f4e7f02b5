import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { forHalfAMinute } from '../../cache-life';
import type { Clock } from '../../clock';

interface WrittenReply {
  body: Buffer;
  etag: string;
}

/**
 * Keeps replies as bytes, under keys that hold a version. A change then shows at once on every copy
 * of the server. The time limit is for what has no version: the cover and the parish's name.
 */
export function createWrittenReplies(clock: Clock) {
  const replies = new LRUCache<string, WrittenReply>({
    max: 5_000,
    maxSize: 16 * 1024 * 1024,
    sizeCalculation: ({ body }) => body.length,
    ...forHalfAMinute(clock),
  });

  function write(key: string, content: object): WrittenReply {
    const body = Buffer.from(JSON.stringify(content));
    const written = { body, etag: `"${hash('sha256', body, 'base64url')}"` };

    replies.set(key, written);
    return written;
  }

  async function send(reply: FastifyReply, key: string, load: () => Promise<object>) {
    const { body, etag } = replies.get(key) ?? write(key, await load());

    await reply.headers({ 'content-type': 'application/json; charset=utf-8', etag }).send(body);
  }

  return { send };
}
