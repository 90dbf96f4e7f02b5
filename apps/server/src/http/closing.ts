import type { FastifyInstance } from 'fastify';

/**
 * Closing the server ends only idle connections. A busy one would be kept alive after its reply,
 * and would delay the shutdown.
 */
export function hangUpWhenClosing(api: FastifyInstance): void {
  let isClosing = false;

  api.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });

  api.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) void reply.header('connection', 'close');
    done();
  });
}
