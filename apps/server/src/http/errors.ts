import type { Socket } from 'node:net';
import { refusalStatuses, type ErrorReply } from '@parish/contract';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { isDatabaseTimeout } from '../db/timeout';
import { Refusal } from '../refusal';

const usualRetryAfterSeconds: Partial<Record<number, number>> = { 429: 600, 503: 2 };

export function createErrorHandler({ log, reportError }: Context) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = error instanceof Refusal ? error : refusalFromFastifyError(error);

    if (refusal) {
      refuse(reply, refusal);
    } else if (isDatabaseTimeout(error)) {
      log.warn({ err: error, route: request.routeOptions.url }, 'a wait for the database ran out');
      refuse(reply, new Refusal('busy', 'The server is busy. Try again in a moment.'));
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

export function setRetryAfter(reply: FastifyReply, { code, retryAfterSeconds }: Refusal): void {
  const seconds = retryAfterSeconds ?? usualRetryAfterSeconds[refusalStatuses[code]];

  // The rate limiter has already said when its window ends.
  if (seconds === undefined || reply.hasHeader('retry-after')) return;

  void reply.header('retry-after', Math.ceil(seconds));
}

function refuse(reply: FastifyReply, refusal: Refusal): void {
  setRetryAfter(reply, refusal);
  send(reply, refusalStatuses[refusal.code], refusal);
}

function send(reply: FastifyReply, status: number, { code, message }: ErrorReply['error']): void {
  void reply.status(status).send({ error: { code, message } });
}
