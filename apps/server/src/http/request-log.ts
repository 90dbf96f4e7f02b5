import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** False for a route that is too busy to have a log line for each request. */
    logged?: boolean;
  }
}

/**
 * Logs the route's pattern and never the URL or the caller's address: a URL can hold
 * a position, a search or a token.
 */
export function logRequests(api: FastifyInstance): void {
  api.addHook('onResponse', (request, reply, next) => {
    const { url: route, config } = request.routeOptions;
    const ms = Math.round(reply.elapsedTime);

    if (config.logged !== false) {
      request.log.info({ method: request.method, route, status: reply.statusCode, ms });
    }
    next();
  });
}
