import { queryOptions } from '@tanstack/react-query';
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
    async queryFn() {
      const reply = await fetch();
      saveReply(cache, key, reply);

      return reply;
    },
    initialData: () => readSaved(cache, key, schema),
    initialDataUpdatedAt: 0,
  });
}

function saveReply(cache: KeyValueStore, key: string, reply: unknown) {
  const savedKeys = readSaved(cache, indexKey, z.array(z.string())) ?? [];
  const newestFirst = [key, ...savedKeys.filter((savedKey) => savedKey !== key)];

  cache.set(key, JSON.stringify(reply));
  cache.set(indexKey, JSON.stringify(newestFirst.slice(0, mostSavedReplies)));
  for (const oldKey of newestFirst.slice(mostSavedReplies)) cache.remove(oldKey);
}
