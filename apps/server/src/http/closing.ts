import type { FastifyInstance } from 'fastify';

/**
 * Closing ends only the connections that are idle just then. One that is busy would be kept alive
 * after its reply, and the server would wait for it.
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
