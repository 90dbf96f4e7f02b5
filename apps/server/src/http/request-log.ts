import type { FastifyInstance } from 'fastify';

/**
 * Logs the route's pattern and never the URL or the caller's address: a URL can hold
 * a position, a search or a token.
 */
export function logRequests(api: FastifyInstance): void {
  api.addHook('onResponse', (request, reply, next) => {
    const route = request.routeOptions.url;
    const ms = Math.round(reply.elapsedTime);

    request.log.info({ method: request.method, route, status: reply.statusCode, ms });
    next();
  });
}
