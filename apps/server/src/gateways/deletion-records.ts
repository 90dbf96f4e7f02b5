import type { ImageStore } from './image-store';

type Kind = 'accounts' | 'addresses' | 'pictures';

/**
 * Notes a deletion outside the database, so that it can be repeated after a backup is restored.
 * Each record is an empty file of its own, which unpacking an older archive cannot overwrite.
 */
export function recordDeletion(store: ImageStore, kind: Kind, name: string): Promise<void> {
  return store.put(`deletions/${kind}/${name}`, new Uint8Array(), { contentType: 'text/plain' });
}

export function listDeletions(store: ImageStore, kind: Kind): Promise<string[]> {
  return store.list(`deletions/${kind}`);
}
