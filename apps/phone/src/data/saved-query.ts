import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import type { KeyValueStore } from '../device/device';
import { readSaved } from './read-saved';

const mostSavedReplies = 400;
const indexKey = 'saved-replies.v1';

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
  const key = queryKey.join('/');

  return queryOptions({
    queryKey,
    async queryFn(context) {
      const reply = await fetch();

      // Signing out aborts a private query. The signal is read only now, because reading it sooner
      // would also make leaving a screen throw its reply away.
      if (!context.signal.aborted) saveReply(cache, key, reply);

      return reply;
    },
    initialData: () => readSaved(cache, key, schema),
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
  const key = queryKey.join('/');

  return infiniteQueryOptions({
    queryKey,
    initialPageParam: firstPage,
    async queryFn(context): Promise<Page> {
      const { cursor } = context.pageParam;
      const page = await fetch(cursor);
      if (cursor === undefined && !context.signal.aborted) saveReply(cache, key, page);

      return page;
    },
    getNextPageParam: ({ nextCursor }: Page) =>
      nextCursor === null ? null : { cursor: nextCursor },
    initialData() {
      const page = readSaved(cache, key, schema);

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
  const keys = cache.keys().filter((key) => `${key}/`.startsWith(`${queryKey.join('/')}/`));

  for (const key of keys) {
    const reply = readSaved(cache, key, schema);
    if (reply !== undefined) cache.set(key, JSON.stringify(change(reply)));
  }
}

/** Removes the reply of every query whose key starts with `root`. */
export function removeSavedReplies(cache: KeyValueStore, root: string) {
  const isUnderRoot = (key: string) => key.split('/')[0] === root;

  for (const key of cache.keys().filter(isUnderRoot)) cache.remove(key);
  cache.set(indexKey, JSON.stringify(savedKeys(cache).filter((key) => !isUnderRoot(key))));
}

function savedKeys(cache: KeyValueStore) {
  return readSaved(cache, indexKey, z.array(z.string())) ?? [];
}

function saveReply(cache: KeyValueStore, key: string, reply: unknown) {
  const newestFirst = [key, ...savedKeys(cache).filter((savedKey) => savedKey !== key)];

  cache.set(key, JSON.stringify(reply));
  cache.set(indexKey, JSON.stringify(newestFirst.slice(0, mostSavedReplies)));
  for (const oldKey of newestFirst.slice(mostSavedReplies)) cache.remove(oldKey);
}
