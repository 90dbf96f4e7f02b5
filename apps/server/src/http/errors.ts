import type { Socket } from 'node:net';
import { refusalStatuses, type ErrorReply } from '@parish/contract';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { isDatabaseTimeout } from '../db/timeout';
import { Refusal, serverBusy } from '../refusal';

const usualRetryAfterSeconds: Partial<Record<number, number>> = { 429: 600, 503: 2 };

export function createErrorHandler({ reportError }: Context) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = refusalOf(error, request) ?? refusalFromFastifyError(error);

    if (refusal) {
      const { code, message } = refusal;
      void refusing(reply, refusal).send({ error: { code, message } });
    } else {
      reportError(error, request.routeOptions.url);
      send(reply, 500, { code: 'internal', message: 'Something went wrong on our side' });
    }
  };
}

export function sendNoSuchRoute(_request: FastifyRequest, reply: FastifyReply): void {
  send(reply, 404, { code: 'not_found', message: 'There is nothing at this address' });
}

/** Node rejects these before there is a request, so the reply is written to the socket. */
export function sendConnectionError(error: ConnectionError, socket: Socket): void {
  const { code, message } =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('too_large', 'The address or the headers are too long')
      : new Refusal('bad_input', 'The request is malformed, or took too long to arrive');

  const body = JSON.stringify({ error: { code, message } });
  const head = [
    `HTTP/1.1 ${refusalStatuses[code]} Refused`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];

  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

/** Fastify and its plugins reject some requests themselves, such as one with broken JSON. */
function refusalFromFastifyError({ statusCode = 500, message }: FastifyError): Refusal | undefined {
  if (statusCode >= 500) return undefined;
  if (statusCode === 413) return new Refusal('too_large', message);
  if (statusCode === 429) return new Refusal('too_often', message);
  return new Refusal('bad_input', message);
}

/** Undefined for a fault. A wait for the database that ran out is logged, and counts as `busy`. */
export function refusalOf(error: unknown, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (!isDatabaseTimeout(error)) return undefined;

  const route = request.routeOptions.url;
  request.log.warn({ err: error, route }, 'a wait for the database ran out');
  return serverBusy();
}

/** Gives the reply a refusal's status and Retry-After, for a body of any kind to follow. */
export function refusing(reply: FastifyReply, { code, retryAfterSeconds }: Refusal): FastifyReply {
  const status = refusalStatuses[code];
  const seconds = retryAfterSeconds ?? usualRetryAfterSeconds[status];

  // The rate limiter sets its own, for the end of its window.
  if (seconds !== undefined && !reply.hasHeader('retry-after')) {
    void reply.header('retry-after', seconds);
  }
  return reply.status(status);
}

function send(reply: FastifyReply, status: number, { code, message }: ErrorReply['error']): void {
  void reply.status(status).send({ error: { code, message } });
}
