import type { FastifyInstance } from 'fastify';

/**
 * Logs the route's pattern and never the URL or the caller's address: a URL can hold
 * a position, a search or a token.
 */
export function logRequests(api: FastifyInstance): void {
  api.addHook('onResponse', (request, reply, next) => {
    const { url, config } = request.routeOptions;

    if (!config.cached) {
      const ms = Math.round(reply.elapsedTime);
      request.log.info({ method: request.method, route: url, status: reply.statusCode, ms });
    }
    next();
  });
}
