import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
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

  // They are the same for every reply, so helmet is asked once, with a reply that is never sent.
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(sample.req, sample, () => undefined);
  const headers = sample.getHeaders();

  api.addHook('onRequest', (_request, reply, next) => {
    void reply.headers(headers);
    next();
  });
}
