import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import fastifyCompress from '@fastify/compress';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export type Encoding = 'br' | 'gzip';

const encodings: Encoding[] = ['br', 'gzip'];

/**
 * Compresses the API's reads. A page with a form, and the reply to a change, can hold a token
 * beside text that someone else chose, and then the compressed size would give the token away.
 */
export async function compressReads(api: FastifyInstance): Promise<void> {
  api.addHook('onRoute', (route) => {
    if (route.method !== 'GET' || !route.url.startsWith('/v1/')) route.compress = false;
  });

  // Expo's fetch on Android would try to decompress the empty body.
  api.addHook('onSend', (_request, reply, _payload, done) => {
    if (reply.statusCode === 304) void reply.removeHeader('content-encoding');
    done();
  });

  await api.register(fastifyCompress, {
    encodings,
    globalDecompression: false,
    // Below this size, setting up a stream costs more than compressing does.
    syncThreshold: 64 * 1024,
  });
}

export function encodingFor({ headers }: FastifyRequest): Encoding | null {
  return negotiate(headers['accept-encoding'] ?? '', encodings);
}

/** For a cached reply, which the plugin would compress again at each request. */
export function compress(body: Uint8Array, encoding: Encoding): Uint8Array {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 5 };
  const compressed = encoding === 'br' ? brotliCompressSync(body, { params }) : gzipSync(body);

  // A copy, since even a few bytes from zlib keep its whole 16 kB buffer alive.
  return Buffer.from(compressed);
}
