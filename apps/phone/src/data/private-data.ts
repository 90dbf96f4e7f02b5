import type { QueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '../device/device';
import { isDamagedCopy } from './damaged-values';
import { removeReplies, replyKeysUnder } from './saved-replies';

/** The key of every query that needs a sign-in starts with `'me'`, so that this finds it. */
export function forgetPrivateQueries(queryClient: QueryClient, cache: KeyValueStore) {
  queryClient.removeQueries({ queryKey: ['me'] });
  queryClient.getMutationCache().clear();
  removeReplies(cache, replyKeysUnder(cache, ['me']));
}

/** For when someone chooses to leave. All of this outlasts a session that merely expires. */
export function forgetUnsentWork(storage: KeyValueStore) {
  const isUnsentWork = (key: string) =>
    key.startsWith('drafts/') || key.startsWith('held/') || isDamagedCopy(key);

  for (const key of storage.keys().filter(isUnsentWork)) storage.remove(key);
}
