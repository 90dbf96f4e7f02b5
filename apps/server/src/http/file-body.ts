import type { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import type { Api } from './api';
import { reserveRoom } from './file-room';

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
  const roomFor = ({ headers }: FastifyRequest) => Number(headers['content-length'] ?? bodyLimit);

  void api.register(async (scope: Api) => {
    scope.addHook('preParsing', async (request, reply) => {
      // The parser refuses a larger file unread.
      if (roomFor(request) <= bodyLimit) reserveRoom(roomFor(request), reply);
    });

    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', async (request: FastifyRequest, body: Readable) => {
      const file = roomFor(request) <= bodyLimit && (await readWithin(roomFor(request), body));
      if (!file) throw new Refusal('too_large', `The ${noun} is larger than ${megabytes} MB`);

      return file;
    });

    addRoutes(scope);
  });
}

/**
 * Undefined if the body is longer. Fastify's own parser keeps every chunk and then joins them,
 * which holds a file twice.
 */
async function readWithin(bytes: number, body: Readable): Promise<Buffer | undefined> {
  const file = Buffer.alloc(bytes);
  // The connection must stay open for a refusal.
  const chunks: AsyncIterable<Buffer> = body.iterator({ destroyOnReturn: false });
  let length = 0;

  try {
    for await (const chunk of chunks) {
      if (length + chunk.length > bytes) return undefined;
      length += chunk.copy(file, length);
    }
  } catch {
    throw new Refusal('bad_input', 'The upload was broken off');
  }
  return file.subarray(0, length);
}

export function fileOf({ body }: FastifyRequest): Buffer {
  if (!Buffer.isBuffer(body) || body.length === 0) {
    throw new Refusal('bad_input', 'The file is empty');
  }
  return body;
}
