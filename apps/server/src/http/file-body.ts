import { errorCodes, type FastifyRequest } from 'fastify';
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

  void api.register(async (scope: Api) => {
    scope.addHook('preParsing', async ({ headers }, reply) => {
      const bytes = Number(headers['content-length'] ?? bodyLimit);

      // The parser refuses a larger file unread.
      if (bytes <= bodyLimit) reserveRoom(bytes, reply);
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
