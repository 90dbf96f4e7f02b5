import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

export function createLog(level: Settings['LOG_LEVEL'], destination: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}

/** The context's `reportError` where there is no Sentry. */
export function reportToLog(log: Log) {
  return (error: unknown, route?: string): void => {
    log.error({ err: error, route }, 'unexpected error');
  };
}

// Libraries hang people's data on their errors: PostgreSQL's `detail` quotes the whole row.
function describeError(error: Error) {
  const { type, message, stack } = stdSerializers.err(error);
  return { type, message, stack };
}
