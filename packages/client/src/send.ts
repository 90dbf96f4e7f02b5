import { ErrorReply } from '@parish/contract';
import ky, { isHTTPError, isTimeoutError, type Options } from 'ky';
import type { z } from 'zod';
import { ApiError, ReplyMismatchError, UnreachableError } from './errors';
import { parseReply } from './parse-reply';

export interface Connection {
  baseUrl: string;
  fetch: typeof fetch;
  /** Asked at each request. A guest has none. */
  token?: () => string | undefined;
  /** Called when the server says that this token's session is over. */
  onTokenRefused?: (token: string, refusal: ApiError) => void;
  /** Called as each GET starts, except a download that has its own time-out. */
  onRead?: (reply: Promise<unknown>) => void;
  onMismatch?: (error: ReplyMismatchError) => void;
}

type RequestOptions = Pick<
  Options,
  'method' | 'searchParams' | 'json' | 'body' | 'timeout' | 'totalTimeout' | 'signal' | 'fetch'
> & { headers?: Record<string, string>; readAs?: 'json' | 'blob' };

export type Send = <Reply>(
  path: string,
  replySchema: z.ZodType<Reply>,
  options?: RequestOptions,
) => Promise<Reply>;

const longestRetryAfterSeconds = 5;

export function createSend(connection: Connection): Send {
  const { baseUrl, fetch, token, onTokenRefused, onRead, onMismatch } = connection;

  // This is the only layer that retries. The limit is short because a person is waiting,
  // and the app has saved content to show instead.
  const http = ky.create({
    prefix: baseUrl,
    fetch,
    totalTimeout: 10_000,
    retry: {
      limit: 2,
      statusCodes: [408, 500, 502, 503, 504],
      maxRetryAfter: longestRetryAfterSeconds * 1_000,
    },
  });

  async function fetchBody(path: string, { readAs = 'json', ...options }: RequestOptions) {
    const sessionToken = token?.();
    const headers = { ...options.headers };
    if (sessionToken) headers.authorization = `Bearer ${sessionToken}`;

    let lastRefusal: ApiError | undefined;

    function shouldRetry({ error }: { error: Error }) {
      lastRefusal = errorFromOurServer(error) ?? lastRefusal;

      // ky would shorten a long wait, and so ask too soon. Undefined leaves the choice to it.
      return asksForLongWait(error) ? false : undefined;
    }

    try {
      return await http(path, { ...options, headers, retry: { shouldRetry } })[readAs]();
    } catch (cause) {
      // If time runs out after the server has said that it is busy, it is not out of reach.
      const error = isTimeoutError(cause) ? lastRefusal : errorFromOurServer(cause);
      if (sessionToken && error?.status === 401) onTokenRefused?.(sessionToken, error);

      throw error ?? new UnreachableError({ cause });
    }
  }

  return async (path, replySchema, options = {}) => {
    const reply = fetchBody(path, options).then((body) => parseReply(replySchema, body));
    if (options.method === undefined && options.totalTimeout === undefined) onRead?.(reply);

    try {
      return await reply;
    } catch (error) {
      if (error instanceof ReplyMismatchError) onMismatch?.(error);

      throw error;
    }
  };
}

function asksForLongWait(error: Error): boolean {
  if (!isHTTPError(error)) return false;

  return Number(error.response.headers.get('retry-after')) > longestRetryAfterSeconds;
}

function errorFromOurServer(cause: unknown): ApiError | undefined {
  if (!isHTTPError(cause)) return undefined;

  const reply = ErrorReply.safeParse(cause.data);
  if (!reply.success) return undefined;

  return new ApiError(cause.response.status, reply.data.error.code, reply.data.error.message);
}
