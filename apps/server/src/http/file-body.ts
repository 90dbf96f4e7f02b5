import { rm } from 'node:fs/promises';
import { limits } from '@parish/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { IncomingFile } from '../files/incoming-file';
import { Refusal } from '../refusal';
import { callerOf } from './access';
import type { Api } from './api';
import { hangUpSignal } from './hang-up';
import { spool } from './spool';
import { createUploadRoom, type UploadRoom } from './upload-room';

interface FileLimit {
  megabytes: number;
  /** What a refusal calls the file. */
  noun?: string;
}

interface Upload {
  file: IncomingFile;
  size: number;
  discard: () => Promise<void>;
}

declare module 'fastify' {
  interface FastifyInstance {
    uploadRoom: UploadRoom;
  }

  interface FastifyRequest {
    upload: Upload | null;
  }
}

const megabyte = 1024 * 1024;

// A parish's routes have its id in their path. The publisher's have none.
const UploadParams = z.object({ id: z.string().nullable().default(null) });

/** All the routes that take a file share one room. */
export function addUploadRoom(api: FastifyInstance): void {
  const room = createUploadRoom({
    totalBytes: limits.filesAtOnceMegabytes * megabyte,
    shareBytes: limits.filesPerSenderMegabytes * megabyte,
  });

  api.decorate('uploadRoom', room);
  api.decorateRequest('upload', null);
}

/** The routes added to `scope` take a file of any content type as their body. No others do. */
export function withFileBodies(api: Api, limit: FileLimit, addRoutes: (scope: Api) => void): void {
  void api.register(async (scope: Api) => {
    // The body stays unread until the rest of the request has passed its checks.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));

    scope.addHook('preHandler', async (request, reply) => {
      request.upload = await receiveUpload(request, reply, limit);
    });

    // This runs once the handler has ended, also if it failed or its caller has hung up.
    scope.addHook('onSend', async ({ upload }) => {
      await upload?.discard();
    });

    addRoutes(scope);
  });
}

export function fileOf({ upload }: FastifyRequest): IncomingFile {
  if (!upload?.size) throw new Refusal('bad_input', 'The file is empty');

  return upload.file;
}

async function receiveUpload(
  request: FastifyRequest,
  reply: FastifyReply,
  limit: FileLimit,
): Promise<Upload> {
  const { id: parishId } = UploadParams.parse(request.params);
  const space = request.server.uploadRoom.open({ userId: callerOf(request).userId, parishId });

  const declaredSize = Number(request.headers['content-length'] ?? 0);
  checkSize(declaredSize, limit);
  space.checkFits(declaredSize);

  let size = 0;

  try {
    const path = await spool(request.raw, (bytes) => {
      size += bytes;
      checkSize(size, limit);
      space.take(bytes);
    });

    return {
      file: { source: path, parishId, signal: hangUpSignal(reply) },
      size,
      discard: () => rm(path, { force: true }).finally(space.release),
    };
  } catch (error) {
    space.release();
    throw error;
  }
}

function checkSize(bytes: number, { megabytes, noun = 'file' }: FileLimit): void {
  if (bytes > megabytes * megabyte) {
    throw new Refusal('too_large', `The ${noun} is larger than ${megabytes} MB`);
  }
}
