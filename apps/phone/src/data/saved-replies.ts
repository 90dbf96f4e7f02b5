import { z } from 'zod';
import type { KeyValueStore } from '../device/device';
import { entriesToEvict } from './eviction';
import { readSaved } from './read-saved';

// The cache's metadata. Every other key holds a reply.
const notesRoot = 'notes';
const indexKey = `${notesRoot}/index.v1`;
const pinnedKey = `${notesRoot}/promised.v1`;

const Index = z.array(z.object({ key: z.string(), bytes: z.number() }));

/** The replies that browsing never evicts, each with the instant of its last prefetch, or 0. */
const Pinned = z.record(z.string(), z.number());
type Pinned = z.infer<typeof Pinned>;

export const replyKey = (queryKey: readonly string[]) => queryKey.join('/');

/** The keys of the saved replies of every query whose key starts with `queryKey`. */
export function replyKeysUnder(cache: KeyValueStore, queryKey: string[]) {
  return cache.keys().filter((key) => `${key}/`.startsWith(`${replyKey(queryKey)}/`));
}

/** A damaged reply is dropped, since the server has another. */
export function readReply<Reply>(cache: KeyValueStore, key: string, schema: z.ZodType<Reply>) {
  const reply = readSaved(cache, key, schema);
  if (reply === undefined) cache.remove(key);

  return reply;
}

export function saveReplies(cache: KeyValueStore, replies: { key: string; reply: unknown }[]) {
  const older = readIndex(cache).filter(({ key }) => !replies.some((each) => each.key === key));
  const newest = [];

  for (const { key, reply } of replies) {
    const json = JSON.stringify(reply);
    cache.set(key, json);
    newest.push({ key, bytes: bytesOf(json) });
  }

  const index = [...newest, ...older];
  const pinned = readPinned(cache);
  const overflow = entriesToEvict(index.filter(({ key }) => !(key in pinned)));

  for (const { key } of overflow) cache.remove(key);
  cache.set(indexKey, JSON.stringify(index.filter((entry) => !overflow.includes(entry))));
}

export function removeReplies(cache: KeyValueStore, keys: string[]) {
  for (const key of keys) cache.remove(key);
  cache.set(indexKey, JSON.stringify(readIndex(cache)));
}

export function readPinned(cache: KeyValueStore): Pinned {
  return readSaved(cache, pinnedKey, Pinned) ?? {};
}

export function savePinned(cache: KeyValueStore, pinned: Pinned) {
  cache.set(pinnedKey, JSON.stringify(pinned));
}

/** Newest first. It is checked against the keys, so that no reply escapes the bounds by a damaged index. */
function readIndex(cache: KeyValueStore) {
  const keys = new Set(cache.keys().filter((key) => !key.startsWith(`${notesRoot}/`)));
  const listed = (readSaved(cache, indexKey, Index) ?? []).filter(({ key }) => keys.has(key));

  const listedKeys = new Set(listed.map(({ key }) => key));
  const unlisted = [...keys]
    .filter((key) => !listedKeys.has(key))
    .map((key) => ({ key, bytes: bytesOf(cache.get(key) ?? '') }));

  return [...listed, ...unlisted];
}

function bytesOf(json: string) {
  return new TextEncoder().encode(json).length;
}
