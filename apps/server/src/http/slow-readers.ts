import type { ServerResponse } from 'node:http';
import { finished, type Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { LaneName } from './lanes';

const stalledAfterMs = 15_000;

/** A smaller reply fits in the socket's buffer, so it is not kept in memory. */
const largeReplyBytes = 64 * 1024;
const mostUnreadBytes = 48 * 1024 * 1024;

/** A reply stays in memory until it is read. Past the limit, the oldest one's readers are cut off. */
export function limitUnreadReplies(api: FastifyInstance): void {
  // By body, since a cached one is in memory once, however many are reading it.
  const unread = new LRUCache<string | Uint8Array, Set<ServerResponse>>({
    maxSize: mostUnreadBytes,
    sizeCalculation: (_readers, body) => Math.min(body.length, mostUnreadBytes),
    dispose: (readers) => readers.forEach((reader) => reader.destroy()),
  });

  function track(body: string | Uint8Array, response: ServerResponse) {
    const readers = unread.get(body) ?? new Set();
    unread.set(body, readers.add(response));
    cutOffIfStalled(response);

    finished(response, () => {
      readers.delete(response);
      if (unread.peek(body)?.size === 0) unread.delete(body);
    });
  }

  api.addHook('onSend', (_request, reply, body, done) => {
    const isInMemory = typeof body === 'string' || body instanceof Uint8Array;

    if (isInMemory && body.length > largeReplyBytes) track(body, reply.raw);
    done();
  });
}

interface StreamedReply {
  lane: LaneName;
  type: string;
  /** A reader who needs longer is cut off. */
  secondsToRead: number;
  open: () => Promise<Readable>;
}

/** For a reply that is made as it is read, and so keeps its place in the lane until it ends. */
export async function sendStream(
  reply: FastifyReply,
  { lane, type, secondsToRead, open }: StreamedReply,
): Promise<void> {
  await reply.request.inLane(lane, async () => {
    const stream = await open();
    const deadline = setTimeout(() => stream.destroy(), secondsToRead * 1_000);

    cutOffIfStalled(reply.raw);
    void reply.type(type).send(stream);

    // Fastify ends each of the stream and the connection when the other breaks off.
    await new Promise((resolve) => finished(stream, resolve));
    clearTimeout(deadline);
  });

  await reply;
}

function cutOffIfStalled(response: ServerResponse): void {
  response.setTimeout(stalledAfterMs, () => response.destroy());
}
