import { finished } from 'node:stream';
import { limits } from '@parish/contract';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../refusal';

// A file stays in memory until it is answered, so the room is the whole process's.
let freeBytes = limits.filesAtOnceMegabytes * 1024 * 1024;

/** Keeps room for a file until its reply is sent or its sender hangs up. */
export function reserveRoom(bytes: number, reply: FastifyReply): void {
  if (bytes > freeBytes) {
    void reply.header('retry-after', 10);
    throw new Refusal('too_often', 'The server is busy with other files. Try again in a moment.');
  }

  freeBytes -= bytes;
  finished(reply.raw, () => {
    freeBytes += bytes;
  });
}
