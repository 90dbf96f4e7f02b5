import { finished } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../refusal';

/** Aborts if the connection closes before the reply is sent. */
export function hangUpSignal({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();

  finished(raw, () => {
    if (!raw.writableEnded) controller.abort(brokenOff());
  });
  return controller.signal;
}

/** Nobody is left to read it. It is a refusal so that it is not reported as a fault of ours. */
export function brokenOff(): Refusal {
  return new Refusal('bad_input', 'The request was broken off');
}
