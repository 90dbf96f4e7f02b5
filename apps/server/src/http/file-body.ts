import { finished } from 'node:stream';
import { limits } from '@parish/contract';
import { errorCodes, type FastifyReply, type FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import type { Api } from './api';

// An upload stays in memory until its reply is sent, so one limit covers the whole process.
let freeBytes = limits.filesAtOnceMegabytes * 1024 * 1024;

interface FileLimit {
  megabytes: number;
  /** What a refusal calls the file. */
  noun?: string;
}

/** The routes added to `scope` take a file of any content type as their body. No others do. */
export function withFileBodies(
  api: Api,
  { megabytes, noun = 'file' }: FileLimit,
  addRoutes: (scope: Api) => void,
): void {
  const bodyLimit = megabytes * 1024 * 1024;

  void api.register(async (scope: Api) => {
    scope.addHook('preParsing', async ({ headers }, reply) => {
      const bytes = Number(headers['content-length'] ?? bodyLimit);

      // The parser refuses a larger file unread.
      if (bytes <= bodyLimit) reserveUploadMemory(bytes, reply);
    });

    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit }, (_request, body, done) =>
      done(null, body),
    );

    scope.setErrorHandler((error) => {
      if (!(error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE)) throw error;

      throw new Refusal('too_large', `The ${noun} is larger than ${megabytes} MB`);
    });

    addRoutes(scope);
  });
}

export function fileOf({ body }: FastifyRequest): Buffer {
  if (!Buffer.isBuffer(body) || body.length === 0) {
    throw new Refusal('bad_input', 'The file is empty');
  }
  return body;
}

/** Counts an upload against the limit until its reply is sent or its sender disconnects. */
function reserveUploadMemory(bytes: number, reply: FastifyReply): void {
  if (bytes > freeBytes) {
    void reply.header('retry-after', 10);
    throw new Refusal('too_often', 'The server is busy with other files. Try again in a moment.');
  }

  freeBytes -= bytes;
  finished(reply.raw, () => {
    freeBytes += bytes;
  });
}
