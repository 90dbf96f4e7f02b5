import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { enforceAccessRules } from './access';
import { compressReads } from './compression';
import { createErrorHandler, sendConnectionError, sendNoSuchRoute } from './errors';
import { addUploadRoom } from './file-body';
import { addLanes } from './lanes';
import { publishOpenApi } from './openapi';
import { cacheReplies, hashForEtag } from './reply-cache';
import { logRequests } from './request-log';
import { addSecurityHeaders } from './security-headers';
import { limitUnreadReplies } from './slow-readers';
import { validateRequest, serializeReply } from './validation';

/** Fastify with everything that all routes share, ready for the features to add theirs. */
export async function createApi(context: Context) {
  const { settings } = context;
  const sendError = createErrorHandler(context);
  const loggerInstance: FastifyBaseLogger = context.log;
  const api = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    // A link often gains a slash as it is passed on.
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
    // Ends a request that trickles in, and so never counts as silent.
    requestTimeout: 10 * 60_000,
    // The database stays open until the last reply, so a request during shutdown can be served.
    return503OnClosing: false,
  });

  api.setValidatorCompiler(validateRequest);
  api.setSerializerCompiler(serializeReply);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler(sendNoSuchRoute);

  addLanes(api);
  limitUnreadReplies(api);
  cacheReplies(api, context.clock);
  allowEmptyJsonBodies(api);
  addUploadRoom(api);
  enforceAccessRules(api, context);
  logRequests(api);
  addSecurityHeaders(api);
  closeConnectionsOnShutdown(api);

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
  // Weak, since a reply has the same tag however it is compressed.
  await api.register(etag, { hashFn: hashForEtag, weak: true });
  await compressReads(api);

  await publishOpenApi(api);

  return api.withTypeProvider<ZodTypeProvider>();
}

export type Api = Awaited<ReturnType<typeof createApi>>;

/** Many HTTP clients declare JSON on every request, also on one that has no body. */
function allowEmptyJsonBodies(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');

  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}

/**
 * Closing the server ends only idle connections. A busy one would be kept alive after its reply,
 * and would delay the shutdown.
 */
function closeConnectionsOnShutdown(api: FastifyInstance): void {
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
