import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import { maskError, maskText } from './masking';
import type { Settings } from './settings';

export type Log = Logger;

export function createLog(level: Settings['LOG_LEVEL'], destination: DestinationStream): Log {
  const serializers = {
    err: describeError,
    // Some of Fastify's own warnings quote the request's URL.
    msg: (message: unknown) => maskText(String(message)),
  };

  return pino({ level, serializers }, destination);
}

/** The context's `reportError` where there is no Sentry. */
export function reportToLog(log: Log) {
  return (error: unknown, route?: string): void => {
    log.error({ err: error, route }, 'unexpected error');
  };
}

function describeError(error: unknown) {
  const masked = maskError(error);
  const { message, stack } = stdSerializers.err(masked);

  return { type: masked.name, message, stack };
}
