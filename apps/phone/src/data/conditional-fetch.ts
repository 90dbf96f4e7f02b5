import { z } from 'zod';
import type { Device } from '../device/device';
import { readReply, replyKey, saveReplies } from './saved-replies';

// What each launch asks for again. Searches and staff's lists are left out, to keep them off the disk.
const repeatedReads = [
  /^\/v1\/(events|prayers\/changes)$/,
  /^\/v1\/(devotionals|readings)\//,
  /^\/v1\/me(\/(favorites|memberships|starred-prayers|unread))?$/,
  /^\/v1\/parishes\/[^/]+(\/bulletins)?$/,
];

// The body as it came. A query's saved reply cannot stand in for it: the app edits those, and
// drops the fields that only a later version of it will know.
const Received = z.object({ etag: z.string(), body: z.string() });

/**
 * Sends the ETag of a read's last reply, and answers a 304 with that reply. The system's own HTTP
 * cache keeps nothing private, and may be emptied at any time.
 */
export function conditionalFetch(
  { fetch, cache }: Device,
  token?: () => string | undefined,
): typeof globalThis.fetch {
  return async (request, init) => {
    if (!(request instanceof Request) || !isRepeatedRead(request)) return fetch(request, init);

    const key = keyOf(request);
    const last = readReply(cache, key, Received);
    if (last) request.headers.set('if-none-match', last.etag);

    const sentToken = token?.();
    const response = await fetch(request, init);
    if (last && response.status === 304) return new Response(last.body);

    const etag = response.headers.get('etag');
    if (!response.ok || etag === null) return response;

    const body = await response.text();
    const hasSignedOut = token?.() !== sentToken;
    if (!hasSignedOut) saveReplies(cache, [{ key, reply: { etag, body } }]);

    return new Response(body);
  };
}

function isRepeatedRead({ method, url }: Request) {
  const { pathname } = new URL(url);

  return method === 'GET' && repeatedReads.some((pattern) => pattern.test(pathname));
}

/** Signing out removes all that is under `me`. */
function keyOf({ url }: Request) {
  const { pathname, search } = new URL(url);
  const root = pathname.startsWith('/v1/me') ? ['me', 'received'] : ['received'];

  return replyKey(root) + pathname + search;
}
