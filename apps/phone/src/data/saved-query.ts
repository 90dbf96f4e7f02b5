import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { z } from 'zod';
import type { KeyValueStore } from '../device/device';
import { readReply, replyKey, replyKeysUnder, saveReplies } from './saved-replies';

interface SavedQuery<Reply> {
  queryKey: string[];
  schema: z.ZodType<Reply>;
  fetch: () => Promise<Reply>;
}

/** A query whose last reply is kept on the phone: it shows at once, and is refreshed behind. */
export function savedQuery<Reply>(
  cache: KeyValueStore,
  { queryKey, schema, fetch }: SavedQuery<Reply>,
) {
  const key = replyKey(queryKey);

  return queryOptions({
    queryKey,
    async queryFn(context) {
      const reply = await fetch();

      // Signing out aborts a private query. The signal is read only now, because reading it sooner
      // would also make leaving a screen throw its reply away.
      if (!context.signal.aborted) saveReplies(cache, [{ key, reply }]);

      return reply;
    },
    initialData: () => readReply(cache, key, schema),
    initialDataUpdatedAt: 0,
  });
}

interface SavedPages<Page> extends Omit<SavedQuery<Page>, 'fetch'> {
  fetch: (cursor: string | undefined) => Promise<Page>;
}

const firstPage: { cursor?: string } = {};

/** The same for a list that comes in pages, of which the first is kept. */
export function savedPages<Page extends { nextCursor: string | null }>(
  cache: KeyValueStore,
  { queryKey, schema, fetch }: SavedPages<Page>,
) {
  const key = replyKey(queryKey);

  return infiniteQueryOptions({
    queryKey,
    initialPageParam: firstPage,
    async queryFn(context): Promise<Page> {
      const { cursor } = context.pageParam;
      const page = await fetch(cursor);
      if (cursor === undefined && !context.signal.aborted) {
        saveReplies(cache, [{ key, reply: page }]);
      }

      return page;
    },
    getNextPageParam: ({ nextCursor }: Page) =>
      nextCursor === null ? null : { cursor: nextCursor },
    initialData() {
      const page = readReply(cache, key, schema);

      return page && { pages: [page], pageParams: [firstPage] };
    },
    initialDataUpdatedAt: 0,
  });
}

/** Rewrites the saved reply, or first page, of every query whose key starts with `queryKey`. */
export function changeSavedReplies<Reply>(
  cache: KeyValueStore,
  queryKey: string[],
  schema: z.ZodType<Reply>,
  change: (reply: Reply) => Reply,
) {
  for (const key of replyKeysUnder(cache, queryKey)) {
    const reply = readReply(cache, key, schema);
    if (reply !== undefined) saveReplies(cache, [{ key, reply: change(reply) }]);
  }
}
