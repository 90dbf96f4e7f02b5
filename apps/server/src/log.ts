import { destination, pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import { maskError, maskText } from './masking';
import type { Settings } from './settings';

export type Log = Logger;

export function createLog(level: Settings['LOG_LEVEL'], output: DestinationStream): Log {
  const serializers = {
    err: describeError,
    // Some of Fastify's own warnings quote the request's URL.
    msg: (message: unknown) => maskText(String(message)),
  };

  return pino({ level, serializers }, output);
}

/** Standard output, written ten times a second and at exit, so that no request waits for its line. */
export function bufferedOutput(): DestinationStream {
  return destination({ sync: false, minLength: 8192, periodicFlush: 100 });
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
