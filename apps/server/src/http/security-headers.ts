import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/**
 * JSON needs to load nothing, so a route that serves a page must set a policy of its own.
 * Not @fastify/helmet, which sets helmet up afresh for every request.
 */
export function addSecurityHeaders(api: FastifyInstance): void {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { 'default-src': ["'none'"] } },
    // These are for Flash and retired browsers, or repeat what browsers do anyway.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });

  api.addHook('onRequest', (request, reply, next) => {
    // Mass intentions, bulletins and pictures of their pages name the sick and the dead.
    if (request.url.startsWith('/v1/')) reply.raw.setHeader('x-robots-tag', 'noindex');

    setHeaders(request.raw, reply.raw, () => next());
  });
}
