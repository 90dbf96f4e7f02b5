import { finished } from 'node:stream';
import { limits } from '@parish/contract';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../refusal';

// An upload stays in memory until its reply is sent, so one limit covers the whole process.
let freeBytes = limits.filesAtOnceMegabytes * 1024 * 1024;

/** Counts an upload against the limit until its reply is sent or its sender disconnects. */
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
