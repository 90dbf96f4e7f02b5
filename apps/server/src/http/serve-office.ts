import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from './api';

// Mantine writes its theme into style elements. Scripts come from this server's files alone.
const policy = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const AssetParams = z.object({ '*': z.string() });

/** Serves the built office, which lies in `folder`, at /office. */
export async function serveOffice(api: Api, folder: string): Promise<void> {
  // The build leaves a Brotli and a gzip copy beside each file.
  await api.register(fastifyStatic, { root: folder, serve: false, preCompressed: true });

  const config = { access: 'anyone', rateLimit: false } as const;

  // An asset's name changes with its content.
  api.get(
    '/office/assets/*',
    { config, schema: { hide: true, params: AssetParams } },
    ({ params }, reply) =>
      reply.sendFile(params['*'], join(folder, 'assets'), { maxAge: '1y', immutable: true }),
  );

  api.get('/office', { config, schema: { hide: true } }, sendOfficePage);
  api.get('/office/*', { config, schema: { hide: true } }, sendOfficePage);
}

function sendOfficePage(_request: FastifyRequest, reply: FastifyReply) {
  return reply.header('content-security-policy', policy).sendFile('index.html');
}
