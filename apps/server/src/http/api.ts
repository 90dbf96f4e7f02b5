import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import { fastify, LogController, type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { enforceAccessRules } from './access';
import { hangUpWhenClosing } from './closing';
import { createErrorHandler, sendConnectionError, sendNoSuchRoute } from './errors';
import { checkInput } from './input';
import { allowEmptyJsonBodies } from './json-body';
import { publishOpenApi } from './openapi';
import { serializeOutput } from './output';
import { cacheReplies, hashForEtag } from './reply-cache';
import { logRequests } from './request-log';
import { addSecurityHeaders } from './security-headers';

/** Fastify with everything that all routes share, ready for the features to add theirs. */
export async function createApi(context: Context) {
  const { settings } = context;
  const sendError = createErrorHandler(context);
  const loggerInstance: FastifyBaseLogger = context.log;
  const api = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
    // Release a stalled upload's share of the limit.
    requestTimeout: 10 * 60_000,
    // The database stays open until the last reply, so a request during shutdown can be served.
    return503OnClosing: false,
  });

  api.setValidatorCompiler(checkInput);
  api.setSerializerCompiler(serializeOutput);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler(sendNoSuchRoute);

  cacheReplies(api, context.clock);
  allowEmptyJsonBodies(api);
  enforceAccessRules(api, context);
  logRequests(api);
  addSecurityHeaders(api);
  hangUpWhenClosing(api);

  await api.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    // Only a 429 carries the rate limit's headers.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await api.register(etag, { hashFn: hashForEtag });

  await publishOpenApi(api);

  return api.withTypeProvider<ZodTypeProvider>();
}

export type Api = Awaited<ReturnType<typeof createApi>>;
