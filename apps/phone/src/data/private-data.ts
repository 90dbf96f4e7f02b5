import type { QueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '../device/device';
import { removeSavedReplies } from './saved-query';

/** The key of every query that needs a sign-in starts with `'me'`, so that this finds it. */
export function forgetPrivateQueries(queryClient: QueryClient, cache: KeyValueStore) {
  queryClient.removeQueries({ queryKey: ['me'] });
  queryClient.getMutationCache().clear();
  removeSavedReplies(cache, 'me');
}

/** For when someone chooses to leave. Drafts outlast a session that merely expires. */
export function forgetDrafts(storage: KeyValueStore) {
  const draftKeys = storage.keys().filter((key) => key.startsWith('drafts/'));

  for (const key of draftKeys) storage.remove(key);
}
